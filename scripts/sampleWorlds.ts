import { findCapitalProblem } from '../src/world/kingdoms/capitalRules';
import {
  type Kingdom,
  MAXIMUM_KINGDOM_COUNT,
  RACE_IDS,
  type Relation,
} from '../src/world/kingdoms/kingdom';
import { suggestKingdom } from '../src/world/kingdoms/placeKingdoms';
import {
  findRelationRefusal,
  type KingdomPair,
  setRelation,
} from '../src/world/kingdoms/relations';
import { AGE_IDS, AGE_SLOT_COUNT } from '../src/world/mods/ages';
import { PRESET_MODS } from '../src/world/mods/presetMods';
import type { RuleMod } from '../src/world/mods/ruleMod';
import { DEFAULT_SWITCH_VALUES } from '../src/world/mods/worldRules';
import type { ProjectDraft } from '../src/world/project/worldProject';
import { pickInteger, pickItem, type Random } from '../src/world/random';

const CAPITAL_ATTEMPT_COUNT = 500;
const SWITCH_IDS = Object.keys(DEFAULT_SWITCH_VALUES);

/** Taps random cells as a user would, so that capitals also lie on coasts and at the map's edge. */
function pickKingdoms(draft: ProjectDraft, random: Random): Kingdom[] {
  const kingdoms: Kingdom[] = [];
  const world = { ...draft, kingdoms };
  const count = pickInteger(random, 0, MAXIMUM_KINGDOM_COUNT);
  for (let attempt = 0; attempt < CAPITAL_ATTEMPT_COUNT && kingdoms.length < count; attempt++) {
    const x = pickInteger(random, 0, draft.width - 1);
    const y = pickInteger(random, 0, draft.height - 1);
    if (!findCapitalProblem(world, { x, y })) {
      const details = { ...suggestKingdom(world, random), race: pickItem(random, RACE_IDS) };
      kingdoms.push({ id: `kingdom-${attempt}`, ...details, capitalX: x, capitalY: y });
    }
  }
  return kingdoms;
}

function pickRelations(kingdoms: Kingdom[], random: Random): Relation[] {
  return kingdoms.reduce<Relation[]>((relations, kingdom) => {
    const diplomacy = { kingdoms, relations };
    const pair: KingdomPair = [kingdom, pickItem(random, kingdoms)];
    const state = pickItem(random, ['allied', 'war'] as const);
    const isRefused = pair[0] === pair[1] || findRelationRefusal(diplomacy, pair, state);
    return isRefused ? relations : setRelation(diplomacy, pair, state);
  }, []);
}

function createCustomMod(random: Random): RuleMod {
  const switchIds = SWITCH_IDS.filter(() => random() < 0.3);
  const laws = Object.fromEntries(switchIds.map((id) => [id, random() < 0.5]));
  return {
    id: 'custom',
    name: 'Custom',
    preset: false,
    laws,
    createdAt: new Date(0).toISOString(),
  };
}

/** Gives `draft` random but valid kingdoms, relations, mods and ages. */
export function createRandomSetup(
  draft: ProjectDraft,
  random: Random,
): { draft: ProjectDraft; customMods: RuleMod[] } {
  const kingdoms = pickKingdoms(draft, random);
  const customMod = createCustomMod(random);
  const stack = new Set(
    Array.from({ length: pickInteger(random, 0, 5) }, () =>
      random() < 0.3 ? customMod : pickItem(random, PRESET_MODS),
    ),
  );
  const ageCycle = Array.from({ length: AGE_SLOT_COUNT }, () => pickItem(random, AGE_IDS));
  return {
    draft: {
      ...draft,
      kingdoms,
      relations: pickRelations(kingdoms, random),
      modIds: Array.from(stack, (mod) => mod.id),
      ageCycle: random() < 0.5 ? ageCycle : undefined,
    },
    customMods: stack.has(customMod) ? [customMod] : [],
  };
}
