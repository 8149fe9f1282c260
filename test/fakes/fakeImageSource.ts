import type { ImageOrigin, ImageSource } from '../../src/services/imageSource';
import type { RgbaImage } from '../../src/world/rgbaImage';

interface FakeImageSource extends ImageSource {
  /** What the gallery and the camera give. Without a value, the user cancels. */
  readonly results: Partial<Record<ImageOrigin, RgbaImage | Error>>;
  pendingImage?: RgbaImage;
}

export function createFakeImageSource() {
  const source: FakeImageSource = {
    results: {},
    pickImage(origin) {
      const result = source.results[origin];
      return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
    },
    takePendingImage() {
      const { pendingImage } = source;
      source.pendingImage = undefined;
      return Promise.resolve(pendingImage);
    },
  };
  return source;
}
