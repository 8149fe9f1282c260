import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runTask, TaskCancelledError, type Task } from '../world/task';

const DEFAULT_DELAY_MILLISECONDS = 300;
/** Progress is rounded to this many steps, since each change renders the screen. */
const PROGRESS_STEP_COUNT = 8;

interface TaskPreview<Result> {
  /** The last finished result. It stays on screen while the next one is computed. */
  readonly result?: Result;
  /** `result`, when it belongs to the current task. */
  readonly currentResult?: Result;
  /** From 0 to 1, while a newer result is pending. */
  readonly progress?: number;
}

/** Runs the task shortly after the last change of `createTask`, and cancels a running one. */
export function useTaskPreview<Result>(
  createTask: (() => Task<Result>) | undefined,
  delayMilliseconds = DEFAULT_DELAY_MILLISECONDS,
): TaskPreview<Result> {
  const [finishedRun, setFinishedRun] = useState<{
    createTask: typeof createTask;
    result: Result;
  }>();
  const [progress, setProgress] = useState(0);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!createTask) {
      return;
    }
    const abortController = new AbortController();
    const onProgress = (fraction: number): void =>
      setProgress(Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    const timer = setTimeout(() => {
      runTask(createTask(), { signal: abortController.signal, onProgress }).then(
        (result) => setFinishedRun({ createTask, result }),
        (error: unknown) => {
          if (!(error instanceof TaskCancelledError)) {
            showBoundary(error);
          }
        },
      );
    }, delayMilliseconds);
    return () => {
      clearTimeout(timer);
      abortController.abort();
      setProgress(0);
    };
  }, [createTask, delayMilliseconds, showBoundary]);

  const result = finishedRun?.result;
  const currentResult = finishedRun?.createTask === createTask ? result : undefined;
  const isPending = createTask !== undefined && currentResult === undefined;
  return { result, currentResult, progress: isPending ? progress : undefined };
}
