/**
 * Long work, split into short steps so that the JS thread stays responsive. A task yields its
 * progress from 0 to 1 after each step.
 */
export type Task<Result> = Generator<number, Result, undefined>;

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its abort signal');
  }
}

/** Steps run back to back for this long before the event loop gets a turn. */
const TIME_SLICE_MILLISECONDS = 12;

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let sliceStartTime = Date.now();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  throw new TaskCancelledError();
}

/** Runs `task` as a part of a larger task, mapping its progress to the range `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
