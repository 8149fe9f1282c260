import { DEFAULT_GEN_PARAMS, type GenParams, type SizeId } from '../generation/genParams';
import { encodeBanner, BANNER_BACKGROUND_COUNT } from '../kingdoms/banner';
import type { Kingdom, RaceId, Relation, RelationState } from '../kingdoms/kingdom';
import type { Diplomacy } from '../kingdoms/relations';
import type { AgeId } from '../mods/ages';
import type { ModTerrainId } from '../mods/modTerrain';
import type { PresetModId } from '../mods/presetMods';
import type { RegionId } from '../realMaps/regions';
import type { MapDesign } from './designedMap';

export type TemplateMap =
  | { readonly kind: 'generated'; readonly seed: string; readonly params: GenParams }
  | { readonly kind: 'real'; readonly regionId: RegionId; readonly size: SizeId }
  | { readonly kind: 'designed'; readonly design: MapDesign };

type KingdomRow = readonly [
  name: string,
  race: RaceId,
  colorId: number,
  capitalX: number,
  capitalY: number,
];

type RelationRow = readonly [firstName: string, state: RelationState, secondName: string];

export interface Template {
  readonly id: string;
  readonly name: string;
  /** The caption of its card. */
  readonly tagline: string;
  readonly description: string;
  readonly map: TemplateMap;
  readonly modTerrainId?: ModTerrainId;
  readonly modIds?: readonly PresetModId[];
  readonly ageCycle?: readonly AgeId[];
  readonly kingdoms?: readonly KingdomRow[];
  readonly relations?: readonly RelationRow[];
}

/** The banner icons that the kingdoms of a race take in turn. */
const ICON_IDS_BY_RACE: Readonly<Record<RaceId, readonly number[]>> = {
  human: [0, 4, 6, 7, 2],
  orc: [5, 2],
  elf: [1],
  dwarf: [3],
};

export function defineGeneratedMap(seed: string, params: Partial<GenParams>): TemplateMap {
  return { kind: 'generated', seed, params: { ...DEFAULT_GEN_PARAMS, ...params } };
}

function formatKingdomId(name: string): string {
  return name.toLowerCase().replace(/\W+/g, '-');
}

export function createTemplateDiplomacy({ kingdoms = [], relations = [] }: Template): Diplomacy {
  return {
    kingdoms: kingdoms.map(([name, race, colorId, capitalX, capitalY], index): Kingdom => {
      const iconIds = ICON_IDS_BY_RACE[race];
      const bannerId = encodeBanner({
        colorId,
        iconId: iconIds[index % iconIds.length],
        backgroundId: index % BANNER_BACKGROUND_COUNT,
      });
      return { id: formatKingdomId(name), name, race, bannerId, capitalX, capitalY };
    }),
    relations: relations.map(([firstName, state, secondName]): Relation => ({
      a: formatKingdomId(firstName),
      b: formatKingdomId(secondName),
      state,
    })),
  };
}
