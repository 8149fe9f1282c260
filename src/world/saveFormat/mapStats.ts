import { type AgeId, DEFAULT_AGE_CYCLE } from '../mods/ages';
import type { ProjectSummary } from '../project/worldProject';

/** The fields that the game writes for a world in which no time has passed. */
export interface MapStats {
  name: string;
  description: string;
  player_name: string;
  player_mood: string;
  custom_data: object;
  world_age_id: AgeId;
  current_world_ages_duration: number;
  world_ages_slots: readonly AgeId[];
  life_dna: number;
}

const TIME_UNITS_PER_YEAR = 60;
/** The game draws 35 to 55 years for the Age of Hope. */
const FIRST_AGE_YEAR_COUNT = 45;

/** The game seeds its genetics with the UTC creation time as the integer YYYYMMDDHH. */
function getLifeDna(creationTimestamp: string): number {
  return Number(creationTimestamp.replace(/\D/g, '').slice(0, 'YYYYMMDDHH'.length));
}

export function createMapStats(project: ProjectSummary): MapStats {
  return {
    name: project.name,
    description: 'Made with Terraquill',
    player_name: 'The Calm',
    player_mood: 'serene',
    custom_data: {},
    world_age_id: DEFAULT_AGE_CYCLE[0],
    current_world_ages_duration: FIRST_AGE_YEAR_COUNT * TIME_UNITS_PER_YEAR,
    world_ages_slots: DEFAULT_AGE_CYCLE,
    life_dna: getLifeDna(project.createdAt),
  };
}
