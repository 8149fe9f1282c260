import { encodeJson } from '../jsonBytes';
import { AGE_IDS } from '../mods/ages';
import { LAWS } from '../mods/laws';
import type { Task } from '../task';
import { type GameRecord, readText } from './gameRecords';
import type { GameSave } from './gameSave';
import { changeMembers, joinElements, joinMembers, splitElements, splitMembers } from './rawJson';

/** An entry without `boolVal` is on, even when the law is off by default. */
export interface LawEntry {
  name: string;
  boolVal?: false;
}

type LawValues = Readonly<Partial<Record<string, boolean>>>;

const ENTRY_NAMES: readonly string[] = [...LAWS.map((law) => law.id), ...AGE_IDS];

function createLawEntry(name: string, isOn: boolean): LawEntry {
  return isOn ? { name } : { name, boolVal: false };
}

/** Returns every law of the game, followed by one switch for each age. */
export function createLawEntries(laws: LawValues): LawEntry[] {
  return ENTRY_NAMES.map((id) => createLawEntry(id, laws[id] ?? true));
}

export function readLaws(lawEntries: readonly GameRecord[]): Record<string, boolean> {
  return Object.fromEntries(
    lawEntries.map((entry) => [readText(entry.name), entry.boolVal !== false]),
  );
}

/** Returns the `worldLaws` of `save` with `changedLaws` written into it. Other entries stay. */
export function* changeWorldLaws(
  { members, lawEntries }: GameSave,
  changedLaws: Readonly<Record<string, boolean>>,
): Task<Uint8Array> {
  const worldLaws = yield* splitMembers(members.get('worldLaws')?.bytes);
  const elements = yield* splitElements(worldLaws.get('list')?.bytes);
  for (const [name, isOn] of Object.entries(changedLaws)) {
    const indexes = lawEntries.flatMap((entry, index) => (entry.name === name ? [index] : []));
    for (const index of indexes) {
      elements[index] = changeMembers(elements[index], { boolVal: isOn ? undefined : false });
    }
    if (indexes.length === 0) {
      elements.push(encodeJson(createLawEntry(name, isOn)));
    }
  }
  return joinMembers(worldLaws, { list: joinElements(elements) });
}
