import { mapPhoto } from '../../../src/world/photo/mapPhoto';
import { DEFAULT_PHOTO_SETTINGS } from '../../../src/world/photo/photoSettings';
import { runTaskSync } from '../../../src/world/task';
import { createPicture, type Rgba } from '../../fakes/testPictures';

const BLACK: Rgba = [0, 0, 0];

describe.each<[string, Rgba]>([
  ['white', [255, 255, 255]],
  ['transparent', [0, 0, 0, 0]],
])('a line of 2 pixels on a %s background', (_, background) => {
  it.each([40, 41, 42, 43, 44])(
    'is unbroken at row %i of a picture that is reduced four times',
    (lineY) => {
      const picture = createPicture(1100, 100, (_x, y) =>
        y === lineY || y === lineY + 1 ? BLACK : background,
      );
      const { width, tiles } = runTaskSync(
        mapPhoto(picture, { ...DEFAULT_PHOTO_SETTINGS, size: 'small' }),
      );
      expect(tiles.filter((tile) => tile !== tiles[0]).length).toBeGreaterThanOrEqual(width);
    },
  );
});
