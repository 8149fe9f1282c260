import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMemoryFileStore } from '../../dev/server/memory/fileStore.js';
import type { S3Config } from '../src/config.js';
import type { FileStore } from '../src/files/fileStore.js';
import { openFileStore } from '../src/files/openFileStore.js';
import { MAXIMUM_ZIP_BYTE_LENGTH } from '../src/uploads/limits.js';
import { getWorldFileKey } from '../src/worlds/worldFiles.js';
import { setUpPostgresApi } from './support/api.js';
import { WORLD_ZIP } from './support/worldZip.js';

const generateKey = () => getWorldFileKey(randomUUID(), 'zip');

async function readText(store: FileStore, key: string) {
  const file = await store.openFile(key);
  return file && String(await buffer(file.content));
}

function defineContract(openStore: () => Promise<FileStore>) {
  it.each([0, 1, MAXIMUM_ZIP_BYTE_LENGTH])(
    'returns a file of %i bytes unchanged',
    async (byteLength) => {
      const [store, key, content] = [await openStore(), generateKey(), randomBytes(byteLength)];
      await store.writeFile(key, content);

      const file = await store.openFile(key);

      expect(file?.byteLength).toBe(byteLength);
      expect(file && content.equals(await buffer(file.content))).toBe(true);
    },
  );

  it('has no file under an unknown key', async () => {
    expect(await (await openStore()).openFile(generateKey())).toBeUndefined();
  });

  it('keeps simultaneous writes apart', async () => {
    const store = await openStore();
    const keys = Array.from({ length: 20 }, generateKey);

    await Promise.all(keys.map((key) => store.writeFile(key, Buffer.from(key))));

    expect(await Promise.all(keys.map((key) => readText(store, key)))).toEqual(keys);
  });

  it('deletes one file, however often that is asked', async () => {
    const [store, key] = [await openStore(), generateKey()];
    await store.writeFile(key, Buffer.from('deleted'));
    await store.writeFile(`${key}.png`, Buffer.from('kept'));

    await store.deleteFile(key);
    await store.deleteFile(key);

    expect(await readText(store, key)).toBeUndefined();
    expect(await readText(store, `${key}.png`)).toBe('kept');
  });

  it('serves a further reader while many have not finished', async () => {
    const [store, key] = [await openStore(), generateKey()];
    await store.writeFile(key, Buffer.alloc(500_000, 'a'));
    const files = await Promise.all(Array.from({ length: 60 }, () => store.openFile(key)));

    expect(await readText(store, key)).toHaveLength(500_000);
    files.forEach((file) => file?.content.destroy());
  });
}

describe('the disk', () => {
  defineContract(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'terraquill-test-'));
    onTestFinished(() => rm(directory, { recursive: true, force: true }));
    return openFileStore({ type: 'disk', directory });
  });
});

describe('memory', () => {
  defineContract(() => Promise.resolve(createMemoryFileStore()));
});

// `npm run test:s3` sets the variable.
describe.runIf(process.env.TEST_S3_CONFIG)('an object store', () => {
  const config = {
    type: 's3' as const,
    ...(JSON.parse(process.env.TEST_S3_CONFIG ?? '{}') as S3Config),
  };
  const { startApi } = setUpPostgresApi();

  defineContract(() => openFileStore(config));

  it('reports wrong credentials as an error, not as a missing file', async () => {
    const store = await openFileStore({ ...config, secretAccessKey: 'wrong' });

    await expect(store.openFile(generateKey())).rejects.toMatchObject({
      name: 'SignatureDoesNotMatch',
    });
  });

  it('lets one server deliver a world that another has received', async () => {
    const [first, second] = [
      await startApi({ fileStore: config }),
      await startApi({ fileStore: config }),
    ];

    const { id } = await (await first.register()).publishWorld();

    expect(await second.guest.call(`GET /worlds/${id}/file`)).toEqual(WORLD_ZIP);
  });
});
