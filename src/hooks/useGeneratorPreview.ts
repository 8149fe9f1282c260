import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { generateWorld } from '../world/generation/generateWorld';
import type { GenParams } from '../world/generation/genParams';
import { runTask, TaskCancelledError } from '../world/task';
import type { TileGrid } from '../world/tileGrid';

const PREVIEW_DELAY_MILLISECONDS = 300;

export interface GeneratorPreview {
  /** The last finished world. It stays on screen while the next one is generated. */
  readonly grid?: TileGrid;
  /** Whether `grid` is the world of the current seed and parameters. */
  readonly isCurrent: boolean;
}

/** Generates the world shortly after the last change. A newer change cancels a running one. */
export function useGeneratorPreview(seed: string | undefined, params: GenParams): GeneratorPreview {
  const [result, setResult] = useState<{ seed: string; params: GenParams; grid: TileGrid }>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (seed === undefined) {
      return;
    }
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      runTask(generateWorld(seed, params), { signal: abortController.signal }).then(
        (grid) => setResult({ seed, params, grid }),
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
    };
  }, [seed, params, showBoundary]);

  return { grid: result?.grid, isCurrent: result?.params === params && result.seed === seed };
}
