import { useMemo } from 'react';
import { mapPhoto } from '../world/photo/mapPhoto';
import type { PhotoSettings } from '../world/photo/photoSettings';
import type { RgbaImage } from '../world/rgbaImage';
import type { Task } from '../world/task';
import type { TileGrid } from '../world/tileGrid';
import { useTaskPreview } from './useTaskPreview';

/** Long enough that a moving slider starts no work. */
const PREVIEW_DELAY_MILLISECONDS = 120;

export interface PhotoPreview {
  readonly picture: RgbaImage;
  readonly settings: PhotoSettings;
  readonly grid: TileGrid;
}

function* createPreview(
  picture: RgbaImage,
  settings: PhotoSettings,
  world: TileGrid | undefined,
): Task<PhotoPreview> {
  return { picture, settings, grid: yield* mapPhoto(picture, settings, world) };
}

/** Returns the last finished map of `picture` and its settings. A change cancels a running one. */
export function usePhotoPreview(
  picture: RgbaImage | undefined,
  settings: PhotoSettings,
  world: TileGrid | undefined,
): PhotoPreview | undefined {
  const createTask = useMemo(
    () => picture && (() => createPreview(picture, settings, world)),
    [picture, settings, world],
  );
  const { result } = useTaskPreview(createTask, PREVIEW_DELAY_MILLISECONDS);
  return result?.picture === picture ? result : undefined;
}
