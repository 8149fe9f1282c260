import { createHash } from 'node:crypto';
import { getDayNumber } from './dates.js';
import { PRESET_MODS } from './presetMods.js';
import type { ChallengeRule } from './schemas.js';
import { getTerrain } from './terrains.js';

// A change to this file changes the rules of the current day too, so deploy it at 00:00 UTC.

/** One a day, in rotation. */
const FEATURED_TERRAIN_IDS = [
  'desert',
  'jungle',
  'candy',
  'mountains',
  'swamp',
  'snow',
  'enchanted',
  'savanna',
  'infernal',
  'maple',
  'crystal',
  'grass',
  'corrupted',
  'permafrost',
  'mushroom',
  'flower',
  'wasteland',
  'birch',
  'lemon',
];
/** None of these is featured, so no two rules of a day count the same tile. */
const SECONDARY_TERRAIN_IDS = ['lava', 'hills', 'sand', 'rocklands', 'celestial', 'clover'];

// The percentages of one day add up to 80 at most, which leaves room for a perfect score.
const FEATURED_PERCENTS = [10, 12, 15, 20, 25];
const SECONDARY_PERCENTS = [3, 5, 8, 10];
const WATER_PERCENTS = [20, 25, 30, 35, 40, 45];
const KINGDOM_COUNTS = [2, 3, 4, 5, 6, 7, 8];

/** The second and the third rule, in rotation. */
const RULE_PAIRS = [
  ['kingdoms', 'mod'],
  ['water', 'kingdoms'],
  ['terrain', 'mod'],
  ['terrain', 'water'],
  ['terrain', 'kingdoms'],
  ['water', 'mod'],
] as const;

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items.at(index % items.length) as Item;
}

function createPercentRule(
  type: 'minPercentTile' | 'maxPercentTile',
  terrainId: string,
  value: number,
): ChallengeRule {
  const { name, tileIds } = getTerrain(terrainId);
  const text = `${type === 'minPercentTile' ? 'At least' : 'At most'} ${value}% ${name}`;
  return { type, param: terrainId, value, text, tileIds, laws: {} };
}

/** Returns the three rules of a UTC date. They depend on nothing else. */
export function createDailyRules(date: string): ChallengeRule[] {
  const dayNumber = getDayNumber(date);
  const selectItem = <Item>(purpose: string, items: readonly Item[]): Item =>
    getCyclicItem(items, createHash('sha256').update(`${date} ${purpose}`).digest().readUInt32BE());

  const kingdomCount = selectItem('kingdom count', KINGDOM_COUNTS);
  const mod = selectItem('mod', PRESET_MODS);
  const candidates = {
    terrain: createPercentRule(
      'minPercentTile',
      selectItem('secondary terrain', SECONDARY_TERRAIN_IDS),
      selectItem('secondary percent', SECONDARY_PERCENTS),
    ),
    water: createPercentRule('maxPercentTile', 'water', selectItem('water', WATER_PERCENTS)),
    kingdoms: {
      type: 'kingdomCount',
      param: '',
      value: kingdomCount,
      text: `Exactly ${kingdomCount} kingdoms`,
      tileIds: [],
      laws: {},
    },
    mod: {
      type: 'modRequired',
      param: mod.id,
      value: 1,
      text: `Use ${mod.name}`,
      tileIds: [],
      laws: mod.laws,
    },
  } satisfies Record<string, ChallengeRule>;

  return [
    createPercentRule(
      'minPercentTile',
      getCyclicItem(FEATURED_TERRAIN_IDS, dayNumber),
      selectItem('featured percent', FEATURED_PERCENTS),
    ),
    ...getCyclicItem(RULE_PAIRS, dayNumber).map((name) => candidates[name]),
  ];
}
