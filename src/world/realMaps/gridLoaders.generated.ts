// Written by `npm run generate:real-maps`.
import type { SizeId } from '../generation/genParams';
import type { RegionId } from './regions';
import type { StoredGrid } from './storedGrid';

export const GRID_LOADERS: Record<RegionId, Record<SizeId, () => StoredGrid>> = {
  'planet': {
    small: () => require('../../../assets/real-maps/grids/planet-small.json'),
    medium: () => require('../../../assets/real-maps/grids/planet-medium.json'),
    large: () => require('../../../assets/real-maps/grids/planet-large.json'),
  },
  'europe': {
    small: () => require('../../../assets/real-maps/grids/europe-small.json'),
    medium: () => require('../../../assets/real-maps/grids/europe-medium.json'),
    large: () => require('../../../assets/real-maps/grids/europe-large.json'),
  },
  'asia': {
    small: () => require('../../../assets/real-maps/grids/asia-small.json'),
    medium: () => require('../../../assets/real-maps/grids/asia-medium.json'),
    large: () => require('../../../assets/real-maps/grids/asia-large.json'),
  },
  'north-america': {
    small: () => require('../../../assets/real-maps/grids/north-america-small.json'),
    medium: () => require('../../../assets/real-maps/grids/north-america-medium.json'),
    large: () => require('../../../assets/real-maps/grids/north-america-large.json'),
  },
  'south-america': {
    small: () => require('../../../assets/real-maps/grids/south-america-small.json'),
    medium: () => require('../../../assets/real-maps/grids/south-america-medium.json'),
    large: () => require('../../../assets/real-maps/grids/south-america-large.json'),
  },
  'africa': {
    small: () => require('../../../assets/real-maps/grids/africa-small.json'),
    medium: () => require('../../../assets/real-maps/grids/africa-medium.json'),
    large: () => require('../../../assets/real-maps/grids/africa-large.json'),
  },
  'oceania': {
    small: () => require('../../../assets/real-maps/grids/oceania-small.json'),
    medium: () => require('../../../assets/real-maps/grids/oceania-medium.json'),
    large: () => require('../../../assets/real-maps/grids/oceania-large.json'),
  },
};
