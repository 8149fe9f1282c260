import type { LinkingOptions } from '@react-navigation/native';
import { SEED_LINK_PATH } from '../world/generation/seedLink';
import type { RootStackRoutes } from './routes';

export const LINKING: LinkingOptions<RootStackRoutes> = {
  prefixes: ['terraquill://'],
  config: {
    initialRouteName: 'Home',
    screens: { Generator: SEED_LINK_PATH, SharedWorld: 'w/:code' },
  },
};
