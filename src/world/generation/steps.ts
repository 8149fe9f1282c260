import type { Task } from '../task';

/** Work that pauses after each short step. Unlike a `Task`, it does not know its progress. */
export type Steps<Result> = Generator<undefined, Result, undefined>;

/** Reports the progress of `steps`, which pauses `stepCount` times. */
export function* reportProgress<Result>(steps: Steps<Result>, stepCount: number): Task<Result> {
  let step = steps.next();
  for (let completedCount = 1; !step.done; completedCount++) {
    yield completedCount / stepCount;
    step = steps.next();
  }
  return step.value;
}
