import type { z } from 'zod';
import { pickItem, type Random } from '../random';
import { createNameSchema } from '../schemas';
import { splitWords } from '../text';
import type { RaceId } from './kingdom';
import type { KingdomWorld } from './kingdomWorld';

export const MAXIMUM_KINGDOM_NAME_LENGTH = 24;

/** Space-separated words. A kingdom's name is a prefix joined to a suffix. */
type RaceWords = Record<'prefixes' | 'suffixes' | 'men' | 'women', string>;

const WORDS_BY_RACE: Readonly<Record<RaceId, RaceWords>> = {
  human: {
    prefixes: 'North East West High King Raven Gold White Red Lion Fair Crown',
    suffixes: 'march mere ford haven shire gate crest field watch bury',
    men: 'Aldric Corwin Garrick Leof Osric Tristan Edmund Wystan',
    women: 'Brenna Edda Isolde Maren Rowena Wynn Adela Linnet',
  },
  orc: {
    prefixes: 'Ash Blood Skull Grim Rot Gore Black Bone War Dread Scar Mud',
    suffixes: 'fang maw tusk claw gash spike howl fist jaw hide',
    men: 'Dorg Gruz Mogru Rukk Torgh Vrok Karg Zod',
    women: 'Brakka Kazha Nazgha Shagra Urza Zugga Grisha Murga',
  },
  elf: {
    prefixes: 'Sylv Ael Lor Eld Thal Myr Cael Lun Fael Ith Nym Ser',
    suffixes: 'ara oria wyn anor ithil endor aris iel essa uin',
    men: 'Aelar Faelan Lysar Myrel Thalor Yllas Erevan Soril',
    women: 'Caelia Elowen Ilyra Naeris Saelis Vaela Lethia Miriel',
  },
  dwarf: {
    prefixes: 'Deep Iron Stone Copper Anvil Flint Ember Granite Coal Hammer Silver Rune',
    suffixes: 'hold forge delve helm hall vault peak hearth barrow deep',
    men: 'Bardin Dorrek Hargin Korin Orik Brokk Vondal Rurik',
    women: 'Brynja Dagna Grunna Helja Norra Ulda Torvi Sigrun',
  },
};

/** Names are equal when they differ only in case, outer spaces or Unicode composition. */
function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

function isNameInUse(world: KingdomWorld, name: string): boolean {
  const normalizedName = normalizeName(name);
  return [...(world.kingdoms ?? []), ...(world.playedWorld?.kingdoms ?? [])].some(
    (kingdom) => normalizeName(kingdom.name) === normalizedName,
  );
}

/** The rules for the name of a further kingdom of `world`. */
export function createKingdomNameSchema(world: KingdomWorld): z.ZodString {
  return createNameSchema('kingdom', MAXIMUM_KINGDOM_NAME_LENGTH).refine(
    (name) => !isNameInUse(world, name),
    'Another kingdom has this name',
  );
}

/** Returns a name in the style of `race` that no kingdom of `world` has. */
export function suggestKingdomName(world: KingdomWorld, race: RaceId, random: Random): string {
  const { prefixes, suffixes } = WORDS_BY_RACE[race];
  const pickName = (): string => {
    const prefix = pickItem(random, splitWords(prefixes));
    const distinctSuffixes = splitWords(suffixes).filter((word) => word !== prefix.toLowerCase());
    return prefix + pickItem(random, distinctSuffixes);
  };
  let name = pickName();
  for (let attempt = 1; isNameInUse(world, name); attempt++) {
    // A played world can have every combination, so late attempts are numbered.
    name = attempt < 100 ? pickName() : `${pickName()} ${attempt}`;
  }
  return name;
}

export function pickRulerNames(race: RaceId, random: Random): [male: string, female: string] {
  const { men, women } = WORDS_BY_RACE[race];
  return [pickItem(random, splitWords(men)), pickItem(random, splitWords(women))];
}
