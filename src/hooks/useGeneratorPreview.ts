import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runTask, TaskCancelledError, type Task } from '../world/task';
import type { TileGrid } from '../world/tileGrid';

const PREVIEW_DELAY_MILLISECONDS = 300;
/** Progress is rounded to this many steps, since each change renders the screen. */
const PROGRESS_STEP_COUNT = 8;

type GridTaskFactory = () => Task<TileGrid>;

export interface GeneratorPreview {
  /** The last finished world. It stays on screen while the next one is generated. */
  readonly grid?: TileGrid;
  /** `grid`, when it is the result of the current task. */
  readonly currentGrid?: TileGrid;
  /** From 0 to 1, while a newer world is pending. */
  readonly progress?: number;
}

/** Runs the task shortly after the last change of `createTask`, and cancels a running one. */
export function useGeneratorPreview(createTask: GridTaskFactory | undefined): GeneratorPreview {
  const [result, setResult] = useState<{ createTask: GridTaskFactory; grid: TileGrid }>();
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
        (grid) => setResult({ createTask, grid }),
        (error: unknown) => {
          if (!(error instanceof TaskCancelledError)) {
            showBoundary(error);
          }
        },
      );
    }, PREVIEW_DELAY_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
      setProgress(0);
    };
  }, [createTask, showBoundary]);

  const currentGrid = result?.createTask === createTask ? result?.grid : undefined;
  const isPending = createTask !== undefined && !currentGrid;
  return { grid: result?.grid, currentGrid, progress: isPending ? progress : undefined };
}
