import { Canvas, ColorType, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { createSkiaImage } from '../../services/skiaImages';
import type { CellRectangle } from '../../world/geometry';
import type { RgbaImage } from '../../world/rgbaImage';
import type { GridSize } from '../../world/tileGrid';

const SHARP_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

interface PictureViewProps {
  picture: RgbaImage;
  /** Both in dp. Without `rectangle`, the picture fills the view. */
  size: GridSize;
  rectangle?: CellRectangle;
}

export function PictureView({ picture, size, rectangle }: PictureViewProps): ReactElement {
  // The garbage collector frees the image, since the canvas may draw it after a re-render.
  const image = useMemo(
    () => createSkiaImage(picture, ColorType.RGBA_8888, picture.pixels),
    [picture],
  );
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Image
        image={image}
        fit="fill"
        sampling={SHARP_SAMPLING}
        {...(rectangle ?? { x: 0, y: 0, ...size })}
      />
    </Canvas>
  );
}
