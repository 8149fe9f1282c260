import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp, reportLayouts, waitForPendingWork } from './renderApp';

async function openTemplates() {
  const app = await renderApp();
  fireEvent.press(screen.getAllByRole('button', { name: 'Create' })[0]);
  await waitForPendingWork();
  await pressControl('button', /^Template,/);
  return app;
}

async function openTemplate(name: string) {
  const app = await openTemplates();
  await pressControl('button', new RegExp(`^${name},`));
  return app;
}

it('shows the size, mods, ages and kingdoms of a template', async () => {
  await openTemplate('Frozen North');
  await reportLayouts();
  expect(screen.getByText('384×384')).toBeOnTheScreen();
  expect(screen.getByText('Eternal Winter')).toBeOnTheScreen();
  expect(screen.getByText('The age never changes')).toBeOnTheScreen();
  expect(screen.getByText('Orcs · At war with Last Hearth')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Capital of Icefang' })).toBeOnTheScreen();
});

it('opens a template in the editor with its kingdoms and mods', async () => {
  const { repository } = await openTemplate('Mythic Earth');
  await pressControl('button', 'Edit');
  await screen.findByRole('button', { name: 'Kingdoms' });
  const { project } = await repository.loadProject('project-1');
  expect(project).toMatchObject({
    name: 'Mythic Earth',
    source: 'template',
    modIds: ['wild-nature'],
  });
  expect(project.kingdoms).toHaveLength(8);
});

it('takes a template straight to Install', async () => {
  await openTemplate('Old Europe');
  await pressControl('button', 'Install');
  await screen.findByRole('heading', { name: 'Save slot' });
  expect(screen.getByText('Old Europe')).toBeOnTheScreen();
});

it.each(['Cancel', 'Back'])('creates nothing when %s interrupts the build', async (buttonName) => {
  const { repository } = await openTemplate('Green Continents');
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(screen.getByRole('progressbar', { name: 'Building the world' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitForPendingWork();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await repository.listProjects()).toEqual([]);
});

it('says why a template could not be stored', async () => {
  const { device } = await openTemplate('Old Europe');
  device.isStorageFull = true;
  await pressControl('button', 'Install');
  expect(await screen.findByText(/^Your storage is full/)).toBeOnTheScreen();
});

it('creates a blank ocean of the typed size', async () => {
  const { repository } = await openTemplates();
  await pressControl('button', /^Blank Ocean,/);
  fireEvent.changeText(screen.getByLabelText('Width'), '128');
  await pressControl('button', 'Create');
  await screen.findByRole('button', { name: 'Kingdoms' });
  const { project } = await repository.loadProject('project-1');
  expect(project).toMatchObject({ width: 128, height: 256 });
});
