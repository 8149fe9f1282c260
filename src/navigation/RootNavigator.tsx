import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EditorScreen } from '../screens/EditorScreen';
import { GeneratorScreen } from '../screens/GeneratorScreen';
import { InstallScreen } from '../screens/InstallScreen';
import { colors } from '../theme/tokens';
import { HomeTabs } from './HomeTabs';
import type { RootStackRoutes } from './routes';

const Stack = createNativeStackNavigator<RootStackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.danger,
  },
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <MenuProvider backHandler SafeAreaComponent={SafeAreaView} customStyles={menuStyles}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          {/* From iOS 26 a back swipe can start anywhere, which would take drags from the sliders. */}
          <Stack.Screen
            name="Generator"
            component={GeneratorScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Install" component={InstallScreen} />
        </Stack.Navigator>
      </MenuProvider>
    </NavigationContainer>
  );
}

const menuStyles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background, opacity: 0.55 },
});
