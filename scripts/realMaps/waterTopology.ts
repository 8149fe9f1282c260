import type { GridSize } from '../../src/world/tileGrid';
import { COVER } from './coastline';

/** The eight neighbours of a cell in clockwise order. */
const RING_OFFSETS = [
  [0, -1],
  [1, -1],
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
  [-1, 0],
  [-1, -1],
];

/**
 * Tracks the 8-connected water bodies of a map in a disjoint-set forest, to tell which land cells
 * can become river without dividing a landmass. The outside of the map counts as water.
 */
export class WaterTopology {
  private readonly parents: Int32Array;
  private readonly outsideIndex: number;

  constructor(
    private readonly size: GridSize,
    private readonly cover: Uint8Array,
  ) {
    this.outsideIndex = cover.length;
    this.parents = Int32Array.from({ length: cover.length + 1 }, (_, index) => index);
    cover.forEach((value, index) => {
      if (value !== COVER.land) {
        this.joinNeighbors(index);
      }
    });
  }

  /** Turns a land cell into river unless that would close a loop of water. Returns whether it did. */
  addRiverCell(index: number): boolean {
    const ring = this.listRing(index);
    const isLand = (position: number): boolean => !this.isWater(ring[(position + 8) % 8]);
    // An arc of water starts after land, unless that land is a corner between two water cells.
    const isArcStart = (position: number): boolean =>
      !isLand(position) && isLand(position - 1) && (position % 2 === 1 || isLand(position - 2));
    const arcRoots = ring
      .filter((_, position) => isArcStart(position))
      .map((cell) => this.findRoot(cell));
    if (new Set(arcRoots).size < arcRoots.length) {
      return false;
    }
    this.cover[index] = COVER.river;
    this.joinNeighbors(index);
    return true;
  }

  private isWater(index: number): boolean {
    return index === this.outsideIndex || this.cover[index] !== COVER.land;
  }

  private listRing(index: number): number[] {
    const { width, height } = this.size;
    return RING_OFFSETS.map(([offsetX, offsetY]) => {
      const x = (index % width) + offsetX;
      const y = Math.floor(index / width) + offsetY;
      return x >= 0 && x < width && y >= 0 && y < height ? y * width + x : this.outsideIndex;
    });
  }

  private findRoot(index: number): number {
    let root = index;
    while (this.parents[root] !== root) {
      this.parents[root] = this.parents[this.parents[root]];
      root = this.parents[root];
    }
    return root;
  }

  private joinNeighbors(index: number): void {
    for (const neighbor of this.listRing(index).filter((cell) => this.isWater(cell))) {
      this.parents[this.findRoot(index)] = this.findRoot(neighbor);
    }
  }
}
