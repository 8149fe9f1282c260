import { generateWorld } from '../generation/generateWorld';
import { SIDE_LENGTH_BY_SIZE } from '../generation/genParams';
import { addModTerrain } from '../mods/modTerrain';
import type { ProjectDraft } from '../project/worldProject';
import { loadRealMap } from '../realMaps/loadRealMap';
import { getRealMapSize } from '../realMaps/regions';
import { scaleProgress, type Task } from '../task';
import type { GridSize, TileGrid } from '../tileGrid';
import { buildDesignedMap, DESIGN_SIDE } from './designedMap';
import { createTemplateDiplomacy, type Template, type TemplateMap } from './template';

const MAP_PROGRESS_BEFORE_MOD_TERRAIN = 0.8;

export function getTemplateSize({ map }: Template): GridSize {
  if (map.kind === 'real') {
    return getRealMapSize(map.regionId, map.size);
  }
  const side = map.kind === 'generated' ? SIDE_LENGTH_BY_SIZE[map.params.size] : DESIGN_SIDE;
  return { width: side, height: side };
}

function buildMap(map: TemplateMap): Task<TileGrid> {
  switch (map.kind) {
    case 'generated':
      return generateWorld(map.seed, map.params);
    case 'real':
      return loadRealMap(map.regionId, map.size);
    case 'designed':
      return buildDesignedMap(map.design);
  }
}

/** Returns the same world on every call, in new arrays that the caller may edit. */
export function* buildTemplate(template: Template): Task<ProjectDraft> {
  const { id, name, map, modTerrainId, modIds = [], ageCycle } = template;
  const mapProgress = modTerrainId ? MAP_PROGRESS_BEFORE_MOD_TERRAIN : 1;
  const draft = {
    ...(yield* scaleProgress(buildMap(map), 0, mapProgress)),
    ...createTemplateDiplomacy(template),
    name,
    source: 'template' as const,
    modIds: [...modIds],
    ageCycle: ageCycle && [...ageCycle],
  };
  if (!modTerrainId) {
    return draft;
  }
  const grid = yield* scaleProgress(addModTerrain(draft, modTerrainId, id), mapProgress, 1);
  return { ...draft, ...grid };
}
