/** The `mapStats` counter that holds the next unused id of each top-level list. */
export const ID_COUNTER_BY_LIST = {
  actors_data: 'id_unit',
  buildings: 'id_building',
  kingdoms: 'id_kingdom',
  cities: 'id_city',
  cultures: 'id_culture',
  clans: 'id_clan',
  alliances: 'id_alliance',
  wars: 'id_war',
  subspecies: 'id_subspecies',
  languages: 'id_language',
  relations: 'id_diplomacy',
} as const;

/** The `mapStats` totals that rise by one with each record of a list. */
export const LIST_BY_STATISTIC = {
  housesBuilt: 'buildings',
  population: 'actors_data',
  creaturesCreated: 'actors_data',
  subspeciesCreated: 'subspecies',
  languagesCreated: 'languages',
  culturesCreated: 'cultures',
  kingdomsCreated: 'kingdoms',
  citiesCreated: 'cities',
  warsStarted: 'wars',
  clansCreated: 'clans',
} as const;

export type KingdomListKey = keyof typeof ID_COUNTER_BY_LIST;
export type CounterKey =
  (typeof ID_COUNTER_BY_LIST)[KingdomListKey] | keyof typeof LIST_BY_STATISTIC;
export type Counters = Partial<Record<CounterKey, number>>;

export interface SaveRecord {
  readonly id: number;
  readonly [field: string]: unknown;
}

export type AllocateId = (listKey: KingdomListKey) => number;
