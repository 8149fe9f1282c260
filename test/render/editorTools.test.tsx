import { fireEvent, screen } from '@testing-library/react-native';
import { createTileGrid } from '../../src/world/tileGrid';
import { getTile } from '../../src/world/tiles/tileCatalog';
import { createTestProject, parseGrid } from '../fakes/testWorlds';
import { dragOnMap, openEditor, tapMap } from './editorDriver';
import { pressControl, renderApp, selectEditorAction } from './renderApp';

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

it('draws a box with the Shapes tool', async () => {
  const { readStoredRows } = await openEditor();
  await pressControl('radio', 'Shapes');
  await pressControl('radio', 'Box');
  await dragOnMap([100, 300], [300, 500]);
  await pressButtons('Back');
  expect(await readStoredRows()).toEqual(['..', 'gg', 'GG', '..']);
});

it('applies a polygon after a point was taken back', async () => {
  const { readStoredRows } = await openEditor();
  await pressControl('radio', 'Shapes');
  await pressControl('radio', 'Polygon');
  for (const [x, y] of [
    [100, 100],
    [300, 100],
    [100, 300],
    [300, 700],
  ]) {
    await tapMap(x, y);
  }
  await pressButtons('Undo point', 'Apply', 'Back');
  expect(await readStoredRows()).toEqual(['gg', 'g.', 'mm', '..']);
});

it('raises only land under the land lock', async () => {
  const { readStoredRows } = await openEditor(
    createTestProject(parseGrid(['..', 'ss', 'gg', '..'])),
  );
  await pressControl('radio', 'Height');
  await pressControl('switch', 'Land only');
  await tapMap(100, 300);
  await pressButtons('Back');
  expect(await readStoredRows()).toEqual(['..', 'll', 'GG', '..']);
});

it('disables Paste while the clipboard is empty', async () => {
  await openEditor();
  await pressButtons('More');
  expect(screen.getByRole('button', { name: 'Paste' })).toBeDisabled();
});

it('stamps a flipped copy', async () => {
  const { readStoredRows } = await openEditor(
    createTestProject(parseGrid(['sm', '..', '..', '..'])),
  );
  await selectEditorAction('Copy');
  await dragOnMap([100, 100], [300, 100]);
  await pressButtons('Close');
  await selectEditorAction('Paste');
  await tapMap(200, 700);
  await pressButtons('Flip left-right', 'Stamp', 'Back');
  expect(await readStoredRows()).toEqual(['sm', '..', '..', 'ms']);
});

it('writes a text in the chosen tile where the map is tapped', async () => {
  const { readStoredRows } = await openEditor(createTestProject(createTileGrid(4, 8)));
  await selectEditorAction('Text');
  typeText('Text', 'Í');
  await pressControl('radio', 'Sand');
  await pressButtons('Place');
  await tapMap(150, 350);
  await pressButtons('Apply', 'Back');
  expect(await readStoredRows()).toEqual([
    'sss.',
    ...Array<string>(5).fill('.s..'),
    'sss.',
    '....',
  ]);
});

it('names a character that the font lacks', async () => {
  await openEditor();
  await selectEditorAction('Text');
  typeText('Text', 'Hi 山');
  expect(screen.getByRole('alert')).toHaveTextContent(/has no 山/);
});

it('lists the share of each biome', async () => {
  await openEditor(createTestProject(parseGrid(['gG', 'g.', 'm.', '..'])));
  await selectEditorAction('Statistics');
  expect(screen.getByLabelText('Grass, 37.5%')).toBeOnTheScreen();
});

describe('Resize', () => {
  const createWorld = () => createTestProject(createTileGrid(128, 64, getTile('sand')));

  it('adds ocean opposite the anchor', async () => {
    const { readStoredRows } = await openEditor(createWorld());
    await selectEditorAction('Resize');
    typeText('Width', '130');
    await pressControl('radio', 'Left');
    await pressButtons('Resize', 'Back');
    expect((await readStoredRows())[0]).toBe(`${'s'.repeat(128)}..`);
  });

  it('refuses to cut off a capital', async () => {
    const kingdom = {
      id: 'k',
      name: 'Ash',
      race: 'orc',
      bannerId: 0,
      capitalX: 10,
      capitalY: 30,
    } as const;
    await openEditor({ ...createWorld(), kingdoms: [kingdom] });
    await selectEditorAction('Resize');
    typeText('Width', '64');
    expect(screen.getByRole('button', { name: 'Resize' })).toBeDisabled();
  });

  it('is disabled for a world with records from the game', async () => {
    const playedWorld = { hasRecords: true, kingdoms: [], occupiedZones: [], laws: {} };
    await openEditor({ ...createWorld(), playedWorld });
    await pressButtons('More');
    expect(screen.getByRole('button', { name: 'Resize' })).toBeDisabled();
  });
});

it('shows the gesture hint until it is dismissed, also across a restart', async () => {
  const { device } = await openEditor();
  await pressButtons('Got it');
  screen.unmount();
  await renderApp({ projects: [createTestProject()], storedValues: device.storedValues });
  await pressControl('button', /^Gaia, /);
  expect(screen.queryByText('One finger draws')).toBeNull();
});
