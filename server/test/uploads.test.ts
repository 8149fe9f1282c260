import { request } from 'node:http';
import { Readable } from 'node:stream';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { ErrorCode } from '../src/http/schemas.js';
import { readSaveSummary } from '../src/uploads/saveSummary.js';
import { setUpPostgresApi } from './support/api.js';
import { expectError, type ApiClient, type FormFields } from './support/apiClient.js';
import {
  compressSave,
  createImage,
  createSave,
  createWorldZip,
  createZip,
  THUMBNAIL_PNG,
} from './support/worldZip.js';

const MEGABYTE = 1024 * 1024;
const SAVE = createSave();
const { startApi } = setUpPostgresApi();

async function expectRefusal(fields: FormFields, code: ErrorCode, messagePart: string) {
  const api = await startApi();
  const creator = await api.register();

  expectError(await creator.sendWorld(fields), code, {
    message: expect.stringContaining(messagePart),
  });
  expect(await creator.listTitles('/me/worlds')).toEqual([]);
  expect(await api.listFiles()).toEqual([]);
}

/** Starts an upload of `byteLength` bytes and sends only the beginning of its file. */
function startUpload({ baseUrl, token = '' }: ApiClient, byteLength: number) {
  const upload = request(`${baseUrl}/worlds`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
      'Content-Length': byteLength,
    },
  }).on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nPK');
  return upload;
}

describe('an uploaded zip is refused', () => {
  it.each<[string, Record<string, Buffer | string>, string]>([
    ['no slot', { 'README.txt': '' }, 'exactly one save slot'],
    [
      'two slots',
      { 'save1/map.wbox': compressSave(), 'save2/map.wbox': compressSave() },
      'exactly one save slot',
    ],
    ['slot 31', { 'save31/map.wbox': compressSave() }, 'not part of a world'],
    [
      'a foreign file',
      { 'save1/map.wbox': compressSave(), 'save1/run.exe': '' },
      'not part of a world',
    ],
    ['a path outside itself', { '../save1/map.wbox': compressSave() }, 'File not recognised'],
    ['an uncompressed save', { 'save1/map.wbox': JSON.stringify(SAVE) }, 'File not recognised'],
    [
      'a truncated save',
      { 'save1/map.wbox': compressSave().subarray(0, -8) },
      'File not recognised',
    ],
    [
      'truncated JSON',
      { 'save1/map.wbox': deflateSync(JSON.stringify(SAVE).slice(0, -1)) },
      'File not recognised',
    ],
    [
      'endless nesting',
      { 'save1/map.wbox': deflateSync('['.repeat(MEGABYTE)) },
      'File not recognised',
    ],
    [
      'a repeated key',
      { 'save1/map.wbox': deflateSync(`{"kingdoms":[{}],${JSON.stringify(SAVE).slice(1)}`) },
      'File not recognised',
    ],
    [
      'a broken manifest',
      { 'save1/map.wbox': compressSave(), 'terraquill.json': '{' },
      'File not recognised',
    ],
  ])('when it has %s', async (_, files, messagePart) => {
    await expectRefusal({ file: await createZip(files) }, 'invalid_file', messagePart);
  });

  it.each([
    ['a missing row', { tileArray: SAVE.tileArray.slice(1) }],
    [
      'a row that is too long',
      { tileAmounts: SAVE.tileAmounts.map((row) => [2, ...row.slice(1)]) },
    ],
    ['a negative run', { tileAmounts: SAVE.tileAmounts.map((row) => [-1, 3, ...row.slice(2)]) }],
    ['an unknown tile index', { tileMap: [] }],
    ['no size', { width: undefined }],
  ])('when its terrain has %s', async (_, changes) => {
    await expectRefusal(
      { file: await createWorldZip({ ...SAVE, ...changes }) },
      'invalid_file',
      'File not recognised',
    );
  });

  it.each([Buffer.from('not a zip'), Buffer.alloc(0)])('when it is no zip', async (file) => {
    await expectRefusal({ file }, 'invalid_file', 'File not recognised');
  });

  it('above 10 MB', async () => {
    await expectRefusal({ file: Buffer.alloc(10 * MEGABYTE + 1) }, 'too_large', '10 MB');
  });

  it('when its save inflates beyond 50 MB', async () => {
    const save = deflateSync(Buffer.alloc(51 * MEGABYTE, ' '), { level: 1 });

    await expectRefusal(
      { file: await createZip({ 'save1/map.wbox': save }) },
      'too_large',
      '50 MB',
    );
  });

  it('when another entry inflates beyond 50 MB', async () => {
    const files = { 'save1/map.wbox': compressSave(), 'README.txt': Buffer.alloc(51 * MEGABYTE) };

    await expectRefusal({ file: await createZip(files, 'DEFLATE') }, 'too_large', '50 MB');
  });

  it('when its map has more than 2,048 tiles a side', async () => {
    await expectRefusal(
      { file: await createWorldZip({ ...SAVE, width: 33 }) },
      'too_large',
      '2,048',
    );
  });
});

