import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MenuProvider } from 'react-native-popup-menu';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboutScreen } from '../screens/AboutScreen';
import { AgeCycleScreen } from '../screens/AgeCycleScreen';
import { BlockedCreatorsScreen } from '../screens/BlockedCreatorsScreen';
import { CommunityMapScreen } from '../screens/CommunityMapScreen';
import { CommunityWorldScreen } from '../screens/CommunityWorldScreen';
import { CreatorScreen } from '../screens/CreatorScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { EnterCodeScreen } from '../screens/EnterCodeScreen';
import { GeneratorScreen } from '../screens/GeneratorScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { InstallScreen } from '../screens/InstallScreen';
import { KingdomFormScreen } from '../screens/KingdomFormScreen';
import { KingdomsScreen } from '../screens/KingdomsScreen';
import { LeaderboardScreen } from '../screens/LeaderboardScreen';
import { ModBuilderScreen } from '../screens/ModBuilderScreen';
import { ModsScreen } from '../screens/ModsScreen';
import { NaturaliseScreen } from '../screens/NaturaliseScreen';
import { PhotoOverlayScreen } from '../screens/PhotoOverlayScreen';
import { PhotoScreen } from '../screens/PhotoScreen';
import { PublishScreen } from '../screens/PublishScreen';
import { RealMapScreen } from '../screens/RealMapScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareWorldScreen } from '../screens/ShareWorldScreen';
import { SharedWorldScreen } from '../screens/SharedWorldScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import { colors } from '../theme/tokens';
import { HomeTabs } from './HomeTabs';
import { LINKING } from './linking';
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
    <NavigationContainer
      linking={LINKING}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <MenuProvider backHandler SafeAreaComponent={SafeAreaView} customStyles={menuStyles}>
        {/* From iOS 26 a back swipe can start anywhere, which would take drags from sliders and maps. */}
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Generator" component={GeneratorScreen} />
          <Stack.Screen name="RealMap" component={RealMapScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Naturalise" component={NaturaliseScreen} />
          <Stack.Screen name="PhotoOverlay" component={PhotoOverlayScreen} />
          <Stack.Screen name="Mods" component={ModsScreen} />
          <Stack.Screen name="ModBuilder" component={ModBuilderScreen} />
          <Stack.Screen name="AgeCycle" component={AgeCycleScreen} />
          <Stack.Screen name="Kingdoms" component={KingdomsScreen} />
          <Stack.Screen name="KingdomForm" component={KingdomFormScreen} />
          <Stack.Screen name="Install" component={InstallScreen} />
          <Stack.Screen name="Publish" component={PublishScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          <Stack.Screen name="CommunityWorld" component={CommunityWorldScreen} />
          <Stack.Screen name="ShareWorld" component={ShareWorldScreen} />
          <Stack.Screen name="SharedWorld" component={SharedWorldScreen} />
          <Stack.Screen name="CommunityMap" component={CommunityMapScreen} />
          <Stack.Screen name="Creator" component={CreatorScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedCreators" component={BlockedCreatorsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </MenuProvider>
    </NavigationContainer>
  );
}

const menuStyles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background, opacity: 0.55 },
});
