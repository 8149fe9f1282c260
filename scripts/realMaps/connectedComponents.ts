import type { GridSize } from '../../src/world/tileGrid';

/** Returns the indexes of the cells that share an edge with the cell at `index`. */
export function listNeighbors({ width, height }: GridSize, index: number): number[] {
  const neighbors = [];
  if (index % width > 0) neighbors.push(index - 1);
  if (index % width < width - 1) neighbors.push(index + 1);
  if (index >= width) neighbors.push(index - width);
  if (index < width * (height - 1)) neighbors.push(index + width);
  return neighbors;
}

export function isBorderCell(size: GridSize, index: number): boolean {
  return listNeighbors(size, index).length < 4;
}

/** Returns the cell indexes of each 4-connected component of equal `classes`, the smallest first. */
export function findComponents(size: GridSize, classes: Uint8Array): number[][] {
  const isVisited = new Uint8Array(classes.length);
  const components: number[][] = [];
  for (let start = 0; start !== -1; start = isVisited.indexOf(0, start)) {
    const component = [start];
    isVisited[start] = 1;
    for (const index of component) {
      for (const neighbor of listNeighbors(size, index)) {
        if (!isVisited[neighbor] && classes[neighbor] === classes[start]) {
          isVisited[neighbor] = 1;
          component.push(neighbor);
        }
      }
    }
    components.push(component);
  }
  return components.sort((first, second) => first.length - second.length);
}

function findMostFrequent(values: readonly number[]): number | undefined {
  const counts = new Map<number, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1]).at(0)?.[0];
}

/**
 * Gives each component of fewer than `getMinimumArea(class)` cells the class with which it shares
 * the longest border, among those for which `canReplace` holds.
 */
export function mergeSmallComponents(
  size: GridSize,
  classes: Uint8Array,
  getMinimumArea: (ownClass: number) => number,
  canReplace: (ownClass: number, otherClass: number) => boolean,
): void {
  const hasGrown = new Uint8Array(classes.length);
  let isChanged = false;
  for (const component of findComponents(size, classes)) {
    const ownClass = classes[component[0]];
    if (component.length >= getMinimumArea(ownClass) || component.some((cell) => hasGrown[cell])) {
      continue;
    }
    const candidates = component
      .flatMap((index) => listNeighbors(size, index))
      .filter((index) => classes[index] !== ownClass && canReplace(ownClass, classes[index]));
    const replacement = findMostFrequent(candidates.map((index) => classes[index]));
    if (replacement !== undefined) {
      candidates.forEach((index) => (hasGrown[index] ||= Number(classes[index] === replacement)));
      component.forEach((index) => (classes[index] = replacement));
      isChanged = true;
    }
  }
  if (isChanged) {
    mergeSmallComponents(size, classes, getMinimumArea, canReplace);
  }
}
