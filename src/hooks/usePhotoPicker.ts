import { useCallback, useEffect, useState } from 'react';
import { UnreadableImageError, type ImageOrigin } from '../services/imageSource';
import { PermissionDeniedError } from '../services/serviceErrors';
import { playHaptic } from '../utils/haptics';
import { suggestColorKey } from '../world/photo/colorKey';
import type { ColorKeyEntry } from '../world/photo/photoSettings';
import type { RgbaImage } from '../world/rgbaImage';
import { runTask } from '../world/task';
import { useServices } from './useAppContext';

export type PickProblem = 'denied' | 'unreadable' | 'transparent' | 'unavailable';

export interface PhotoPicker {
  /** Present from the tap until the picture is decoded. */
  readonly busyOrigin?: ImageOrigin;
  readonly problem?: PickProblem;
  readonly pickPicture: (origin: ImageOrigin) => void;
  readonly clearProblem: () => void;
}

function getPickProblem(error: unknown): PickProblem {
  if (error instanceof PermissionDeniedError) {
    return 'denied';
  }
  return error instanceof UnreadableImageError ? 'unreadable' : 'unavailable';
}

/**
 * Calls `onPick`, which must be stable, with each usable picture. That includes one that was chosen
 * just before Android restarted the app.
 */
export function usePhotoPicker(
  onPick: (picture: RgbaImage, colorKey: ColorKeyEntry[]) => void,
): PhotoPicker {
  const { imageSource } = useServices();
  const [busyOrigin, setBusyOrigin] = useState<ImageOrigin>();
  const [problem, setProblem] = useState<PickProblem>();

  const receivePicture = useCallback(
    (pendingPicture: Promise<RgbaImage | undefined>): Promise<void> => {
      function refusePicture(nextProblem: PickProblem): void {
        playHaptic('refusal');
        setProblem(nextProblem);
      }
      async function acceptPicture(picture: RgbaImage): Promise<void> {
        const colorKey = await runTask(suggestColorKey(picture));
        if (colorKey.length > 0) {
          onPick(picture, colorKey);
        } else {
          refusePicture('transparent');
        }
      }
      return pendingPicture
        .then((picture) => picture && acceptPicture(picture))
        .catch((error: unknown) => refusePicture(getPickProblem(error)));
    },
    [onPick],
  );

  useEffect(() => {
    void receivePicture(imageSource.takePendingImage());
  }, [imageSource, receivePicture]);

  function pickPicture(origin: ImageOrigin): void {
    if (busyOrigin === undefined) {
      setBusyOrigin(origin);
      setProblem(undefined);
      void receivePicture(imageSource.pickImage(origin)).then(() => setBusyOrigin(undefined));
    }
  }

  return { busyOrigin, problem, pickPicture, clearProblem: () => setProblem(undefined) };
}
