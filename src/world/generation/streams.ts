import type { Drainage } from './drainage';
import { FIELD_CELL_COUNT, FIELD_SIDE, type Field, type LandMask } from './field';

/** A stream is followed upstream until its flow falls below this. */
const SOURCE_FLOW = 12;
/** Streams below this flow give way to their neighbours. */
const HEADWATER_FLOW = 50;
/** Streams this many cells apart can touch once they are drawn as tiles. */
const CONTACT_DISTANCE = 2;

/** Gives each of `cells`, which are in upstream order, the index of the cell at its river's mouth. */
function labelBasins(receivers: Int32Array, cells: Int32Array): Int32Array {
  const basins = new Int32Array(FIELD_CELL_COUNT);
  for (const cell of cells) {
    basins[cell] = basins[receivers[cell]] || receivers[cell];
  }
  return basins;
}

function isNearLargerBasin(cell: number, basins: Int32Array, flow: Field): boolean {
  for (let rowOffset = -CONTACT_DISTANCE; rowOffset <= CONTACT_DISTANCE; rowOffset++) {
    const center = cell + rowOffset * FIELD_SIDE;
    for (
      let neighbor = center - CONTACT_DISTANCE;
      neighbor <= center + CONTACT_DISTANCE;
      neighbor++
    ) {
      if (basins[neighbor] && basins[neighbor] !== basins[cell] && flow[neighbor] >= flow[cell]) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Returns the cells that can carry a river, in upstream order. `flowScale` scales both limits. A
 * headwater ends before it approaches a stream of another basin, since two rivers that touch would cut
 * the land in two.
 */
export function findStreamCells(
  { receivers, upstreamOrder }: Drainage,
  landMask: LandMask,
  flow: Field,
  flowScale: number,
): Int32Array {
  const cells = upstreamOrder.filter((cell) => flow[cell] >= SOURCE_FLOW * flowScale);
  const basins = labelBasins(
    receivers,
    cells.filter((cell) => landMask[cell]),
  );
  const isDry = new Uint8Array(FIELD_CELL_COUNT);
  for (const cell of cells) {
    if (
      isDry[receivers[cell]] ||
      (landMask[cell] &&
        flow[cell] < HEADWATER_FLOW * flowScale &&
        isNearLargerBasin(cell, basins, flow))
    ) {
      isDry[cell] = 1;
    }
  }
  return cells.filter((cell) => !isDry[cell]);
}
