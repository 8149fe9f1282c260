import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import type { AppServices } from '../../src/services/appServices';
import { PermissionDeniedError } from '../../src/services/serviceErrors';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

async function openInstall(services: Partial<AppServices> = {}) {
  const app = await renderApp({
    projects: [createTestProject()],
    overrideServices: () => services,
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
  const { device } = await openInstall({ platformInfo: { os: 'ios' } });
  await pressControl('button', 'Send zip');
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

it('offers the share sheet when the storage permission is denied', async () => {
  const saveFile = () => Promise.reject(new PermissionDeniedError('storage'));
  const { device } = await openInstall({ downloadsWriter: { saveFile } });
  await pressControl('button', 'Install');
  await screen.findByText(/^Allow storage access/);
  await pressControl('button', 'Send zip');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
});

it('reports a failed share as such', async () => {
  await openInstall({
    platformInfo: { os: 'ios' },
    shareSheet: {
      shareText: () => Promise.resolve(),
      shareFile: () => Promise.reject(new Error('Busy')),
    },
  });
  await pressControl('button', 'Send zip');
  expect(await screen.findByText('The zip was not shared')).toBeOnTheScreen();
});

it('copies the save directory of the PC game without its line break hints', async () => {
  await openInstall();
  await pressControl('button', 'On a PC');
  await pressControl('button', /^Copy the Linux path/);
  expect(setStringAsync).toHaveBeenCalledWith('~/.config/unity3d/mkarpenko/WorldBox/saves');
  expect(screen.getByText('Linux · Copied')).toBeOnTheScreen();
});

it('offers the USB route without promising that it works', async () => {
  await openInstall();
  await pressControl('button', 'Install');
  await pressControl('button', /Try USB$/);
  expect(screen.getByText(/We have not confirmed that it works/)).toBeOnTheScreen();
});
