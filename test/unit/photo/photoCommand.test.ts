import { existsSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { decodeImageOnNode } from '../../../scripts/decodeImageOnNode';
import { loadIntoSharp } from '../../fakes/testImageFiles';
import { createPicture, parsePicture } from '../../fakes/testPictures';
import { formatGrid } from '../../fakes/testWorlds';
import { decodeSaveGrid } from '../saveFormat/worldZipFixtures';
import { setUpWorldCommand } from '../worldCommandHarness';
import { mapPicture, mapUnscaled } from './photoMaps';

const PICTURE = parsePicture(['sgm', '_ms']);

describe('decoding', () => {
  it.each([
    [1, ['sgm', '.ms']],
    [2, ['mgs', 'sm.']],
    [3, ['sm.', 'mgs']],
    [4, ['.ms', 'sgm']],
    [5, ['s.', 'gm', 'ms']],
    [6, ['.s', 'mg', 'sm']],
    [7, ['sm', 'mg', '.s']],
    [8, ['ms', 'gm', 's.']],
  ])('applies EXIF orientation %i', async (orientation, expectedRows) => {
    const file = await loadIntoSharp(PICTURE).withMetadata({ orientation }).png().toBuffer();
    expect(formatGrid(mapUnscaled(await decodeImageOnNode(file)))).toEqual(expectedRows);
  });

  it.each(['b-w', 'grey16', 'rgb16'])('reads a PNG in colour space %s', async (colorSpace) => {
    const ramp = createPicture(4, 1, (x) => [85 * x, 85 * x, 85 * x]);
    const file = await loadIntoSharp(ramp).toColourspace(colorSpace).png().toBuffer();
    expect([...(await decodeImageOnNode(file)).pixels]).toEqual([...ramp.pixels]);
  });

  it('downscales a 50-megapixel photo', async () => {
    const create = { width: 8160, height: 6120, channels: 3, background: 'tan' } as const;
    const file = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
    const { width, height } = await decodeImageOnNode(file);
    expect([width, height]).toEqual([1152, 864]);
  });
});

describe('world photo', () => {
  const { resolvePath, runWorldCommand, readOutputZip } = setUpWorldCommand();

  function runPhotoCommand(file: Uint8Array) {
    writeFileSync(resolvePath('picture.png'), file);
    const args = 'photo picture.png --mode height-map --size small --output world.zip'.split(' ');
    return runWorldCommand(args);
  }

  it('writes the map that the app makes of the picture', async () => {
    const picture = parsePicture(['sg', '_m']);
    expect(runPhotoCommand(await loadIntoSharp(picture).png().toBuffer()).status).toBe(0);

    const { saveBytes } = await readOutputZip(1);
    const { tiles } = decodeSaveGrid(saveBytes);
    expect(Buffer.compare(tiles, mapPicture(picture, { mode: 'height-map' }).tiles)).toBe(0);
  });

  it('prints one line and writes nothing for a file that is no image', () => {
    const { status, stderr } = runPhotoCommand(Buffer.from('text'));
    expect(stderr).toMatch(/^error: cannot read "picture.png" as an image: .*\n$/);
    expect([status, existsSync(resolvePath('world.zip'))]).toEqual([1, false]);
  });
});
