import type { AgeId } from '../mods/ages';
import type { WorldRules } from '../mods/worldRules';
import type { ProjectSummary } from '../project/worldProject';
import type { Counters } from './kingdomRecords/recordLists';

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

const TIME_UNITS_PER_YEAR = 60;
/** The game draws 30 to 40 years for the two cold ages, and 35 to 55 for the others. */
const FIRST_AGE_YEAR_COUNT = 40;

/** The game seeds its genetics with the UTC creation time as the integer YYYYMMDDHH. */
function getLifeDna(creationTimestamp: string): number {
  return Number(creationTimestamp.replace(/\D/g, '').slice(0, 'YYYYMMDDHH'.length));
}

/** The fields of a cycle that starts in its first slot. */
export function createAgeFields({ ageCycle, isAgeCyclePaused }: WorldRules): AgeFields {
  return {
    world_age_id: ageCycle[0],
    current_world_ages_duration: FIRST_AGE_YEAR_COUNT * TIME_UNITS_PER_YEAR,
    is_world_ages_paused: isAgeCyclePaused || undefined,
    world_ages_slots: ageCycle,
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
    player_name: 'The Calm',
    player_mood: 'serene',
    custom_data: {},
    ...createAgeFields(rules),
    ...counters,
    life_dna: getLifeDna(project.createdAt),
  };
}
