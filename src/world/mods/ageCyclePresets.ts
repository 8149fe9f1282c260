import {
  AGE_SLOT_COUNT,
  areAgeCyclesEqual,
  DEFAULT_AGE_CYCLE,
  fillAgeCycle,
  isAgeCyclePermanent,
  RANDOM_AGE_ID,
  type AgeId,
} from './ages';
import { AGE_TEXTS } from './ageTexts';

export interface AgeCyclePreset {
  readonly name: string;
  readonly ageCycle: readonly AgeId[];
}

export const AGE_CYCLE_PRESETS: readonly AgeCyclePreset[] = [
  { name: 'The usual ages', ageCycle: DEFAULT_AGE_CYCLE },
  {
    name: 'Good times',
    ageCycle: fillAgeCycle(['age_hope', 'age_moon', 'age_hope', 'age_wonders']),
  },
  { name: 'Four seasons', ageCycle: fillAgeCycle(['age_hope', 'age_sun', 'age_tears', 'age_ice']) },
  {
    name: 'Hard times',
    ageCycle: fillAgeCycle(['age_dark', 'age_ash', 'age_chaos', 'age_despair']),
  },
  {
    name: 'Rise and fall',
    ageCycle: [
      'age_hope',
      'age_wonders',
      'age_sun',
      'age_chaos',
      'age_ash',
      'age_dark',
      'age_despair',
      'age_tears',
    ],
  },
  {
    name: 'Surprise me',
    ageCycle: ['age_hope', ...Array<AgeId>(AGE_SLOT_COUNT - 1).fill(RANDOM_AGE_ID)],
  },
];

export function findAgeCyclePreset(ageCycle: readonly AgeId[]): AgeCyclePreset | undefined {
  return AGE_CYCLE_PRESETS.find((preset) => areAgeCyclesEqual(preset.ageCycle, ageCycle));
}

export function getAgeCycleName(ageCycle: readonly AgeId[]): string {
  if (isAgeCyclePermanent(ageCycle)) {
    return `Endless ${AGE_TEXTS[ageCycle[0]].name.toLowerCase()}`;
  }
  return findAgeCyclePreset(ageCycle)?.name ?? 'Your own cycle';
}
