import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeApiServer, createRefusal, TEST_ME } from '../fakes/fakeApiServer';
import { createCommunityWorld, serveWorlds } from '../fakes/testCommunity';
import { typeText } from './communityDriver';
import { pressControl, renderApp, waitForPendingWork } from './renderApp';

const KEYS = createCommunityWorld('Keys', { staffPick: true, likes: 1299, modNames: ['Frost'] });
const DUNES = createCommunityWorld('Dunes', { creatorId: 'ember', creatorName: 'Ember' });
const CORAL = {
  id: 'coral',
  creatorName: 'Coral',
  worldCount: 1,
  likes: 5,
  createdAt: KEYS.createdAt,
};

function createServer(worlds = [KEYS, DUNES]) {
  const server = createFakeApiServer();
  serveWorlds(server, worlds);
  return server;
}

async function openCommunity(server = createServer(), isSignedIn = false) {
  await renderApp({ server, isSignedIn });
  await pressControl('tab', 'Community');
  return server;
}

const findCard = (title: string) =>
  screen.findByRole('button', { name: new RegExp(`^${title}, by`) });
const queryCard = (title: string) =>
  screen.queryByRole('button', { name: new RegExp(`^${title}, by`) });

it('shows the retry banner offline, and the worlds after a retry', async () => {
  const server = createServer();
  server.setRoute('GET /worlds', () => Promise.reject(new TypeError('Network request failed')));
  await openCommunity(server);
  await screen.findByText('Can’t reach the server');
  serveWorlds(server, [KEYS]);
  await pressControl('button', 'Retry');
  expect(await findCard('Keys')).toHaveTextContent(/1\.2k/);
  expect(server.listRequests('POST /auth/device')).toEqual([]);
});

it('follows the cursor, shows a repeated world once, and refreshes from the first page', async () => {
  const server = createServer();
  server.setRoute('GET /worlds', ({ query }) =>
    query.get('cursor')
      ? { worlds: [KEYS, DUNES], nextCursor: null }
      : { worlds: [KEYS], nextCursor: '1-1' },
  );
  await openCommunity(server);
  await findCard('Keys');
  fireEvent(screen.getByTestId('community-worlds'), 'endReached');
  await findCard('Dunes');
  expect(screen.getAllByText('Keys')).toHaveLength(1);

  serveWorlds(server, [DUNES]);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(queryCard('Keys')).toBeNull());
});

it('searches all worlds, not only the staff picks', async () => {
  const server = await openCommunity(createServer([]));
  await pressControl('button', 'Search worlds');
  await typeText('Search', ' lost city ');
  await screen.findByText('No title or tag matches “lost city”.');
  const query = server.listRequests('GET /worlds').at(-1)?.query;
  expect([query?.get('tab'), query?.get('search')]).toEqual(['top', 'lost city']);
});

it('searches for a tag of a world', async () => {
  await openCommunity();
  await pressControl('button', /^Keys, by/);
  await pressControl('button', 'Search for islands');
  expect(await screen.findByDisplayValue('islands')).toBeOnTheScreen();
});

it('shows an offline like at once, and sends it when the connection is back', async () => {
  const server = await openCommunity();
  await pressControl('button', /^Dunes, by/);
  act(() => server.setConnected(false));
  await pressControl('button', 'Like, 5 likes');
  await screen.findByText('Your like will be sent when you’re back online.');
  await pressControl('button', 'Back');
  expect(await findCard('Dunes')).toHaveAccessibleName(/6 likes, liked/);

  act(() => server.setConnected(true));
  await waitFor(() => expect(server.listRequests('POST /worlds/Dunes/like')).toHaveLength(1));
  await waitForPendingWork();
});

it('reports a world with the chosen reason', async () => {
  const server = await openCommunity();
  server.setRoute('POST /worlds/Keys/report', () => undefined);
  await pressControl('button', /^Keys, by/);
  expect(screen.queryByText('Hide world')).toBeNull();
  await pressControl('button', 'Report world');
  await pressControl('radio', 'Stolen');
  await pressControl('button', 'Send report');
  await screen.findByText('Thanks. Staff will review your report.');
  expect(server.listRequests('POST /worlds/Keys/report')[0].body).toEqual({ reason: 'stolen' });
});

it('takes a blocked creator out of cached lists even when no reload succeeds', async () => {
  const server = await openCommunity();
  server.setRoute('GET /creators/coral', () => ({ ...CORAL, isMine: false }));
  server.setRoute('GET /creators/coral/worlds', () => ({ worlds: [KEYS], nextCursor: null }));
  server.setRoute('POST /blocks', () => server.setConnected(false));
  await pressControl('radio', 'New');
  await pressControl('button', /^Keys, by/);
  await pressControl('button', 'Coral');
  await pressControl('button', 'Block');
  fireEvent.press(screen.getAllByRole('button', { name: 'Block' })[1]);

  await findCard('Dunes');
  await waitFor(() => expect(queryCard('Keys')).toBeNull());
  await pressControl('radio', 'Staff Picks');
  await findCard('Dunes');
  expect(queryCard('Keys')).toBeNull();
  expect(server.listRequests('POST /blocks')[0].body).toEqual({ creatorId: 'coral' });
});

it('lets staff hide a world', async () => {
  const server = createServer();
  server.setRoute('GET /me', () => ({ ...TEST_ME, isModerator: true }));
  server.setRoute('POST /worlds/Keys/hide', () => serveWorlds(server, [DUNES]));
  await openCommunity(server, true);
  await pressControl('button', /^Keys, by/);
  await pressControl('button', 'Hide world');
  await pressControl('button', 'Hide');
  await findCard('Dunes');
  await waitFor(() => expect(queryCard('Keys')).toBeNull());
});

it('unpublishes an unlisted world from the own creator page', async () => {
  const secret = createCommunityWorld('Secret', { isMine: true, visibility: 'unlisted' });
  const server = createServer([secret]);
  server.setRoute(`GET /creators/${TEST_ME.id}`, () => ({ ...CORAL, isMine: true }));
  server.setRoute('GET /me/worlds', () => ({ worlds: [secret], nextCursor: null }));
  server.setRoute('DELETE /worlds/Secret', () =>
    server.setRoute('GET /me/worlds', () => ({ worlds: [], nextCursor: null })),
  );
  await openCommunity(server, true);
  await pressControl('button', 'Your creator page');
  await pressControl('button', /^Secret, by .*Unlisted$/);
  await pressControl('button', 'Unpublish world');
  await pressControl('button', 'Unpublish');
  expect(await screen.findByText(/^Nothing here yet/)).toBeOnTheScreen();
});

it('says so when a listed world has been removed since', async () => {
  const server = await openCommunity();
  server.setRoute('GET /worlds/Keys', () => createRefusal(404, 'not_found', 'Gone.'));
  await pressControl('button', /^Keys, by/);
  expect(await screen.findByText('World not available')).toBeOnTheScreen();
});
