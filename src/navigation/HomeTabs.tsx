import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AdBanner } from '../components/ads/AdBanner';
import { Icon, type IconName } from '../components/common/Icon';
import { useOpenedFiles } from '../hooks/useOpenedFiles';
import { ChallengeScreen } from '../screens/ChallengeScreen';
import { CommunityScreen } from '../screens/CommunityScreen';
import { CreateScreen } from '../screens/CreateScreen';
import { MyWorldsScreen } from '../screens/MyWorldsScreen';
import { colors, sizes, spacing, textStyles } from '../theme/tokens';
import { playHaptic } from '../utils/haptics';
import type { HomeTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} />,
  };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <AdBanner />
      <BottomTabBar {...props} />
    </>
  );
}

export function HomeTabs(): ReactElement {
  useOpenedFiles();
  const labelHeight = textStyles.label.lineHeight * useWindowDimensions().fontScale;
  const height = sizes.touchTarget + labelHeight + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenListeners={{ tabPress: () => playHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // Without letter spacing, four labels fit 360 dp at a font scale of 1.3.
        tabBarLabelStyle: { ...textStyles.label, letterSpacing: 0 },
        tabBarStyle: { height, paddingTop: spacing.xs },
      }}
    >
      <Tabs.Screen
        name="MyWorlds"
        component={MyWorldsScreen}
        options={createTabOptions('My Worlds', 'earth')}
      />
      <Tabs.Screen
        name="Create"
        component={CreateScreen}
        options={createTabOptions('Create', 'plus-box-outline')}
      />
      <Tabs.Screen
        name="Community"
        component={CommunityScreen}
        options={createTabOptions('Community', 'account-group')}
      />
      <Tabs.Screen
        name="Challenge"
        component={ChallengeScreen}
        options={createTabOptions('Challenge', 'trophy-outline')}
      />
    </Tabs.Navigator>
  );
}
