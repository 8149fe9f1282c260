import { File, Paths } from 'expo-file-system';
import { deviceFileStorage } from '../../src/services/device/deviceFileStorage';
import { ProjectRepository } from '../../src/services/projects/projectRepository';
import { StorageFullError } from '../../src/services/serviceErrors';
import { createMemoryFileStorage } from '../fakes/fakeServices';
import { createTestProject } from '../fakes/testWorlds';

const BYTES = Uint8Array.of(1, 2, 3, 4);

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['the device storage', deviceFileStorage],
  ['the stand-in', createMemoryFileStorage(new Map())],
])('%s', (_, storage) => {
  beforeEach(() => storage.writeFile('root/first/a.bin', BYTES));
  afterEach(() => storage.deleteDirectory('root'));

  it('reads what was written', async () => {
    expect(await storage.readFile('root/first/a.bin')).toEqual(BYTES);
  });

  it('truncates a file that is written again', async () => {
    await storage.writeFile('root/first/a.bin', Uint8Array.of(9));
    expect(await storage.readFile('root/first/a.bin')).toEqual(Uint8Array.of(9));
  });

  it.each([
    [2, [1, 2]],
    [4_000_000_000, [1, 2, 3, 4]],
  ])('reads at most the first %i bytes', async (byteCount, expectedBytes) => {
    expect([...(await storage.readFileStart('root/first/a.bin', byteCount))]).toEqual(
      expectedBytes,
    );
  });

  it('rejects a read of a missing file', async () => {
    await expect(storage.readFile('root/missing.bin')).rejects.toThrow();
  });

  it('lists the names of direct children', async () => {
    await storage.writeFile('root/b.bin', BYTES);
    expect((await storage.listDirectory('root')).sort()).toEqual(['b.bin', 'first']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await storage.listDirectory('missing')).toEqual([]);
  });

  it('moves a file over an existing one', async () => {
    await storage.writeFile('root/first/b.bin', Uint8Array.of(9));
    await storage.moveFile('root/first/a.bin', 'root/first/b.bin');
    expect([
      await storage.listDirectory('root/first'),
      await storage.readFile('root/first/b.bin'),
    ]).toEqual([['b.bin'], BYTES]);
  });

  it('deletes a file', async () => {
    await storage.deleteFile('root/first/a.bin');
    expect(await storage.listDirectory('root/first')).toEqual([]);
  });

  it('deletes a directory with its content', async () => {
    await storage.deleteDirectory('root/first');
    expect(await storage.listDirectory('root')).toEqual([]);
  });
});

describe('the device storage', () => {
  function simulateShortWrite() {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => undefined);
  }

  it('keeps files in the document directory, which the system does not clear', async () => {
    expect(await deviceFileStorage.getFileUri('a/b.png')).toBe(`${Paths.document.uri}a/b.png`);
  });

  it('rejects a write that stored fewer bytes without an error', async () => {
    simulateShortWrite();
    await expect(deviceFileStorage.writeFile('short.bin', BYTES)).rejects.toThrow(
      'after a write of 4',
    );
  });

  it('reports a failed write as full storage when little space is free', async () => {
    simulateShortWrite();
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4096);
    await expect(deviceFileStorage.writeFile('short.bin', BYTES)).rejects.toBeInstanceOf(
      StorageFullError,
    );
  });

  it('holds a project through repeated saves', async () => {
    const repository = new ProjectRepository(deviceFileStorage);
    for (const name of ['One', 'Two', 'Three']) {
      await repository.saveProject(createTestProject({ name }));
    }
    expect(await repository.listProjects()).toMatchObject([{ summary: { name: 'Three' } }]);
  });
});
