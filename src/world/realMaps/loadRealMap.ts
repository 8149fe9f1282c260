import type { SizeId } from '../generation/genParams';
import type { ProjectDraft } from '../project/worldProject';
import type { Task } from '../task';
import { GRID_LOADERS } from './gridLoaders.generated';
import { REGION_NAMES, type RegionId } from './regions';
import { decodeStoredGrid } from './storedGrid';

/** Decodes the bundled map of a region. Each call returns new arrays, which the caller may edit. */
export function* loadRealMap(regionId: RegionId, size: SizeId): Task<ProjectDraft> {
  const grid = yield* decodeStoredGrid(GRID_LOADERS[regionId][size]());
  return { ...grid, name: REGION_NAMES[regionId], source: 'real' };
}
