import { deflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import JSZip from 'jszip';
import { projectSummarySchema } from '../../../src/world/project/worldProject';
import {
  ImportError,
  MAXIMUM_FILE_BYTE_COUNT,
  MAXIMUM_JSON_BYTE_COUNT,
} from '../../../src/world/saveFormat/importLimits';
import { listSaveCandidates } from '../../../src/world/saveFormat/importWorld';
import { TaskCancelledError } from '../../../src/world/task';
import {
  createPlayedDocument,
  createPlayedSaveFile,
  formatPlayedSaveText,
} from '../../fakes/playedSaves';
import { addTestKingdoms, paintSquare } from './projectEdits';
import {
  createOceanProject,
  createZip,
  exportAndRead,
  exportProject,
  importFile,
  importProject,
  simulateSlowSteps,
} from './worldZipFixtures';

const SAVE_BYTES = createPlayedSaveFile();
const SAVE_TEXT = formatPlayedSaveText();
const LONG_LIST = Array.from({ length: 4000 }, (_, id) => ({ id, name: 'a "quoted", [name]\\' }));

async function listLabels(paths: string[]) {
  const zipBytes = await createZip(Object.fromEntries(paths.map((path) => [path, SAVE_BYTES])));
  return (await listSaveCandidates(zipBytes)).map(({ label }) => label);
}

async function createZipWithChangedLetter() {
  const zipBytes = await new JSZip()
    .file('map.wbax', SAVE_TEXT)
    .generateAsync({ type: 'nodebuffer' });
  zipBytes.write('Odd', zipBytes.indexOf('Old Empire'));
  return zipBytes;
}

describe('recognising a file', () => {
  it('ignores bytes after the end of a map.wbox', async () => {
    const { draft } = await importFile(Buffer.concat([SAVE_BYTES, Buffer.alloc(3000, 'x')]));

    expect(draft.name).toBe('Old Empire');
  });

  it.each([
    ['plain JSON', SAVE_TEXT],
    ['JSON with a byte order mark', `\uFEFF${SAVE_TEXT}`],
    [
      'indented JSON',
      ` ${JSON.stringify(createPlayedDocument(), null, '\t').replaceAll('\n', '\r\n')}\n`,
    ],
    ['JSON with a long list', formatPlayedSaveText({ items: LONG_LIST })],
  ])('imports and exports %s', async (_, text) => {
    const { document } = await exportAndRead(await importProject(Buffer.from(text)));

    expect(document).toEqual(JSON.parse(text.trim()));
  });

  it.each([
    ['at the root', { 'map.wbox': SAVE_BYTES }],
    ['at any depth, beside unrelated files', { 'a/b/c/map.wbox': SAVE_BYTES, 'a/notes.txt': 'x' }],
    [
      'beside macOS metadata',
      { 'a/map.wbox': SAVE_BYTES, '__MACOSX/a/._map.wbox': 'x', 'a/._map.wbox': 'x' },
    ],
    ['with backslashes and other letter case', { 'Saves\\Save1\\MAP.WBOX': SAVE_BYTES }],
    ['as a map.wbax', { 'autosaves/1/map.wbax': SAVE_TEXT }],
    ['beside its map.wbax', { 'a/map.wbax': 'x', 'a/map.wbox': SAVE_BYTES }],
  ])('finds one save in a zip %s', async (_, files) => {
    const candidates = await listSaveCandidates(await createZip(files));

    expect(candidates).toHaveLength(1);
    expect((await candidates[0].readWorld()).draft.name).toBe('Old Empire');
  });

  it('lists several saves in numeric order, each with a label of its own', async () => {
    const paths = ['s/save10/map.wbox', 's/save2/map.wbox', 'z/save2/map.wbox', 'zz.wbox'];

    expect(await listLabels(paths)).toEqual(['s/save2', 'save10', 'z/save2', 'zz.wbox']);
  });

  it.each([
    ['a picture', () => Buffer.from('\x89PNG\r\n', 'latin1')],
    ['a map.meta', () => Buffer.from('{"saveVersion":17,"width":2,"height":2,"mapStats":{}}')],
    ['a save without its checksum', () => SAVE_BYTES.subarray(0, -1)],
    ['text after the JSON', () => Buffer.from(`${SAVE_TEXT}{}`)],
    [
      'a syntax error in a list that no edit reads',
      () => Buffer.from(SAVE_TEXT.replace('"items":[', '"items":[,')),
    ],
    ['text that is not UTF-8', () => Buffer.from(SAVE_TEXT.replace('Old', 'Öld'), 'latin1')],
    ['a list of records with a number', () => createPlayedSaveFile({ cities: [1] })],
    ['a zip without a save', () => createZip({ 'notes.txt': 'x' })],
    [
      'a save with a wrong checksum',
      () => Buffer.concat([SAVE_BYTES.subarray(0, -4), Buffer.alloc(4)]),
    ],
    ['a zip in which one letter has changed', createZipWithChangedLetter],
    ['a truncated zip', async () => (await createZip({ 'map.wbox': SAVE_BYTES })).subarray(0, -30)],
  ])('does not recognise %s', async (_, createFile) => {
    await expect(importFile(await createFile())).rejects.toMatchObject({
      problem: 'not-recognised',
    });
  });
});

describe('the limits', () => {
  const oversizedJson = Buffer.alloc(MAXIMUM_JSON_BYTE_COUNT + 1024 * 1024, ' ');
  const manyFiles = Object.fromEntries(Array.from({ length: 2001 }, (_, index) => [index, '']));

  it.each([
    ['file-too-large', () => new Uint8Array(MAXIMUM_FILE_BYTE_COUNT + 1)],
    ['save-too-large', () => oversizedJson],
    ['too-many-entries', () => createZip(manyFiles)],
    ['map-too-large', () => createPlayedSaveFile({ width: 33 })],
  ])('include %s', async (problem, createFile) => {
    await expect(importFile(await createFile())).rejects.toMatchObject({ problem });
  });

  it('apply while inflating, before the damaged end of a stream is reached', async () => {
    const saveBytes = deflateSync(oversizedJson).subarray(0, -4);

    await expect(importFile(saveBytes)).rejects.toMatchObject({ problem: 'save-too-large' });
  });
});

describe('a slow import', () => {
  afterEach(() => {
    jest.restoreAllMocks();
  });

  async function openLongSave() {
    const text = formatPlayedSaveText({ items: LONG_LIST });
    const [candidate] = await listSaveCandidates(await createZip({ 'map.wbax': text }));
    simulateSlowSteps();
    return candidate;
  }

  it('reports ascending progress between 0 and 1', async () => {
    const values = [0];

    await (await openLongSave()).readWorld({ onProgress: (progress) => values.push(progress) });

    expect(values.length).toBeGreaterThan(10);
    expect([...values, 1]).toEqual([...values, 1].sort((a, b) => a - b));
  });

  it.each([0, 0.6])('can be cancelled after progress %d', async (abortProgress) => {
    const controller = new AbortController();
    const onProgress = (progress: number) => progress >= abortProgress && controller.abort();

    const result = (await openLongSave()).readWorld({ signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow(TaskCancelledError);
  });
});

describe('a damaged file', () => {
  const mutationArbitrary = fc.record({
    position: fc.noBias(fc.nat(1e6)),
    removedCount: fc.nat(3),
    insertedBytes: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...Array.from('{}[]",:\\-9e.'), 'null').map((text) => Buffer.from(text)),
    ),
    isOverwrite: fc.boolean(),
  });

  async function expectProjectOrImportError(fileBytes: Uint8Array) {
    const project = await importProject(fileBytes).catch((error: unknown) => {
      expect(error).toBeInstanceOf(ImportError);
    });
    if (project) {
      const cellCount = project.width * project.height;
      expect(projectSummarySchema.safeParse(project).error).toBeUndefined();
      expect([project.tiles.length, project.heights.length]).toEqual([cellCount, cellCount]);
      expect((await exportAndRead(project)).document.width).toBe(2);
    }
  }

  it.each([
    ['map.wbox', () => SAVE_BYTES],
    ['map.wbax', () => Buffer.from(SAVE_TEXT)],
    ['compressed zip', () => createZip({ 'a/map.wbax': SAVE_TEXT })],
    [
      'world zip',
      () =>
        exportProject(
          addTestKingdoms(paintSquare(createOceanProject(128, 64), 'sand', 0, 0, 64), 1),
        ),
    ],
  ])('gives a whole project or an import error for a mutated %s', async (_, createFile) => {
    const fileBytes = await createFile();
    const property = fc.asyncProperty(mutationArbitrary, (mutation) => {
      const { position, removedCount, insertedBytes, isOverwrite } = mutation;
      const offset = position % fileBytes.length;
      const restOffset = offset + (isOverwrite ? insertedBytes.length : removedCount);
      return expectProjectOrImportError(
        Buffer.concat([
          fileBytes.subarray(0, offset),
          insertedBytes,
          fileBytes.subarray(restOffset),
        ]),
      );
    });

    await fc.assert(property, { numRuns: 60 });
  });

  it('gives a whole project or an import error for any value of a top-level key', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(createPlayedDocument())),
        fc.oneof(
          fc.jsonValue(),
          fc.array(fc.dictionary(fc.constantFrom('id', 'x', 'zones', 'name'), fc.jsonValue())),
        ),
        (key, value) => expectProjectOrImportError(createPlayedSaveFile({ [key]: value })),
      ),
      { numRuns: 60 },
    ));
});
