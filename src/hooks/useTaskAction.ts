import { useEffect, useRef, useState } from 'react';
import { runTask, TaskCancelledError, type Task } from '../world/task';
import { useAsyncAction } from './useAsyncAction';

interface TaskAction {
  isBusy: boolean;
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
  /** Does nothing while an earlier task is running. */
  startTask: <Result>(task: Task<Result>, onResult: (result: Result) => void) => void;
}

/** Runs a task that a tap starts. It is cancelled, without a result, when the component unmounts. */
export function useTaskAction(): TaskAction {
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    isBusy,
    progress,
    errorMessage,
    startTask: (task, onResult) =>
      runAction(async () => {
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        setProgress(0);
        try {
          onResult(await runTask(task, { signal, onProgress: setProgress }));
        } catch (error) {
          if (!(error instanceof TaskCancelledError)) {
            throw error;
          }
        }
      }),
  };
}
