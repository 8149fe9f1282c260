import { inflateSync } from 'node:zlib';
import { DEFAULT_GEN_PARAMS } from '../../../src/world/generation/genParams';
import { createRandom, pickInteger } from '../../../src/world/random';
import { getInstallSteps, PC_SAVE_DIRECTORIES } from '../../../src/world/saveFormat/installSteps';
import { TaskCancelledError } from '../../../src/world/task';
import { getTile } from '../../../src/world/tiles/tileCatalog';
import { hashGrid } from '../generation/frozenWorlds';
import {
  createOceanProject,
  decodeManifestHeights,
  exportAndRead,
  exportProject,
  readWorldZip,
  simulateSlowSteps,
  decodeSaveGrid,
} from './worldZipFixtures';

function computeAdler32(bytes: Uint8Array) {
  let byteSum = 1;
  let sumOfSums = 0;
  for (const byte of bytes) {
    byteSum = (byteSum + byte) % 65521;
    sumOfSums = (sumOfSums + byteSum) % 65521;
  }
  return sumOfSums * 0x10000 + byteSum;
}

describe('the world zip', () => {
  it('holds the slot directory, the README and the manifest', async () => {
    const { entryNames } = await exportAndRead(createOceanProject(), 30);

    expect(entryNames).toEqual([
      'save30/',
      'save30/map.wbox',
      'save30/map.meta',
      'save30/preview.png',
      'save30/preview_small.png',
      'README.txt',
      'terraquill.json',
    ]);
  });

  it('has the same bytes for the same project and export time', async () => {
    const project = createOceanProject();

    expect(await exportProject(project)).toEqual(await exportProject(project));
  });

  it('keeps tiles and heights that span many slices of the zip', async () => {
    const project = createOceanProject(576, 576);
    const random = createRandom('noise');
    project.tiles.set(project.tiles.map(() => pickInteger(random, 0, 9)));
    project.heights.set(project.heights.map(() => pickInteger(random, 0, 255)));

    const { saveBytes, manifest } = await exportAndRead(project);

    expect(
      hashGrid({ ...decodeSaveGrid(saveBytes), heights: decodeManifestHeights(manifest) ?? [] }),
    ).toBe(hashGrid(project));
  });

  it.each([0, 31, 1.5])('is refused for slot %d', async (slot) => {
    await expect(exportProject(createOceanProject(), { slot })).rejects.toThrow('1 to 30');
  });
});

describe('README.txt', () => {
  it.each(['android', 'ios', 'pc'] as const)('numbers the install steps for %s', async (target) => {
    const { readme } = await exportAndRead(createOceanProject(), 3);

    getInstallSteps(target, 3, 'River-Realms-save3.zip').forEach((step, index) => {
      expect(readme).toContain(`${index + 1}. ${step}`);
    });
  });

  it.each(PC_SAVE_DIRECTORIES)('names the save directory on $system', async ({ path }) => {
    const { readme } = await exportAndRead(createOceanProject());

    expect(readme).toContain(path);
  });
});

describe('terraquill.json', () => {
  it('keeps the name, the size before padding and the generator input', async () => {
    const generatorInput = { seed: 'river42', genParams: DEFAULT_GEN_PARAMS };

    const { manifest } = await exportAndRead({ ...createOceanProject(200, 65), ...generatorInput });

    expect(manifest).toMatchObject({
      formatVersion: 2,
      name: 'River Realms',
      width: 200,
      height: 65,
      ...generatorInput,
    });
  });

  it('has no generator input for a world that was not generated', async () => {
    const { manifest } = await exportAndRead(createOceanProject());

    expect(Object.keys(manifest)).toEqual([
      'formatVersion',
      'saveAdler32',
      'name',
      'width',
      'height',
      'heights',
      'kingdoms',
      'relations',
      'modIds',
      'customMods',
    ]);
  });

  it('codes heights as in the example of docs/save-format.md', async () => {
    const heights = Uint8Array.of(3, 4, 3, 3);

    const { manifest } = await exportAndRead({ ...createOceanProject(2, 2), heights });

    expect(manifest.heights).toBe('MrA=');
  });

  it('holds the Adler-32 of the JSON in map.wbox', async () => {
    const { manifest, saveBytes } = await exportAndRead(createOceanProject());

    expect(manifest.saveAdler32).toBe(computeAdler32(inflateSync(saveBytes)));
  });
});

describe('a slow export', () => {
  beforeEach(simulateSlowSteps);

  afterEach(() => {
    jest.restoreAllMocks();
  });

  async function collectProgress() {
    const progressValues: number[] = [];
    await exportProject(createOceanProject(192, 192), {
      onProgress: (progress) => progressValues.push(progress),
    });
    return progressValues;
  }

  it('reports ascending progress between 0 and 1', async () => {
    const progressValues = [0, ...(await collectProgress()), 1];

    expect(progressValues.length).toBeGreaterThan(10);
    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
  });

  it('can be cancelled at every step', async () => {
    for (const abortProgress of await collectProgress()) {
      const controller = new AbortController();
      const onProgress = (progress: number) => {
        if (progress === abortProgress) {
          controller.abort();
        }
      };

      await expect(
        exportProject(createOceanProject(192, 192), { signal: controller.signal, onProgress }),
      ).rejects.toThrow(TaskCancelledError);
    }
  });

  it('ignores edits that are made while it runs', async () => {
    const project = createOceanProject();
    const onProgress = () => {
      project.tiles.fill(getTile('sand').index);
      project.heights.fill(100);
    };

    const { document, manifest } = await readWorldZip(await exportProject(project, { onProgress }));

    expect(document.tileMap).toEqual(['deep_ocean']);
    expect(decodeManifestHeights(manifest)).toEqual(createOceanProject().heights);
  });
});
