import { PNG } from 'pngjs';
import { exportWorldUpload, UploadRefusedError } from '../../src/api/worldUpload';
import type { RuleMod } from '../../src/world/mods/ruleMod';
import type { WorldProject } from '../../src/world/project/worldProject';
import { createTileGrid } from '../../src/world/tileGrid';
import { createFakeServices, FIXED_TIME } from '../fakes/fakeServices';
import { createKingdom } from '../fakes/testKingdoms';
import { createTestProject } from '../fakes/testWorlds';

const { services } = createFakeServices();
const FROST = {
  id: 'frost',
  name: 'Frost',
  preset: false,
  laws: {},
  createdAt: FIXED_TIME.toISOString(),
};

function exportUpload(overrides: Partial<WorldProject> = {}, customMods: RuleMod[] = [FROST]) {
  const project = createTestProject({ modIds: ['frost'], ...overrides });
  return exportWorldUpload(services, project, { customMods });
}

it('changes the revision key with the project or its mods, and not otherwise', async () => {
  const uploads = [
    await exportUpload(),
    await exportUpload(),
    await exportUpload({ updatedAt: '2030-01-01T00:00:00.000Z' }),
    await exportUpload({}, [{ ...FROST, name: 'Thaw' }]),
  ];
  const [firstKey, ...otherKeys] = uploads.map(({ revisionKey }) => revisionKey);
  expect(otherKeys.map((key) => key === firstKey)).toEqual([true, false, false]);
});

it('scales the thumbnail of a wide map to 1,024 pixels', async () => {
  const { thumbnail } = await exportUpload(createTileGrid(2048, 64));
  const image = PNG.sync.read(Buffer.from(await thumbnail.arrayBuffer()));
  expect([image.width, image.height]).toEqual([1024, 32]);
});

it('refuses a world with a kingdom problem', async () => {
  const upload = exportUpload({ kingdoms: [createKingdom('Atlantis', 4, 4)] });
  await expect(upload).rejects.toThrow(UploadRefusedError);
});

it('refuses a zip over 10 MB and names the limit', async () => {
  const largePreviewServices = { ...services, encodePng: () => new Uint8Array(5_000_000) };
  const upload = exportWorldUpload(largePreviewServices, createTestProject(), { customMods: [] });
  await expect(upload).rejects.toThrow('over 10 MB');
});
