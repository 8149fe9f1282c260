import { foldText, mapTextSchema } from '../../../src/world/editing/text/foldText';
import { fitTextScale, measureText } from '../../../src/world/editing/text/pixelText';
import { formatGrid } from '../../fakes/testWorlds';
import { applyShape, createOceanEditor, SAND_BRUSH } from './editorGestures';

function writeText(text: string, scale = 1) {
  const { width, height } = measureText(text, scale);
  const editor = createOceanEditor(width, height);
  applyShape(editor, SAND_BRUSH, {
    kind: 'text',
    text,
    scale,
    center: { x: width / 2, y: height / 2 },
  });
  return formatGrid(editor.grid);
}

const getErrorMessage = (text: string) => mapTextSchema.safeParse(text).error?.issues[0].message;

it('writes letters with one column between them', () => {
  expect(writeText('Hi')).toEqual([
    's...s.s',
    's...s..',
    's...s.s',
    'sssss.s',
    's...s.s',
    's...s.s',
    's...s.s',
  ]);
});

it('enlarges each font pixel to a square', () => {
  const expectedRows = writeText('g7').flatMap((row) =>
    Array<string>(3).fill(row.replace(/./g, '$&$&$&')),
  );
  expect(writeText('g7', 3)).toEqual(expectedRows);
});

it('has a different glyph for every printable ASCII character', () => {
  const characters = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
  expect(new Set(characters.map((character) => writeText(character).join('/'))).size).toBe(95);
});

it.each([
  ['Ångström', 'Angstrom'],
  ['Cafe\u0301', 'Cafe'],
  ['Łódź Straße', 'Lodz Strasse'],
  ['Việt', 'Viet'],
  ['It’s “ours”…', 'It\'s "ours"...'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it.each([
  ['Hi й 山', 'й 山'],
  ['Love ❤️❤️', '❤'],
  ['5 €', '€'],
])('names the characters of %s that it cannot write', (text, expectedCharacters) => {
  expect(getErrorMessage(text)).toContain(`has no ${expectedCharacters}.`);
});

it('accepts 24 characters, also when their accents are separate code points', () => {
  expect(getErrorMessage('e\u0301'.repeat(24))).toBeUndefined();
});

it('refuses 25 characters', () => {
  expect(getErrorMessage('a'.repeat(25))).toBe('A text has at most 24 characters');
});

it.each(['', '  ', '\u0301'])('refuses the blank text "%s"', (text) => {
  expect(getErrorMessage(text)).toBe('Type the text to write');
});

it.each([
  [3, 1],
  [16, 3],
  [1000, 12],
])('fits one letter into %i cells at scale %i', (width, expectedScale) => {
  expect(fitTextScale('H', width)).toBe(expectedScale);
});
