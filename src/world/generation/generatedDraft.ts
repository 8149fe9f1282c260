import type { ProjectDraft } from '../project/worldProject';
import type { TileGrid } from '../tileGrid';
import type { GenParams } from './genParams';
import { suggestWorldName } from './worldNames';

export function createGeneratedDraft(
  seed: string,
  params: GenParams,
  grid: TileGrid,
): ProjectDraft {
  return {
    ...grid,
    name: suggestWorldName(seed, params),
    source: 'generated',
    seed,
    genParams: params,
  };
}
