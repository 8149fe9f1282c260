import { fireEvent, screen } from '@testing-library/react-native';
import { loadRealMap } from '../../src/world/realMaps/loadRealMap';
import { runTaskSync } from '../../src/world/task';
import { pressControl, renderApp, reportLayouts } from './renderApp';

async function openRealMapPicker() {
  const app = await renderApp();
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  await pressControl('button', /^Real Map,/);
  return app;
}

it('previews the selected region and shows its dimensions', async () => {
  await openRealMapPicker();
  await reportLayouts();
  await pressControl('radio', 'Planet Earth');
  expect(await screen.findByRole('img', { name: 'Preview of Planet Earth' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Medium, 512×256' })).toBeChecked();
});

it('opens the editor on the selected region and size', async () => {
  const { repository } = await openRealMapPicker();
  await pressControl('radio', 'Africa');
  await pressControl('radio', 'Small, 256×256');
  await pressControl('button', 'Create');
  await screen.findByRole('button', { name: 'Install' });

  const { project } = await repository.loadProject('project-1');
  expect(project).toMatchObject({ name: 'Africa', source: 'real', width: 256 });
  expect(Buffer.compare(project.tiles, runTaskSync(loadRealMap('africa', 'small')).tiles)).toBe(0);
});

it('shows the full credits on request', async () => {
  await openRealMapPicker();
  await pressControl('button', /^Data: /);
  expect(screen.getByText(/Beck et al\. \(2023\).+CC BY 4\.0/)).toBeOnTheScreen();
});

it('stays open and names the cause when the storage is full', async () => {
  const { device } = await openRealMapPicker();
  device.isStorageFull = true;
  await pressControl('button', 'Create');
  expect(await screen.findByText(/^Your storage is full/)).toBeOnTheScreen();
});
