import { z } from 'zod';

/** The sort key of a world in a list. Lists are in descending order of both fields. */
export interface Cursor {
  sortValue: number;
  sequenceNumber: number;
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
