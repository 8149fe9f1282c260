import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { REAL_MAP_CREDITS } from '../../src/world/realMaps/credits';
import { createFakeApiServer, createRefusal, TEST_ME } from '../fakes/fakeApiServer';
import { createTestProject } from '../fakes/testWorlds';
import { pressControl, renderApp } from './renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openURL: jest.fn(() => Promise.resolve(true)),
}));

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const server = createFakeApiServer();
  const app = await renderApp({ ...options, server });
  await pressControl('button', 'Settings');
  return { ...app, server };
}

async function saveName(name: string) {
  await pressControl('button', /^Display name: (Choose|Mapmaker)/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('button', 'Save');
}

afterEach(() => delete process.env.EXPO_PUBLIC_CONTACT_EMAIL);

it('registers the device to save a display name', async () => {
  const { server } = await openSettings();
  server.setRoute('PATCH /me', () => ({ ...TEST_ME, displayName: 'Coral', creatorName: 'Coral' }));
  await saveName(' Coral ');
  expect(await screen.findByLabelText('Display name: Coral')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'Coral' } }]);
});

it('keeps a refused name beside the server’s message', async () => {
  const { server } = await openSettings({ isSignedIn: true });
  server.setRoute('PATCH /me', () => createRefusal(400, 'invalid_request', 'Too short.'));
  await saveName('C');
  expect(await screen.findByText('Too short.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('C')).toBeOnTheScreen();
});

it('unblocks a creator', async () => {
  const { server } = await openSettings({ isSignedIn: true });
  const creators = [{ id: 'ember', creatorName: 'Ember' }];
  server.setRoute('GET /blocks', () => ({ creators }));
  server.setRoute('DELETE /blocks/ember', () => void creators.pop());
  await pressControl('button', 'Blocked creators');
  await pressControl('button', 'Unblock Ember');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('deletes the account after a confirmation and keeps local worlds', async () => {
  const { server, repository } = await openSettings({
    isSignedIn: true,
    projects: [createTestProject()],
  });
  server.setRoute('DELETE /me', () => undefined);
  await pressControl('button', 'Delete my account data');
  expect(server.listRequests('DELETE /me')).toEqual([]);
  await pressControl('button', 'Delete');
  expect(await screen.findByText(/^You have no account yet/)).toBeOnTheScreen();
  expect(server.listRequests('DELETE /me')).toHaveLength(1);
  expect(server.listRequests('POST /auth/device')).toEqual([]);
  expect((await repository.loadProject('project-a')).project.name).toBe('Gaia');
});

it('reports a deletion that failed offline and keeps the account', async () => {
  const { server } = await openSettings({ isSignedIn: true });
  await screen.findByText('Mapmaker 41');
  server.setConnected(false);
  await pressControl('button', 'Delete my account data');
  await pressControl('button', 'Delete');
  expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Mapmaker 41')).toBeOnTheScreen();
});

it('plays haptics only while they are on', async () => {
  await openSettings();
  jest.mocked(selectionAsync).mockClear();
  await pressControl('switch', 'Haptics');
  await pressControl('switch', 'Allow ads');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('reports a setting that was not stored', async () => {
  await openSettings({
    overrideServices: ({ keyValueStorage }) => ({
      keyValueStorage: { ...keyValueStorage, setItem: () => Promise.reject(new Error('Full')) },
    }),
  });
  await pressControl('switch', 'Allow ads');
  expect(await screen.findByText(/^That setting was not saved/)).toBeOnTheScreen();
});

it('shows the notice and the credits, and no contact without an address', async () => {
  await openSettings();
  await pressControl('button', 'About');
  expect(screen.getByText(/unofficial, fan-made/)).toBeOnTheScreen();
  REAL_MAP_CREDITS.forEach((credit) => expect(screen.getByText(credit)).toBeOnTheScreen());
  expect(screen.queryByText('Contact')).toBeNull();
});

it('opens a mail to the configured contact address', async () => {
  process.env.EXPO_PUBLIC_CONTACT_EMAIL = 'team@example.test';
  await openSettings();
  await pressControl('button', 'About');
  await pressControl('button', 'team@example.test');
  expect(openURL).toHaveBeenCalledWith('mailto:team@example.test');
});
