import type { z } from 'zod';

/** Returns `undefined` for a value that is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}
