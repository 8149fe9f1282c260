import { createRandom, pickInteger, pickItem } from '../random';
import { splitWords } from '../text';
import type { GenParams, LayoutId, ThemeId } from './genParams';

/** A prefix has at most 6 letters, a suffix 5 and a pattern 9 besides the root: 20 in all. */
const PREFIXES_BY_THEME: Readonly<Record<ThemeId, readonly string[]>> = {
  natural: splitWords('Alder Green Oak Fern Willow Heron Elder Moss Stag Briar Amber Rowan'),
  fantasy: splitWords('Star Moon Fey Rune Silver Dream Wyvern Myth Opal Spell Dawn Elven'),
  candy: splitWords('Sugar Honey Toffee Berry Mint Cocoa Jelly Fudge Cherry Syrup Lolly Taffy'),
  frozen: splitWords('Frost Rime Winter Snow Ice Hail Wolf Pale North Sleet White Cold'),
  desert: splitWords('Sun Dune Dust Gold Ochre Sand Copper Spice Palm Salt Scarab Bronze'),
  cursed: splitWords('Grim Ash Dread Raven Bone Gloom Blight Night Hex Wraith Thorn Cinder'),
  chaos: splitWords('Rift Warp Wild Storm Flux Shard Riddle Prism Tangle Twist Jinx Motley'),
};

const SUFFIXES = splitWords('vale mere reach fall haven mark wick moor crest holm wind march');

const ROOT_PLACEHOLDER = '*';

const PATTERNS_BY_LAYOUT: Readonly<Record<LayoutId, readonly string[]>> = {
  continents: ['* Realms', '* Shores', 'Lands of *'],
  islands: ['* Isles', '* Islands', 'Isles of *'],
  archipelago: ['* Keys', '* Chain', '* Skerries'],
  pangaea: ['Great *', 'Old *', '* Expanse'],
  'twin-lands': ['* Twins', '* Strait', '* Divide'],
  'ring-atoll': ['* Atoll', '* Lagoon', 'Ring of *'],
  'lake-land': ['* Lakes', '* Waters', 'Lakes of *'],
};

const SEED_WORDS = splitWords(
  'river ember cedar coral delta fjord glade grove harbor island jade lagoon maple meadow mesa ' +
    'moss oasis otter pearl pine quartz raven reef ridge sage spruce stone storm summit thorn ' +
    'tide tundra valley willow wolf amber basalt brook canyon cliff comet dune falcon fern frost',
);
const MINIMUM_SEED_NUMBER = 10;
const MAXIMUM_SEED_NUMBER = 999;

/** Returns a name of at most 20 characters that depends on the seed, theme and layout only. */
export function suggestWorldName(seed: string, { layout, theme }: GenParams): string {
  const random = createRandom(seed, 'name');
  const root = pickItem(random, PREFIXES_BY_THEME[theme]) + pickItem(random, SUFFIXES);
  return pickItem(random, PATTERNS_BY_LAYOUT[layout]).replace(ROOT_PLACEHOLDER, root);
}

/** Returns a word and a number, such as "river42". */
export function createRandomSeed(random: () => number): string {
  const word = pickItem(random, SEED_WORDS);
  return `${word}${pickInteger(random, MINIMUM_SEED_NUMBER, MAXIMUM_SEED_NUMBER)}`;
}
