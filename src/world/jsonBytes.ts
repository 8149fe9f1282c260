/** Returns `value` as compact UTF-8 JSON without a byte order mark. */
export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}
