import type { ImageSource } from '../../src/services/imageSource';

export const browserImageSource: ImageSource = {};
