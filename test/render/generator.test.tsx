import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS } from '../../src/world/generation/genParams';
import { runTaskSync } from '../../src/world/task';
import { pressControl, renderApp, reportLayouts } from './renderApp';

async function openGenerator() {
  const app = await renderApp();
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  await pressControl('button', /^Ring atoll,/);
  await pressControl('radio', 'Small');
  return app;
}

async function waitForPreview() {
  await waitFor(() =>
    expect(screen.queryByRole('progressbar', { name: 'Generating preview' })).toBeNull(),
  );
  await reportLayouts();
}

it('opens with the layout of the card that was pressed', async () => {
  await openGenerator();
  expect(screen.getByRole('radio', { name: 'Ring atoll' })).toBeChecked();
});

it('shows the land share and the size of the preview', async () => {
  await openGenerator();
  await waitForPreview();
  expect(screen.getByText(/^\d+% land · 256×256$/)).toBeOnTheScreen();
});

it('creates the world of the latest settings when the preview is out of date', async () => {
  const { repository } = await openGenerator();
  await waitForPreview();
  fireEvent.changeText(screen.getByLabelText('Seed'), ' river42 ');
  fireEvent(screen.getByRole('adjustable', { name: 'Land' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressControl('button', 'Create');
  await screen.findByRole('button', { name: 'Install' });

  const { project } = await repository.loadProject('project-1');
  const params = {
    ...DEFAULT_GEN_PARAMS,
    layout: 'ring-atoll',
    theme: 'candy',
    size: 'small',
    land: 55,
  } as const;
  expect(Buffer.compare(project.tiles, runTaskSync(generateWorld('river42', params)).tiles)).toBe(
    0,
  );
});

it('creates one world on a double tap', async () => {
  const { repository } = await openGenerator();
  const createButton = screen.getByRole('button', { name: 'Create' });
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await screen.findByRole('button', { name: 'Install' });
  expect(await repository.listProjects()).toHaveLength(1);
});

it('disables Create without a seed', async () => {
  await openGenerator();
  fireEvent.changeText(screen.getByLabelText('Seed'), ' ');
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

it('fills in a seed with the dice button', async () => {
  await openGenerator();
  fireEvent.changeText(screen.getByLabelText('Seed'), '');
  await pressControl('button', 'Random seed');
  expect(screen.getByLabelText('Seed')).toHaveDisplayValue(/\w+/);
});

it('stays open and names the cause when the storage is full', async () => {
  const { device } = await openGenerator();
  device.isStorageFull = true;
  await pressControl('button', 'Create');
  expect(await screen.findByText(/^Your storage is full/)).toBeOnTheScreen();
});
