import type { GenParams } from '../../../src/world/generation/genParams';
import type { PresetModId } from '../../../src/world/mods/presetMods';
import type { RegionId } from '../../../src/world/realMaps/regions';

export interface SeedWorld {
  title: string;
  tags: string;
  /** A real map, or the generator's parameters with the title as the seed. */
  source: RegionId | Partial<GenParams>;
  likes: number;
  kingdomCount?: number;
  modIds?: PresetModId[];
  isStaffPick?: boolean;
}

/** Oldest first. The last staff pick leads that tab. */
export const SEED_WORLDS: readonly SeedWorld[] = [
  {
    title: 'The Whole Wide World',
    tags: 'earth,real map',
    source: 'planet',
    likes: 88,
    kingdomCount: 12,
  },
  {
    title: 'Ashen Throne',
    tags: 'cursed,volcano',
    source: { layout: 'pangaea', theme: 'cursed' },
    likes: 41,
    kingdomCount: 3,
    modIds: ['lava-world'],
    isStaffPick: true,
  },
  {
    title: 'Amazon Rising',
    tags: 'real map,jungle',
    source: 'south-america',
    likes: 47,
    kingdomCount: 4,
    modIds: ['wild-nature'],
    isStaffPick: true,
  },
  {
    title: 'Sugar Ring',
    tags: 'candy,atoll',
    source: { layout: 'ring-atoll', theme: 'candy' },
    likes: 33,
  },
  {
    title: 'Old Europe at War',
    tags: 'real map,war',
    source: 'europe',
    likes: 72,
    kingdomCount: 8,
    modIds: ['total-chaos'],
  },
  {
    title: 'Dune Sea',
    tags: 'desert,survival',
    source: { layout: 'lake-land', theme: 'desert' },
    likes: 51,
    kingdomCount: 2,
    isStaffPick: true,
  },
  {
    title: 'Winter Without End',
    tags: 'frozen,survival',
    source: { layout: 'continents', theme: 'frozen' },
    likes: 26,
    modIds: ['eternal-winter'],
  },
  {
    title: 'Pirate Keys',
    tags: 'islands,ocean',
    source: { layout: 'archipelago', rain: 75 },
    likes: 86,
    isStaffPick: true,
  },
  {
    title: 'Two Crowns',
    tags: 'duel,war',
    source: { layout: 'twin-lands' },
    likes: 19,
    kingdomCount: 2,
  },
  {
    title: 'Silk Road Empires',
    tags: 'real map,history',
    source: 'asia',
    likes: 120,
    kingdomCount: 6,
    isStaffPick: true,
  },
  {
    title: 'Cradle of Kings',
    tags: 'real map,savanna',
    source: 'africa',
    likes: 38,
    kingdomCount: 5,
  },
  {
    title: 'Faerie Isles',
    tags: 'fantasy,islands',
    source: { layout: 'islands', theme: 'fantasy' },
    likes: 29,
    modIds: ['peaceful-kingdoms', 'plant-pranks'],
  },
  { title: 'Down Under', tags: 'real map,ocean', source: 'oceania', likes: 12 },
  {
    title: 'The Great Plains',
    tags: 'real map',
    source: 'north-america',
    likes: 15,
    kingdomCount: 4,
  },
  {
    title: 'The Shattered Realm of a Thousand Colors',
    tags: 'chaos,experiment,colourful,sandbox,mutants',
    source: { layout: 'continents', theme: 'chaos' },
    likes: 7,
    modIds: ['weird-science'],
  },
  {
    title: 'Lakelands',
    tags: 'lakes,peaceful',
    source: { layout: 'lake-land', rivers: 90, size: 'small' },
    likes: 3,
  },
];
