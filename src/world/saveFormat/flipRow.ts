/** Converts a row index between the app's, counted from the top, and the game's, from the bottom. */
export function flipRow(rowIndex: number, rowCount: number): number {
  return rowCount - 1 - rowIndex;
}
