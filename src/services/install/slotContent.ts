import { Inflate } from 'pako';
import { runTask, type Task } from '../../world/task';

/** The files of one slot directory, by name. */
export type SlotContent = ReadonlyMap<string, Uint8Array>;

export const SAVE_FILE_NAME = 'map.wbox';

const COMPARED_BYTES_PER_STEP = 256 * 1024;
/** `mapStats` follows a few short keys at the start of a save. */
const SAVE_START_BYTE_COUNT = 16 * 1024;
const MAXIMUM_SHOWN_NAME_LENGTH = 60;
const WORLD_NAME_PATTERN = /"mapStats":\{"name":("(?:[^"\\]|\\.)*")/;

function* comparePrefix(prefix: Uint8Array, bytes: Uint8Array): Task<boolean> {
  for (let start = 0; start < prefix.length; start += COMPARED_BYTES_PER_STEP) {
    const end = Math.min(start + COMPARED_BYTES_PER_STEP, prefix.length);
    for (let index = start; index < end; index++) {
      if (prefix[index] !== bytes[index]) {
        return false;
      }
    }
    yield end / prefix.length;
  }
  return true;
}

export async function isPrefixOf(prefix: Uint8Array, bytes?: Uint8Array): Promise<boolean> {
  return bytes !== undefined && (await runTask(comparePrefix(prefix, bytes)));
}

export async function areBytesEqual(first: Uint8Array, second?: Uint8Array): Promise<boolean> {
  return first.length === second?.length && (await isPrefixOf(first, second));
}

export async function areContentsEqual(first: SlotContent, second: SlotContent): Promise<boolean> {
  for (const [name, bytes] of first) {
    if (!(await areBytesEqual(bytes, second.get(name)))) {
      return false;
    }
  }
  return first.size === second.size;
}

/**
 * Returns the name in the bytes of a map.wbox, or undefined when it has none or is damaged.
 * map.meta is not used, because it can be missing or describe an earlier world.
 */
export function findWorldName(saveBytes: Uint8Array = new Uint8Array()): string | undefined {
  let jsonStart: Uint8Array | undefined;
  const inflate = new Inflate({ chunkSize: SAVE_START_BYTE_COUNT });
  inflate.onData = (chunk) => void (jsonStart ??= chunk);
  try {
    inflate.push(saveBytes.subarray(0, SAVE_START_BYTE_COUNT));
    const match = WORLD_NAME_PATTERN.exec(new TextDecoder().decode(jsonStart));
    const name = match ? (JSON.parse(match[1]) as string).trim() : '';
    return Array.from(name).slice(0, MAXIMUM_SHOWN_NAME_LENGTH).join('') || undefined;
  } catch {
    return undefined;
  }
}
