/**
 * Tracks the files that no world refers to, so that a crash at any step leaves none behind. Inserting
 * a world consumes its reservation, and deleting a world records its files, in the same transaction.
 */
export interface UnreferencedFileRepository {
  /** Precedes the first write of a file of `worldId`. */
  reserveFiles(worldId: string, reservedUntil: Date): Promise<void>;
  /**
   * Waits for any insertion of these worlds that is in progress and makes a later one fail. Returns
   * the ids without a world, whose files are then safe to delete.
   */
  cancelReservations(worldIds: string[]): Promise<string[]>;
  /** Returns the ids of deleted worlds and of reservations that are cancelled or have expired. */
  listDueWorldIds(currentTime: Date, limit: number): Promise<string[]>;
  /** Follows the deletion of the files of `worldId`. */
  deleteRecord(worldId: string): Promise<void>;
}
