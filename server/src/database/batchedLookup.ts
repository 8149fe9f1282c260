import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that finds a row by its id. The calls of one event loop iteration share one call
 * of `selectRows`, which starts after all of them, so no call sees data from before it was made.
 */
export function createBatchedLookup<Row extends { id: string }>(
  selectRows: (ids: string[]) => Promise<Row[]>,
): (id: string) => Promise<Row | undefined> {
  let pendingIds: string[] = [];
  let pendingRows: Promise<Row[]> | undefined;

  async function selectPendingRows(): Promise<Row[]> {
    await setImmediate();
    const ids = pendingIds;
    pendingIds = [];
    pendingRows = undefined;
    return selectRows(ids);
  }

  return async (id) => {
    pendingIds.push(id);
    pendingRows ??= selectPendingRows();
    return (await pendingRows).find((row) => row.id === id);
  };
}
