import { createGeneratedDraft } from '../generation/generatedDraft';
import { generateWorld } from '../generation/generateWorld';
import { DEFAULT_GEN_PARAMS, type GenParams, type LayoutId } from '../generation/genParams';
import type { ProjectDraft } from '../project/worldProject';
import { createRandom, pickItem } from '../random';
import type { Task } from '../task';

/** The layouts whose land has room for eight kingdoms on a small map. */
const STARTING_LAYOUT_IDS: readonly LayoutId[] = [
  'continents',
  'pangaea',
  'twin-lands',
  'lake-land',
];

/** Returns the starting world of the challenge of `date`, which is the same for every player. */
export function* createChallengeDraft(date: string, name: string): Task<ProjectDraft> {
  const seed = `challenge-${date}`;
  const layout = pickItem(createRandom(seed, 'layout'), STARTING_LAYOUT_IDS);
  const params: GenParams = { ...DEFAULT_GEN_PARAMS, layout, size: 'small' };
  const grid = yield* generateWorld(seed, params);
  return { ...createGeneratedDraft(seed, params, grid), name, challengeDate: date };
}
