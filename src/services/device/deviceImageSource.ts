import type { ImageSource } from '../imageSource';

export const deviceImageSource: ImageSource = {};
