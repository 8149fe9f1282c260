import { screen } from '@testing-library/react-native';
import type { PlatformInfo } from '../../src/services/appServices';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp } from './renderApp';

async function openInstall(platformInfo: PlatformInfo = { os: 'android', apiLevel: 33 }) {
  const app = await renderApp({
    projects: [createTestProject()],
    overrideServices: () => ({ platformInfo }),
  });
  await pressControl('button', /^Gaia, /);
  await pressControl('button', 'Install');
  await pressControl('radio', 'Slot 30');
  return app;
}

it('offers slots 1 to 30', async () => {
  await openInstall();
  expect(screen.getAllByRole('radio', { name: /^Slot \d+$/ })).toHaveLength(30);
});

it('saves the zip to Downloads on Android', async () => {
  const { device } = await openInstall();
  await pressControl('button', 'Install');
  await screen.findByText('Gaia-save30.zip is in Downloads');
  expect(device).toMatchObject({ downloads: [{ name: 'Gaia-save30.zip' }], sharedFiles: [] });
});

it('opens the share sheet on iOS', async () => {
  const { device } = await openInstall({ os: 'ios' });
  await pressControl('button', 'Share');
  await screen.findByText('Open WorldBox and load slot 30.');
  expect(device).toMatchObject({ downloads: [], sharedFiles: [{ name: 'Gaia-save30.zip' }] });
});

it('shows no copy steps after a failed write', async () => {
  const { device } = await openInstall();
  device.isStorageFull = true;
  await pressControl('button', 'Install');
  await screen.findByText('The zip was not saved');
  expect(screen.queryByText('Copy it into the game')).toBeNull();
});

it('shows the save directories of the PC game', async () => {
  await openInstall();
  await pressControl('button', 'On a PC');
  expect(screen.getByText('~/.config/unity3d/mkarpenko/WorldBox/saves')).toBeOnTheScreen();
});
