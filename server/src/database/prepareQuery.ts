import type { QueryConfig } from 'pg';

const namesByText = new Map<string, string>();

/**
 * Returns a named statement, which each connection parses and plans once. Planning a list takes
 * longer than running it. `text` must come from a bounded set, so it may hold no user's text.
 */
export function prepareQuery(text: string, values: unknown[]): QueryConfig {
  const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
  namesByText.set(text, name);
  return { name, text, values };
}
