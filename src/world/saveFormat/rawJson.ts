import { decodeJson, encodeJson, joinBytes } from '../jsonBytes';
import { runTaskSync, type Task } from '../task';
import { assertRecognised, ImportError } from './importLimits';
import { findStringEnd, JSON_BYTES, scanCommas, trimWhitespace } from './jsonScanning';

/*
 * JSON that stays as its UTF-8 bytes. `JSON.parse` followed by `JSON.stringify` would round
 * integers beyond 2^53, respell numbers and reorder integer keys, and would block the JS thread for
 * a whole save. Here a value is cut into slices, and only the slices that change are written anew.
 */

/** One child of an array or an object. */
interface Child {
  readonly bytes: Uint8Array;
  /** Offsets into `bytes` of commas that cut the child's own children into batches. */
  readonly batchOffsets: readonly number[];
}

export type RawMembers = ReadonlyMap<string, Child>;

/** New values by key. A `Uint8Array` is encoded JSON already, and `undefined` removes the key. */
export type MemberChanges = Readonly<Record<string, unknown>>;

const BATCH_BYTE_COUNT = 32 * 1024;
const { comma, colon, quote, openBracket, closeBracket, openBrace, closeBrace } = JSON_BYTES;
const COMMA_BYTES = Uint8Array.of(comma);
const COLON_BYTES = Uint8Array.of(colon);
const EMPTY_OBJECT = Uint8Array.of(openBrace, closeBrace);

function isEnclosed(json: Uint8Array, openingByte: number, closingByte: number): boolean {
  return json[0] === openingByte && json[json.length - 1] === closingByte;
}

function joinChildren(
  children: readonly Uint8Array[],
  openingByte: number,
  closingByte: number,
): Uint8Array {
  const parts: Uint8Array[] = [Uint8Array.of(openingByte)];
  children.forEach((child, index) =>
    index === 0 ? parts.push(child) : parts.push(COMMA_BYTES, child),
  );
  parts.push(Uint8Array.of(closingByte));
  return joinBytes(parts);
}

/** Returns the part `bytes` of `child`, with the batch offsets relative to it. */
function narrowChild(child: Child, bytes: Uint8Array): Child {
  const shift = bytes.byteOffset - child.bytes.byteOffset;
  return { bytes, batchOffsets: child.batchOffsets.map((offset) => offset - shift) };
}

function* splitChildren(container: Uint8Array): Task<Child[]> {
  const content = trimWhitespace(container.subarray(1, -1));
  const children: Child[] = [];
  let childStart = 0;
  let batchStart = 0;
  let batchOffsets: number[] = [];

  function endChild(endOffset: number): void {
    children.push({ bytes: content.subarray(childStart, endOffset), batchOffsets });
    childStart = batchStart = endOffset + 1;
    batchOffsets = [];
  }

  yield* scanCommas(content, (offset, depth) => {
    if (depth === 0) {
      endChild(offset);
    } else if (offset - batchStart >= BATCH_BYTE_COUNT) {
      batchOffsets.push(offset - childStart);
      batchStart = offset;
    }
  });
  if (content.length > 0) {
    endChild(content.length);
  }
  return children;
}

function parseSlice(json: Uint8Array): unknown {
  try {
    return decodeJson(json);
  } catch (cause) {
    throw new ImportError('not-recognised', 'Expected valid UTF-8 JSON', { cause });
  }
}

/** Cuts an object into its members. It validates the keys, and `parseChild` validates a value. */
export function* splitMembers(json: Uint8Array = EMPTY_OBJECT): Task<RawMembers> {
  const object = trimWhitespace(json);
  assertRecognised(isEnclosed(object, openBrace, closeBrace), 'a JSON object');
  const members = new Map<string, Child>();
  for (const child of yield* splitChildren(object)) {
    const member = trimWhitespace(child.bytes);
    const keyEnd = findStringEnd(member);
    const rest = trimWhitespace(member.subarray(keyEnd));
    assertRecognised(member[0] === quote && rest[0] === colon, 'a key and a colon');
    const key = parseSlice(member.subarray(0, keyEnd)) as string;
    members.set(key, narrowChild(child, trimWhitespace(rest.subarray(1))));
    yield 1;
  }
  return members;
}

/** Parses a long array batch by batch, and any other value at once. */
export function* parseChild({ bytes, batchOffsets }: Child): Task<unknown> {
  if (batchOffsets.length === 0 || !isEnclosed(bytes, openBracket, closeBracket)) {
    return parseSlice(bytes);
  }
  const elements: unknown[] = [];
  let batchStart = 1;
  for (const batchEnd of [...batchOffsets, bytes.length - 1]) {
    const batch = joinChildren([bytes.subarray(batchStart, batchEnd)], openBracket, closeBracket);
    const batchElements = parseSlice(batch) as unknown[];
    assertRecognised(batchElements.length > 0, 'a value beside each comma');
    batchElements.forEach((element) => elements.push(element));
    batchStart = batchEnd + 1;
    yield batchEnd / bytes.length;
  }
  return elements;
}

/** Returns the object of `members` with `changes` applied. A new key goes to the end. */
export function joinMembers(members: RawMembers, changes: MemberChanges): Uint8Array {
  const values = new Map(Array.from(members, ([key, { bytes }]) => [key, bytes]));
  for (const [key, value] of Object.entries(changes)) {
    if (value === undefined) {
      values.delete(key);
    } else {
      values.set(key, value instanceof Uint8Array ? value : encodeJson(value));
    }
  }
  const children = Array.from(values, ([key, value]) =>
    joinBytes([encodeJson(key), COLON_BYTES, value]),
  );
  return joinChildren(children, openBrace, closeBrace);
}

/** For an object that is small enough to be scanned in one step. */
export function changeMembers(object: Uint8Array, changes: MemberChanges): Uint8Array {
  return joinMembers(runTaskSync(splitMembers(object)), changes);
}

/** `array` must be valid JSON. An absent array has no elements. */
export function* splitElements(array: Uint8Array | undefined): Task<Uint8Array[]> {
  return array ? (yield* splitChildren(array)).map((child) => child.bytes) : [];
}

export function joinElements(elements: readonly Uint8Array[]): Uint8Array {
  return joinChildren(elements, openBracket, closeBracket);
}