describe('an upload in progress', () => {
  it('is refused by its declared length before the body arrives', async () => {
    const upload = startUpload(await (await startApi()).register(), 500 * MEGABYTE);

    const status = await new Promise((resolve) =>
      upload.on('response', ({ statusCode }) => {
        resolve(statusCode);
      }),
    );
    upload.destroy();

    expect(status).toBe(413);
  });

  it('leaves no file when the client disconnects', async () => {
    const api = await startApi();
    const upload = startUpload(await api.register(), MEGABYTE);
    await expect.poll(() => api.listFiles(), { timeout: 10_000 }).toHaveLength(1);

    upload.destroy();

    await expect.poll(() => api.listFiles(), { timeout: 10_000 }).toEqual([]);
  });
});

describe('a thumbnail', () => {
  it('is stored as a PNG of limited size without its metadata', async () => {
    const api = await startApi();
    const thumbnail = await createImage(2048, 1024)
      .withExif({ IFD0: { Artist: 'Real Name' } })
      .jpeg()
      .toBuffer();
    const { id } = await (await api.register()).publishWorld({ thumbnail });

    const metadata = await sharp(
      await api.guest.call<Buffer>(`GET /worlds/${id}/thumbnail`),
    ).metadata();

    expect(metadata).toMatchObject({ format: 'png', width: 1024, height: 512 });
    expect(metadata.exif).toBeUndefined();
  });

  it.each([
    ['empty', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['truncated', THUMBNAIL_PNG.subarray(0, -40)],
  ])('is refused when it is %s', async (_, thumbnail) => {
    await expectRefusal({ thumbnail }, 'invalid_file', 'not a PNG');
  });

  it('is refused above 1 MB', async () => {
    await expectRefusal({ thumbnail: Buffer.alloc(MEGABYTE + 1) }, 'too_large', '1 MB');
  });

  it('is refused above 2,048 pixels a side', async () => {
    await expectRefusal(
      { thumbnail: await createImage(2049, 1).png().toBuffer() },
      'too_large',
      '2,048',
    );
  });
});

describe('the mod names of a world', () => {
  it("are the manifest's that pass the word filter, and the presets in force in the save", async () => {
    const creator = await (await startApi()).register();
    const file = await createWorldZip(
      createSave({ laws: { world_law_forever_tumor_creep: true } }),
      {
        modIds: ['total-chaos', 'a', 'b'],
        customMods: [
          { id: 'a', name: 'Frost' },
          { id: 'b', name: 'Shit Storm' },
        ],
      },
    );

    expect((await creator.publishWorld({ file })).modNames).toEqual([
      'Total Chaos',
      'Frost',
      'Tumor Outbreak',
    ]);
  });
});

describe('readSaveSummary', () => {
  it('reads past a very long string', async () => {
    const json = JSON.stringify({ description: '\n'.repeat(200_000), ...SAVE });

    expect(await readSaveSummary(Readable.from(Buffer.from(json)))).toMatchObject({ width: 64 });
  });

  it.each([1, 7, 100_000])(
    'gives the same summary from chunks of %i bytes',
    async (chunkLength) => {
      const content = { tileCounts: { sand: 100, 'mod:île': 3 }, laws: { on: true, off: false } };
      const bytes = Buffer.from(
        JSON.stringify(createSave({ ...content, kingdomCount: 2 }), null, '\t'),
      );
      const chunks = Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
        bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
      );

      expect(await readSaveSummary(Readable.from(chunks))).toEqual({
        width: 64,
        height: 64,
        tileCounts: new Map(Object.entries({ ...content.tileCounts, deep_ocean: 3993 })),
        kingdomCount: 2,
        laws: new Map(Object.entries(content.laws)),
      });
    },
  );
});
