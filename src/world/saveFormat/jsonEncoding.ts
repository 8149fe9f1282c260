import { fromByteArray } from 'base64-js';
import { runInBatches } from '../batches';
import { encodeJson, joinBytes } from '../jsonBytes';
import type { Task } from '../task';
import { JSON_BYTES } from './jsonScanning';
import { joinElements, joinMembers, type MemberChanges } from './rawJson';

// These give the bytes of `encodeJson`, which would block the JS thread for a large value.

const ROWS_PER_STEP = 32;
/** A multiple of 3, so that only the last batch is padded. */
const BASE64_BYTES_PER_STEP = 3 * 32 * 1024;
const QUOTE_BYTES = Uint8Array.of(JSON_BYTES.quote);

/** A `Uint8Array` among `members` is encoded JSON already. */
export function encodeObject(members: MemberChanges): Uint8Array {
  return joinMembers(new Map(), members);
}

export function* encodeRows(rows: readonly (readonly number[])[]): Task<Uint8Array> {
  const batches: Uint8Array[] = [];
  yield* runInBatches(rows.length, ROWS_PER_STEP, (start, end) => {
    batches.push(encodeJson(rows.slice(start, end)).subarray(1, -1));
  });
  return joinElements(batches);
}

/** Returns `bytes` as a JSON string in padded base64. */
export function* encodeBase64String(bytes: Uint8Array): Task<Uint8Array> {
  const batches: Uint8Array[] = [];
  yield* runInBatches(bytes.length, BASE64_BYTES_PER_STEP, (start, end) => {
    batches.push(new TextEncoder().encode(fromByteArray(bytes.subarray(start, end))));
  });
  return joinBytes([QUOTE_BYTES, ...batches, QUOTE_BYTES]);
}
