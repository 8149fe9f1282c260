import { createIntegerSchema } from '../schemas';

export const SLOT_COUNT = 30;
export const SLOTS: readonly number[] = Array.from({ length: SLOT_COUNT }, (_, index) => index + 1);

export const slotSchema = createIntegerSchema(
  1,
  SLOT_COUNT,
  `Choose a slot from 1 to ${SLOT_COUNT}`,
);

const MAXIMUM_STEM_LENGTH = 40;
const FALLBACK_STEM = 'World';
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

export function formatSlotDirectoryName(slot: number): string {
  return `save${slot}`;
}

/**
 * Returns a name such as `River-Realms-save3.zip`. Only ASCII letters and digits of `worldName`
 * are kept, so the result is valid on every file system and needs no escaping in a URI.
 */
export function formatZipFileName(worldName: string, slot: number): string {
  const words = worldName
    .normalize('NFKD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .match(/[A-Za-z0-9]+/g) ?? [FALLBACK_STEM];
  const stem = words.join('-').slice(0, MAXIMUM_STEM_LENGTH).replace(/-$/, '');
  return `${stem}-${formatSlotDirectoryName(slot)}.zip`;
}
