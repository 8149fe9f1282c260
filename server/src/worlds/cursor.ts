import { z } from 'zod';
import type { Cursor, World, WorldQuery } from './repository.js';

export function getCursor(
  { sequenceNumber, likes, staffPickNumber }: World,
  order: WorldQuery['order'],
): Cursor {
  const sortValues = { new: sequenceNumber, top: likes, staff: staffPickNumber ?? 0 };
  return { sortValue: sortValues[order], sequenceNumber };
}

export function formatCursor({ sortValue, sequenceNumber }: Cursor): string {
  return `${sortValue}-${sequenceNumber}`;
}

export const cursorSchema = z
  .string()
  // An empty value selects the first page.
  .regex(/^(\d{1,15}-\d{1,15})?$/, 'This list is out of date. Refresh it and try again.')
  .transform((text): Cursor | undefined => {
    const [sortValue, sequenceNumber] = text.split('-');
    return text
      ? { sortValue: Number(sortValue), sequenceNumber: Number(sequenceNumber) }
      : undefined;
  })
  .meta({ description: 'The nextCursor of the previous page.' });
