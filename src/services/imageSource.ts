import type { RgbaImage } from '../world/rgbaImage';

export type ImageOrigin = 'gallery' | 'camera';

export class UnreadableImageError extends Error {
  constructor(uri: string, options?: ErrorOptions) {
    super(`The file "${uri}" could not be decoded as an image`, options);
  }
}

/**
 * Gives upright pictures with unpremultiplied alpha, whose longer side is at most
 * `MAXIMUM_PICTURE_SIDE`. A smaller picture keeps its pixels. Both functions reject with
 * `UnreadableImageError` for a file that is no image.
 */
export interface ImageSource {
  /**
   * Opens the system picker or camera, and resolves to `undefined` when the user cancels. Rejects
   * with `PermissionDeniedError` when the camera is not allowed.
   */
  pickImage(origin: ImageOrigin): Promise<RgbaImage | undefined>;
  /** Returns, once, a picture that was chosen while Android had destroyed the app's activity. */
  takePendingImage(): Promise<RgbaImage | undefined>;
}
