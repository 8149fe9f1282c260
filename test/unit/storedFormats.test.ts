import { readFileSync } from 'node:fs';
import { readCustomMods } from '../../src/services/customModStorage';
import { decodeProject } from '../../src/world/project/projectEncoding';
import { createTileGrid } from '../../src/world/tileGrid';
import { getTile } from '../../src/world/tiles/tileCatalog';
import { createFakeServices } from '../fakes/fakeServices';
import { parseGrid } from '../fakes/testWorlds';
import { importFile } from './saveFormat/worldZipFixtures';

// The fixtures were written by released versions. They must never be written again.

const FROST_MOD = {
  id: 'frost',
  name: 'Frost',
  preset: false,
  laws: { world_law_forever_cold: true, age_sun: false },
  createdAt: '2027-01-10T12:00:00.000Z',
};

const DETAILS = {
  name: 'Zwei Könige',
  modIds: ['tiny-towns', 'frost'],
  ageCycle: Array<string>(8).fill('age_ice'),
  kingdoms: [
    { id: 'a', name: 'Ash', race: 'orc', bannerId: 65, capitalX: 12, capitalY: 20 },
    { id: 'b', name: 'Birch', race: 'elf', bannerId: 130, capitalX: 52, capitalY: 44 },
  ],
  relations: [{ a: 'a', b: 'b', state: 'war' }],
};

const PLAYED_WORLD = {
  hasRecords: true,
  kingdoms: [
    {
      name: 'Old Realm',
      speciesId: 'human',
      colorId: 3,
      bannerBackgroundId: 1,
      bannerIconId: 2,
      population: 40,
      capital: { x: 1, y: 0 },
    },
  ],
  occupiedZones: [0],
  laws: { world_law_hunger: false },
};

it('opens a project file of version 2', () => {
  expect(decodeProject(new Uint8Array(readFileSync('test/fixtures/project-v2.bin')))).toEqual({
    ...DETAILS,
    ...parseGrid(['.sg', 'Gm.']),
    id: 'fixture',
    source: 'import',
    playedWorld: PLAYED_WORLD,
    publishedId: 'world-7',
    challengeDate: '2027-01-10',
    createdAt: '2027-01-10T12:00:00.000Z',
    updatedAt: '2027-01-10T12:00:00.000Z',
  });
});

it('imports a world zip of manifest version 2', async () => {
  expect(await importFile(readFileSync('test/fixtures/world-manifest-v2.zip'))).toMatchObject({
    draft: { ...DETAILS, ...createTileGrid(70, 64, getTile('soil_low:grass_low')) },
    customMods: [FROST_MOD],
  });
});

it('reads custom mods of version 1', async () => {
  const storedValues = new Map([
    ['custom-mods', readFileSync('test/fixtures/custom-mods-v1.json', 'utf8')],
  ]);
  const { services } = createFakeServices(undefined, storedValues);
  expect(await readCustomMods(services.keyValueStorage)).toEqual([FROST_MOD]);
});
