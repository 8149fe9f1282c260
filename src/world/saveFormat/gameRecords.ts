/** An object of a game-written save. The game omits a field that has its default value. */
export type GameRecord = Readonly<Record<string, unknown>>;

/** The lists of objects that have an id, in the game's order. */
export const RECORD_LIST_KEYS = [
  'cities',
  'actors_data',
  'buildings',
  'kingdoms',
  'clans',
  'alliances',
  'wars',
  'plots',
  'relations',
  'cultures',
  'books',
  'subspecies',
  'languages',
  'religions',
  'families',
  'armies',
  'items',
] as const;

export type RecordListKey = (typeof RECORD_LIST_KEYS)[number];
export type RecordLists = Readonly<Record<RecordListKey, readonly GameRecord[]>>;

/** The lists of tile indexes, `y * widthInTiles + x` with row 0 at the bottom. */
export const TILE_INDEX_LIST_KEYS = [
  'fire',
  'conwayEater',
  'conwayCreator',
  'frozen_tiles',
] as const;

/** The value of a reference field that names no record. */
export const NO_ID = -1;

/** Has the words of every such id in the sample saves. */
const NATURAL_ASSET_ID = /(^|_)(tree|plant|flower|herb|bush|mushroom|wheat|mineral|poop)(_|$)/;

export function isGameRecord(value: unknown): value is GameRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readInteger(value: unknown, defaultValue = 0): number {
  return Number.isSafeInteger(value) ? (value as number) : defaultValue;
}

export function readId(value: unknown): number {
  return readInteger(value, NO_ID);
}

export function readText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

export function readList(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

export function readRecord(value: unknown): GameRecord {
  return isGameRecord(value) ? value : {};
}

/** The game lists trees, plants and minerals as buildings, with a `cityID` inside a city's zones. */
export function isNaturalObject(building: GameRecord): boolean {
  return NATURAL_ASSET_ID.test(readText(building.asset_id));
}

export function createRecordLists(
  getRecords: (key: RecordListKey) => readonly GameRecord[],
): RecordLists {
  return Object.fromEntries(RECORD_LIST_KEYS.map((key) => [key, getRecords(key)])) as RecordLists;
}

export function hasPositionedRecords({ actors_data, buildings, cities }: RecordLists): boolean {
  return actors_data.length + buildings.length + cities.length > 0;
}
