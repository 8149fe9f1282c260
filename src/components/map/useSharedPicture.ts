import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

/**
 * Runs on the UI thread. The replaced picture is disposed one call later, because Skia also reads
 * the shared value on the JS thread while a canvas renders.
 */
function replacePicture(
  visiblePicture: SharedValue<SkPicture>,
  replacedPicture: SharedValue<SkPicture | null>,
  nextPicture: SkPicture,
): void {
  'worklet';
  replacedPicture.get()?.dispose();
  replacedPicture.set(visiblePicture.get());
  visiblePicture.set(nextPicture);
}

/** Returns a picture for a canvas, and a function that replaces it without a React render. */
export function useSharedPicture(): [SharedValue<SkPicture>, (nextPicture: SkPicture) => void] {
  const picture = useSharedValue(() => createPicture(() => undefined));
  const replacedPicture = useSharedValue<SkPicture | null>(null);
  const showPicture = useCallback(
    (nextPicture: SkPicture) => scheduleOnUI(replacePicture, picture, replacedPicture, nextPicture),
    [picture, replacedPicture],
  );
  return [picture, showPicture];
}
