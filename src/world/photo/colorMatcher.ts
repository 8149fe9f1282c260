import { TRANSPARENT_INDEX } from './cellLayers';
import type { RgbColor } from './colors';

/** Colour space is divided into cubes whose sides are 2 to the power of these numbers. */
const ROOT_SIDE_BITS = 8;
const LEAF_SIDE_BITS = 3;
const LEAF_COUNT = 1 << (3 * (ROOT_SIDE_BITS - LEAF_SIDE_BITS));

/** A node of a linked list, because Hermes reads a property faster than an array element. */
interface Candidate extends RgbColor {
  readonly index: number;
  readonly squaredNorm: number;
  readonly next: Candidate | null;
}

function createCandidate({ r, g, b }: RgbColor, index: number, next: Candidate | null): Candidate {
  return { r, g, b, index, squaredNorm: r * r + g * g + b * b, next };
}

/**
 * Returns the nearest of the list `head` to a colour whose channels are given doubled. A score is
 * the squared distance less that colour's squared norm. The lowest index wins a tie.
 */
function findNearest(head: Candidate, red: number, green: number, blue: number): Candidate {
  let nearest = head;
  let lowestScore = head.squaredNorm - red * head.r - green * head.g - blue * head.b;
  for (let node = head.next; node !== null; node = node.next) {
    const score = node.squaredNorm - red * node.r - green * node.g - blue * node.b;
    if (score < lowestScore || (score === lowestScore && node.index < nearest.index)) {
      lowestScore = score;
      nearest = node;
    }
  }
  return nearest;
}

/** Drops the candidates that the one nearest to the cube's centre beats in the whole cube. */
function pruneCandidates(head: Candidate, word: number, sideBits: number): Candidate {
  if (head.next === null) {
    return head;
  }
  const extent = (1 << sideBits) - 1;
  const red = 2 * (word & 0xff & ~extent) + extent;
  const green = 2 * ((word >> 8) & 0xff & ~extent) + extent;
  const blue = 2 * ((word >> 16) & 0xff & ~extent) + extent;
  const nearest = findNearest(head, red, green, blue);
  let prunedHead = createCandidate(nearest, nearest.index, null);
  for (let node: Candidate | null = head; node !== null; node = node.next) {
    const r = node.r - nearest.r;
    const g = node.g - nearest.g;
    const b = node.b - nearest.b;
    // The difference of two scores is linear in the colour, so it changes most towards a corner.
    const centerDifference =
      node.squaredNorm - nearest.squaredNorm - red * r - green * g - blue * b;
    const largestChange = extent * ((r < 0 ? -r : r) + (g < 0 ? -g : g) + (b < 0 ? -b : b));
    if (node !== nearest && centerDifference <= largestChange) {
      prunedHead = createCandidate(node, node.index, prunedHead);
    }
  }
  return prunedHead;
}

/**
 * Finds the palette colour at the smallest Euclidean distance, exactly. Each cube of an octree over
 * colour space lists the colours that can be nearest inside it, and is computed on first use.
 */
export class ColorMatcher {
  private readonly rootCandidates: Candidate;
  private readonly candidatesByCube = new Map<number, Candidate>();
  private readonly candidatesByLeaf = new Array<Candidate | null>(LEAF_COUNT).fill(null);

  /** `palette` has 1 to 255 colours. */
  constructor([firstColor, ...otherColors]: readonly RgbColor[]) {
    this.rootCandidates = otherColors.reduce<Candidate>(
      (next, color) => createCandidate(color, next.index + 1, next),
      createCandidate(firstColor, 0, null),
    );
  }

  /** Writes the palette index of each of `words` from `start` up to but excluding `end`. */
  matchWords(words: Int32Array, indexes: Uint8Array, start: number, end: number): void {
    const { candidatesByLeaf } = this;
    for (let cell = start; cell < end; cell++) {
      const word = words[cell];
      if (word >= 0) {
        indexes[cell] = TRANSPARENT_INDEX;
        continue;
      }
      const leaf = ((word >> 3) & 0x1f) | ((word >> 6) & 0x3e0) | ((word >> 9) & 0x7c00);
      const head = (candidatesByLeaf[leaf] ??= this.computeCandidates(word, LEAF_SIDE_BITS));
      indexes[cell] =
        head.next === null
          ? head.index
          : findNearest(head, (word << 1) & 0x1fe, (word >> 7) & 0x1fe, (word >> 15) & 0x1fe).index;
    }
  }

  private computeCandidates(word: number, sideBits: number): Candidate {
    return pruneCandidates(this.getCandidates(word, sideBits + 1), word, sideBits);
  }

  private getCandidates(word: number, sideBits: number): Candidate {
    if (sideBits === ROOT_SIDE_BITS) {
      return this.rootCandidates;
    }
    const corner = word & (((0xff << sideBits) & 0xff) * 0x010101);
    const cube = corner | (sideBits << 24);
    const candidates = this.candidatesByCube.get(cube) ?? this.computeCandidates(word, sideBits);
    this.candidatesByCube.set(cube, candidates);
    return candidates;
  }
}
