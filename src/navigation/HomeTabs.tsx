import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { useOpenedFiles } from '../hooks/useOpenedFiles';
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

export function HomeTabs(): ReactElement {
  useOpenedFiles();
  const labelHeight = textStyles.label.lineHeight * useWindowDimensions().fontScale;
  const height = sizes.touchTarget + labelHeight + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => playHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.label,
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
    </Tabs.Navigator>
  );
}
