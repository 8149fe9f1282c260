import type { LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { SEED_LINK_PATH } from '../world/generation/seedLink';
import type { RootStackRoutes } from './routes';

export const LINKING: LinkingOptions<RootStackRoutes> = {
  prefixes: ['terraquill://'],
  // The default gives up after 150 ms, which loses the link on a slow cold start.
  getInitialURL,
  config: {
    initialRouteName: 'Home',
    screens: { Generator: SEED_LINK_PATH, SharedWorld: 'w/:code' },
  },
};
