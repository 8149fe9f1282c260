import { fireEvent, screen } from '@testing-library/react-native';
import type { WorldProject } from '../../src/world/project/worldProject';
import { createTileGrid } from '../../src/world/tileGrid';
import { getTile } from '../../src/world/tiles/tileCatalog';
import { createTestProject } from '../fakes/testWorlds';
import { FROST_MOD } from '../unit/mods/modFixtures';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

const STORED_FROST = JSON.stringify({ version: 1, mods: [FROST_MOD] });

/** Role queries are slow on these long lists. */
async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await waitForPendingWork();
}

async function openMods(overrides: Partial<WorldProject> = {}, storedJson = STORED_FROST) {
  const storedValues = new Map([['custom-mods', storedJson]]);
  const otherProject = createTestProject({ id: 'project-b', name: 'Tundra', modIds: ['frost'] });
  await renderApp({ projects: [createTestProject(overrides), otherProject], storedValues });
  await reportLayouts();
  await pressControl('button', /^Gaia,/);
  await reportLayouts();
  await pressControl('button', 'Mods');
  return storedValues;
}

it('names a conflict, and gives it to the other mod after a reorder', async () => {
  await openMods({ modIds: ['eternal-winter'] });
  await pressLabel('Frost');
  await pressLabel('Frost overrides Eternal Winter on 1 law');
  await pressLabel('Move Frost up');

  expect(screen.getByText('Eternal Winter wins')).toBeVisible();
  await pressLabel('Close');
  await pressLabel('About Frost');
  expect(screen.getByText('Eternal Winter overrides this')).toBeVisible();
});

it('offers the age and the terrain that presets need', async () => {
  const grid = createTileGrid(64, 64, getTile('soil_high'));
  await openMods({ ...grid, modIds: ['eternal-winter', 'lava-world'] });
  await pressLabel('Endless ice');
  await pressLabel('Add lava');

  expect(screen.getByLabelText(/^Change age cycle. Endless ice/)).toBeVisible();
  expect(await screen.findByText(/^Added lava fields/)).toBeVisible();
  await pressLabel('Lava World');
  await pressLabel('Lava World');
  expect(screen.queryByLabelText('Add lava')).toBeNull();
});

it('says when a map has no room for tumors', async () => {
  await openMods({ modIds: ['tumor-outbreak'] });
  await pressLabel('Add tumor');

  expect(await screen.findByText(/^There is no room for tumors/)).toBeVisible();
});

it('keeps the form through invalid input and a failed save, then stores only set laws', async () => {
  const storedValues = await openMods();
  await pressLabel('About Frost');
  await pressLabel('Duplicate');
  await pressLabel('In this mod');
  await pressLabel('Lasting snow: Off');
  await pressLabel('Age of Sun: No change');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Frost ');
  await pressLabel('Save');
  expect(screen.getByText('Another mod has this name')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Thaw');
  jest.spyOn(storedValues, 'set').mockImplementationOnce(() => {
    throw new Error('I/O error');
  });
  await pressLabel('Save');
  expect(screen.getByText('The mod was not saved')).toBeVisible();

  await pressLabel('Save');
  expect(screen.getByLabelText('Thaw')).toBeChecked();
  expect(JSON.parse(storedValues.get('custom-mods') ?? '')).toHaveProperty(['mods', 1, 'laws'], {
    world_law_forever_cold: false,
  });
});

it('asks before it discards an edit, and saves one in place', async () => {
  await openMods({ modIds: ['frost'] });
  await pressLabel('About Frost');
  await pressLabel('Edit');
  expect(screen.getByText('Changes apply to all 2 worlds that use it.')).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Search'), 'starves');
  await pressLabel('Hunger: Off');
  await pressLabel('Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
  await pressLabel('Cancel');
  await pressLabel('Save');

  expect(screen.getByText('Your mod · 3 laws')).toBeVisible();
});

it('lists the worlds that use a mod before it deletes the mod', async () => {
  await openMods();
  await pressLabel('About Frost');
  await pressLabel('Delete');
  expect(screen.getByText('Tundra')).toBeVisible();
  await pressLabel('Delete mod');

  expect(screen.queryByLabelText('Frost')).toBeNull();
});

it('offers a retry when the custom mods cannot be read', async () => {
  const storedValues = await openMods({}, '{');
  storedValues.set('custom-mods', STORED_FROST);
  await pressLabel('Retry');

  expect(screen.getByLabelText('Frost')).not.toBeChecked();
});

it('sets the age cycle from a preset, one age or single slots', async () => {
  await openMods({ modIds: ['eternal-winter'] });
  await pressLabel(/^Change age cycle/);
  await pressLabel('Four seasons');
  expect(screen.getByText('Switched off, so left out: Sun')).toBeVisible();

  await pressLabel('One age');
  await pressLabel('Moon');
  expect(screen.getByText('Endless moon')).toBeVisible();

  await pressLabel('By hand');
  await pressLabel('Age 2, Moon');
  await pressLabel('Random');
  await pressLabel('Done');
  expect(screen.getByLabelText(/Your own cycle: Moon, Random, Moon, Moon/)).toBeVisible();
});
