import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { encodeContainer, readSectionLength } from '../../../src/world/project/projectContainer';
import {
  decodeProject,
  decodeProjectSummary,
  encodeProject,
} from '../../../src/world/project/projectEncoding';
import { summarizeProject } from '../../../src/world/project/worldProject';
import { createGridArbitrary, createTestProject, formatGrid } from '../../fakes/testWorlds';

const PROJECT_BYTES = encodeProject(createTestProject());

function encodeTwoCellFile(headerOverrides: object, body = Uint8Array.of(0, 1, 200, 100)) {
  const summary = summarizeProject(createTestProject({ width: 2, height: 1 }));
  return encodeContainer(
    { formatVersion: 1, summary, tileKeys: ['mountains', 'sand'], ...headerOverrides },
    [body],
  );
}

function expectProblem(bytes: Uint8Array, problem: string) {
  expect(() => decodeProject(bytes)).toThrow(expect.objectContaining({ problem }) as Error);
}

it('decodes any project to what was encoded', () => {
  fc.assert(
    fc.property(createGridArbitrary(), fc.string({ unit: 'binary' }), (grid, name) => {
      const project = createTestProject({ ...grid, name });
      expect(decodeProject(encodeProject(project))).toEqual(project);
    }),
  );
});

it('opens a stored file of format version 1', () => {
  const { tiles, heights, ...summary } = decodeProject(
    readFileSync('test/fixtures/project-v1.bin'),
  );
  expect({
    summary,
    rows: formatGrid({ ...summary, tiles, heights }),
    heights: [...heights],
  }).toEqual({
    summary: {
      id: 'fixture',
      name: 'Île du Nord',
      width: 3,
      height: 2,
      source: 'generated',
      seed: 'river42',
      genParams: {
        generatorVersion: 0,
        layout: 'twin-lands',
        theme: 'candy',
        size: 'small',
        land: 10,
        mountains: 20,
        rivers: 30,
        climate: 40,
        rain: 50,
      },
      modIds: [],
      kingdoms: [],
      relations: [],
      createdAt: '2027-01-10T12:00:00.000Z',
      updatedAt: '2027-01-10T13:00:00.000Z',
    },
    rows: ['.sg', 'Gm.'],
    heights: [3, 90, 120, 150, 210, 20],
  });
});

it('finds tiles by key when the catalog has another order', () => {
  expect(formatGrid(decodeProject(encodeTwoCellFile({})))).toEqual(['ms']);
});

it('decodes the summary without the tile data', () => {
  const headerBytes = PROJECT_BYTES.subarray(0, readSectionLength(PROJECT_BYTES));
  expect(decodeProjectSummary(headerBytes)).toEqual(summarizeProject(createTestProject()));
});

it('reports a change of any one byte as damage', () => {
  PROJECT_BYTES.forEach((byte, byteIndex) => {
    const damagedBytes = PROJECT_BYTES.slice();
    damagedBytes[byteIndex] = byte ^ (1 << (byteIndex % 8));
    expectProblem(damagedBytes, 'damaged');
  });
});

it('reports truncation at any length as damage', () => {
  PROJECT_BYTES.forEach((_, length) => expectProblem(PROJECT_BYTES.subarray(0, length), 'damaged'));
});

it('reports a file of zeros as damage', () => {
  expectProblem(new Uint8Array(PROJECT_BYTES.length), 'damaged');
});

it('reports a body that does not match the size as damage', () => {
  expectProblem(encodeTwoCellFile({}, Uint8Array.of(0, 1)), 'damaged');
});

it.each([{ formatVersion: 3 }, { tileKeys: ['sand', 'cheese'] }])(
  'asks for a newer version for %j',
  (header) => {
    expectProblem(encodeTwoCellFile(header), 'newer-version');
  },
);
