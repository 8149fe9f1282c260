/** Returns a number from 0 up to but excluding 1. */
export type Random = () => number;

const UINT32_RANGE = 0x1_0000_0000;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MULBERRY32_INCREMENT = 0x6d2b79f5;

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Returns a mulberry32 stream. Each list of `keys` selects an independent stream of `seed`. */
export function createRandom(seed: string, ...keys: string[]): Random {
  let state = hashText([...keys, seed].join('/'));
  return () => {
    state = (state + MULBERRY32_INCREMENT) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

export function pickNumber(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

/** Both bounds are inclusive. */
export function pickInteger(random: Random, minimum: number, maximum: number): number {
  return Math.floor(pickNumber(random, minimum, maximum + 1));
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[pickInteger(random, 0, items.length - 1)];
}
