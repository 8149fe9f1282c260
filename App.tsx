import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './src/components/common/CrashFallback';
import { ToastHost } from './src/components/common/ToastHost';
import { AppContext } from './src/hooks/useAppContext';
import { useAppFonts } from './src/hooks/useAppFonts';
import { useNetworkTriggers } from './src/hooks/useNetworkTriggers';
import { useSaveOnAppStateChange } from './src/hooks/useSaveOnAppStateChange';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/appServices';
import { createAppStores } from './src/store/appStores';
import { colors } from './src/theme/tokens';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [context] = useState(() => ({ services, ...createAppStores(services) }));
  const hasFontLoadingEnded = useAppFonts();
  useSaveOnAppStateChange(context.editorStore);
  useNetworkTriggers(services.networkStatus, context.likesStore);

  useEffect(() => void context.projectsStore.getState().loadEntries(), [context]);

  if (!hasFontLoadingEnded) {
    return null;
  }
  return (
    <AppContext value={context}>
      <GestureHandlerRootView onLayout={hideSplashScreen} style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <QueryClientProvider client={context.queryClient}>
              <RootNavigator />
            </QueryClientProvider>
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
