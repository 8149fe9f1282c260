export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the index of the first smallest value. */
export function findMinimumIndex(values: readonly number[]): number {
  return values.indexOf(Math.min(...values));
}
