import JSZip from 'jszip';
import { inflateSync } from 'node:zlib';
import { PNG } from 'pngjs';
import { exportWorldUpload, UploadRefusedError } from '../../src/api/worldUpload';
import type { RuleMod } from '../../src/world/mods/ruleMod';
import type { WorldProject } from '../../src/world/project/worldProject';
import { listSaveCandidates } from '../../src/world/saveFormat/importWorld';
import { createTileGrid } from '../../src/world/tileGrid';
import { createFakeServices, FIXED_TIME } from '../fakes/fakeServices';
import { createPlayedDocument, createPlayedSaveFile, FRAGILE_JSON } from '../fakes/playedSaves';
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

/** Returns the text of every entry of the uploaded zip, with the save inflated. */
async function readUploadedText(overrides: Partial<WorldProject>) {
  const { file } = await exportUpload(overrides);
  const entries = (await JSZip.loadAsync(await file.arrayBuffer())).file(/./);
  const texts = entries.map(async (entry) => {
    const bytes = await entry.async('nodebuffer');
    return (entry.name.endsWith('.wbox') ? inflateSync(bytes) : bytes).toString();
  });
  return (await Promise.all(texts)).join();
}

it('uploads neither the name nor the seed of a project', async () => {
  const text = await readUploadedText({ name: 'Private name', seed: 'Private seed' });
  expect(text).toContain('Shared world');
  expect(text).not.toContain('Private');
});

it('uploads a played save without its name, description and player name', async () => {
  const mapStats = {
    ...createPlayedDocument().mapStats,
    name: 'Private name',
    description: 'Private notes',
    player_name: 'Private person',
  };
  const [candidate] = await listSaveCandidates(createPlayedSaveFile({ mapStats }));
  const text = await readUploadedText((await candidate.readWorld()).draft);
  expect(text).toContain(FRAGILE_JSON);
  expect(text).not.toContain('Private');
});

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
