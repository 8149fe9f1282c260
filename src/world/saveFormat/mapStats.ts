import type { AgeId } from '../mods/ages';
import type { WorldRules } from '../mods/worldRules';
import type { ProjectSummary } from '../project/worldProject';
import type { GameRecord } from './gameRecords';
import type { Counters } from './kingdomRecords/recordLists';
import type { MemberChanges } from './rawJson';

interface AgeFields {
  world_age_id: AgeId;
  current_world_ages_duration: number;
  is_world_ages_paused?: true;
  world_ages_slots: readonly AgeId[];
}

/** The fields that the game writes for a world in which no time has passed. */
export interface MapStats extends AgeFields, Counters {
  name: string;
  description: string;
  player_name: string;
  player_mood: string;
  custom_data: object;
  life_dna: number;
}

export const DEFAULT_PLAYER_NAME = 'The Calm';

const TIME_UNITS_PER_YEAR = 60;
/** The game draws 30 to 40 years for the two cold ages, and 35 to 55 for the others. */
const FIRST_AGE_YEAR_COUNT = 40;

/** The game seeds its genetics with the UTC creation time as the integer YYYYMMDDHH. */
function getLifeDna(creationTimestamp: string): number {
  return Number(creationTimestamp.replace(/\D/g, '').slice(0, 'YYYYMMDDHH'.length));
}

/** The fields of a cycle that starts in its first slot. */
function createAgeFields({ ageCycle, isAgeCyclePaused }: WorldRules): AgeFields {
  return {
    world_age_id: ageCycle[0],
    current_world_ages_duration: FIRST_AGE_YEAR_COUNT * TIME_UNITS_PER_YEAR,
    is_world_ages_paused: isAgeCyclePaused || undefined,
    world_ages_slots: ageCycle,
  };
}

/**
 * Returns the changes to the `mapStats` of a played save. A cycle that the user chose starts anew
 * at the save's current time. A mod only takes ages out, so the pause stays, and so does the current
 * age if it is still in the cycle.
 */
export function createAgeChanges(mapStats: GameRecord, rules: WorldRules): MemberChanges {
  if (!rules.isAgeCycleChanged) {
    return {};
  }
  const isPauseKept = !rules.isOwnCycleChosen && mapStats.is_world_ages_paused === true;
  const ageFields = createAgeFields({
    ...rules,
    isAgeCyclePaused: rules.isAgeCyclePaused || isPauseKept,
  });
  const slotIndex = rules.ageCycle.findIndex((ageId) => ageId === mapStats.world_age_id);
  if (!rules.isOwnCycleChosen && slotIndex !== -1) {
    return {
      world_ages_slots: ageFields.world_ages_slots,
      is_world_ages_paused: ageFields.is_world_ages_paused,
      world_age_slot_index: slotIndex === 0 ? undefined : slotIndex,
    };
  }
  return {
    ...ageFields,
    world_age_slot_index: undefined,
    current_age_progress: undefined,
    world_age_started_at: mapStats.world_time,
    same_world_age_started_at: mapStats.world_time,
  };
}

export function createMapStats(
  project: ProjectSummary,
  rules: WorldRules,
  counters: Counters,
): MapStats {
  return {
    name: project.name,
    description: 'Made with Terraquill',
    player_name: DEFAULT_PLAYER_NAME,
    player_mood: 'serene',
    custom_data: {},
    ...createAgeFields(rules),
    ...counters,
    life_dna: getLifeDna(project.createdAt),
  };
}
