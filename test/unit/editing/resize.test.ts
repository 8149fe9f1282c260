import { createSideLengthSchema, getResizeRectangle } from '../../../src/world/editing/resize';
import { formatGrid } from '../../fakes/testWorlds';
import { createEditor } from './editorGestures';

it.each([
  [{ x: 0, y: 0 }, ['sm..', '....', '....']],
  [{ x: 0.5, y: 0.5 }, ['....', '.sm.', '....']],
  [{ x: 1, y: 1 }, ['....', '....', '..sm']],
])('adds ocean around the anchor %o', (anchor, expectedRows) => {
  const editor = createEditor(['sm']);
  editor.resize(getResizeRectangle(editor.grid, { width: 4, height: 3 }, anchor));
  expect(formatGrid(editor.grid)).toEqual(expectedRows);
});

it('crops on one axis while it grows on the other', () => {
  const editor = createEditor(['slh']);
  editor.resize(getResizeRectangle(editor.grid, { width: 2, height: 2 }, { x: 1, y: 0 }));
  expect(formatGrid(editor.grid)).toEqual(['lh', '..']);
});

it.each(['64', ' 200 ', '1024'])('accepts the side length "%s"', (text) => {
  expect(createSideLengthSchema().parse(text)).toBe(Number(text));
});

it.each(['', '63', '1025', '1e2', '100.5', '-100'])('refuses the side length "%s"', (text) => {
  expect(createSideLengthSchema().safeParse(text).error?.issues[0].message).toBe(
    'Enter 64 to 1024',
  );
});

it('lets a larger imported map keep a side', () => {
  expect(createSideLengthSchema(1536).parse('1536')).toBe(1536);
});
