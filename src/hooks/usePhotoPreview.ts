import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { mapPhoto } from '../world/photo/mapPhoto';
import type { PhotoSettings } from '../world/photo/photoSettings';
import type { RgbaImage } from '../world/rgbaImage';
import { runTask, TaskCancelledError } from '../world/task';
import type { TileGrid } from '../world/tileGrid';

/** Long enough that a moving slider starts no work. */
const PREVIEW_DELAY_MILLISECONDS = 120;

export interface PhotoPreview {
  readonly settings: PhotoSettings;
  readonly grid: TileGrid;
}

/** Returns the last finished map of `picture` and its settings. A change cancels a running one. */
export function usePhotoPreview(
  picture: RgbaImage | undefined,
  settings: PhotoSettings,
  world: TileGrid | undefined,
): PhotoPreview | undefined {
  const [preview, setPreview] = useState<PhotoPreview & { picture: RgbaImage }>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!picture) {
      return;
    }
    const abortController = new AbortController();
    const timer = setTimeout(() => {
      runTask(mapPhoto(picture, settings, world), { signal: abortController.signal }).then(
        (grid) => setPreview({ picture, settings, grid }),
        (error: unknown) => error instanceof TaskCancelledError || showBoundary(error),
      );
    }, PREVIEW_DELAY_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [picture, settings, world, showBoundary]);

  return preview?.picture === picture ? preview : undefined;
}
