import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { SeedLinkParams } from '../world/generation/seedLink';

export type HomeTabRoutes = {
  MyWorlds: undefined;
  Create: undefined;
  Community: { search: string } | undefined;
  Challenge: undefined;
};

export type RootStackRoutes = {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  Generator: SeedLinkParams | undefined;
  RealMap: undefined;
  Templates: undefined;
  Photo: undefined;
  Import: { fileUri?: string } | undefined;
  Editor: { projectId: string };
  Install: { projectId: string };
  Publish: { projectId: string };
  EnterCode: undefined;
  ShareWorld: { projectId: string };
  CommunityWorld: { worldId: string; downloadedProjectId?: string };
  SharedWorld: { code: string };
  CommunityMap: { worldId: string; title: string; fileByteLength: number };
  Creator: { creatorId: string };
  Leaderboard: undefined;
  Settings: undefined;
  BlockedCreators: undefined;
  About: undefined;
  // These work on the project that is open in the Editor below them.
  Naturalise: undefined;
  PhotoOverlay: undefined;
  Mods: undefined;
  ModBuilder: { modId?: string; isCopy?: boolean } | undefined;
  AgeCycle: undefined;
  Kingdoms: undefined;
  KingdomForm: { kingdomId: string } | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackRoutes>;

export type RootScreenProps<Route extends keyof RootStackRoutes> = NativeStackScreenProps<
  RootStackRoutes,
  Route
>;

export type HomeScreenProps<Route extends keyof HomeTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabRoutes, Route>,
  RootScreenProps<'Home'>
>;
