import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LayoutId, ThemeId } from '../world/generation/genParams';

export type HomeTabRoutes = {
  MyWorlds: undefined;
  Create: undefined;
};

export type RootStackRoutes = {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  Generator: { seed: string; layout: LayoutId; theme: ThemeId } | undefined;
  Editor: { projectId: string };
  Install: { projectId: string };
};

export type RootScreenProps<Route extends keyof RootStackRoutes> = NativeStackScreenProps<
  RootStackRoutes,
  Route
>;

export type HomeScreenProps<Route extends keyof HomeTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabRoutes, Route>,
  RootScreenProps<'Home'>
>;
