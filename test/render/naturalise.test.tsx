import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GeneratorPreviewCard } from '../../src/components/generator/GeneratorPreviewCard';
import type { WorldProject } from '../../src/world/project/worldProject';
import type { TileGrid } from '../../src/world/tileGrid';
import { drawSketch } from '../fakes/sketches';
import { createKingdom } from '../fakes/testKingdoms';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp, reportLayouts, selectEditorAction } from './renderApp';

const SKETCH = drawSketch(64, 96);

async function openNaturalise(overrides: Partial<WorldProject> = SKETCH) {
  const { repository } = await renderApp({ projects: [createTestProject(overrides)] });
  await reportLayouts();
  await pressControl('button', /^Gaia,/);
  await reportLayouts();
  await selectEditorAction('Naturalise');
  return async function closeEditorAndLoadTiles() {
    await pressControl('button', 'Back');
    return (await repository.loadProject('project-a')).project.tiles;
  };
}

async function waitForPreview() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled());
}

function getVisibleTiles() {
  return (screen.UNSAFE_getByType(GeneratorPreviewCard).props.grid as TileGrid).tiles;
}

it('applies exactly the previewed world, once on a double tap', async () => {
  const closeEditorAndLoadTiles = await openNaturalise();
  await pressControl('radio', 'Candy');
  await waitForPreview();
  const previewedTiles = getVisibleTiles();
  const applyButton = screen.getByRole('button', { name: 'Apply' });
  fireEvent.press(applyButton);
  fireEvent.press(applyButton);
  expect(previewedTiles).not.toEqual(SKETCH.tiles);
  expect(await closeEditorAndLoadTiles()).toEqual(previewedTiles);
});

it('is one undo step', async () => {
  const closeEditorAndLoadTiles = await openNaturalise();
  await waitForPreview();
  await pressControl('button', 'Apply');
  await pressControl('button', 'Undo');
  expect(await closeEditorAndLoadTiles()).toEqual(SKETCH.tiles);
});

it('shows the sketch under Before', async () => {
  await openNaturalise();
  await waitForPreview();
  await pressControl('radio', 'Before');
  expect(getVisibleTiles()).toEqual(SKETCH.tiles);
});

it('disables Apply until the dice has given another version', async () => {
  await openNaturalise();
  await waitForPreview();
  const firstTiles = getVisibleTiles();
  fireEvent.press(screen.getByRole('button', { name: 'Try another version' }));
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await waitForPreview();
  expect(getVisibleTiles()).not.toEqual(firstTiles);
});

it('names a kingdom whose capital has no site in the preview', async () => {
  await openNaturalise({ ...SKETCH, kingdoms: [createKingdom('Atlantis', 63, 95)] });
  expect(await screen.findByText(/no room for Atlantis/)).toBeOnTheScreen();
});

it('asks for land on a map without any', async () => {
  await openNaturalise(drawSketch(64, 64, []));
  expect(screen.getByRole('heading', { name: 'Draw some land first' })).toBeOnTheScreen();
});
