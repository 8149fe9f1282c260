import { useCallback, useEffect, useRef, useState } from 'react';
import { runTask, TaskCancelledError, type Task } from '../world/task';
import { useAsyncAction } from './useAsyncAction';

interface TaskAction {
  isBusy: boolean;
  /** From 0 to 1. It is 1 while `onResult` runs, which cannot be cancelled. */
  progress: number;
  errorMessage?: string;
  /** Does nothing while an earlier task is running. */
  startTask: <Result>(
    task: Task<Result>,
    onResult: (result: Result) => void | Promise<void>,
  ) => void;
  cancelTask: () => void;
}

/** Runs a task that a tap starts. It is cancelled, without a result, when the component unmounts. */
export function useTaskAction(): TaskAction {
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => abortControllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return {
    isBusy,
    progress,
    errorMessage,
    cancelTask,
    startTask: (task, onResult) =>
      runAction(async () => {
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        setProgress(0);
        try {
          const result = await runTask(task, { signal, onProgress: setProgress });
          setProgress(1);
          await onResult(result);
        } catch (error) {
          if (!(error instanceof TaskCancelledError)) {
            throw error;
          }
        }
      }),
  };
}
