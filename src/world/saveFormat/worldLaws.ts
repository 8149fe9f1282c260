import { AGE_IDS } from '../mods/ages';
import { LAWS } from '../mods/laws';

/** An entry without `boolVal` is on, even when the law is off by default. */
export interface LawEntry {
  name: string;
  boolVal?: false;
}

function createLawEntry(name: string, isOn: boolean): LawEntry {
  return isOn ? { name } : { name, boolVal: false };
}

/** Returns every law in its default state, followed by one switch for each age. */
export function createLawEntries(): LawEntry[] {
  return [
    ...LAWS.map((law) => createLawEntry(law.id, law.isOnByDefault)),
    ...AGE_IDS.map((ageId) => createLawEntry(ageId, true)),
  ];
}
