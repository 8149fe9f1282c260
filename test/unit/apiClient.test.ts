import { createRefusal, TEST_ME } from '../fakes/fakeApiServer';
import { createFakeServices } from '../fakes/fakeServices';

function setUpClient(identity: Record<string, string> = {}) {
  const secureValues = new Map(Object.entries(identity));
  const { services, device } = createFakeServices(undefined, undefined, secureValues);
  const { apiClient } = services;
  device.server.setRoute('GET /worlds', () => ({ worlds: [], nextCursor: null }));
  return {
    ...device,
    apiClient,
    listRoutes: () => device.server.requests.map(({ route }) => route),
    browse: () => apiClient.callPublic((client) => client.GET('/worlds')),
    getMe: () => apiClient.callSignedIn((client) => client.GET('/me')),
  };
}

const IDENTITY = { deviceId: 'device-0', sessionToken: 'token-0' };
const refuseExpired = () => createRefusal(401, 'token_expired', 'Expired.');
const refuseDeleted = () => createRefusal(401, 'account_deleted', 'Deleted.');

afterEach(() => jest.restoreAllMocks());

it('browses without registering', async () => {
  const { browse, listRoutes, server } = setUpClient();
  await expect(browse()).resolves.toEqual({ worlds: [], nextCursor: null });
  expect(listRoutes()).toEqual(['GET /worlds']);
  expect(server.requests[0].headers.has('Authorization')).toBe(false);
});

it('registers once for parallel first actions and stores the identity securely', async () => {
  const { getMe, server, secureValues, storedValues } = setUpClient();
  await Promise.all([getMe(), getMe(), getMe()]);
  expect(server.listRequests('POST /auth/device')).toHaveLength(1);
  expect(server.requests[1].headers.get('Authorization')).toBe('Bearer token-1');
  expect([...secureValues.values()]).toEqual(['device-1', 'token-1']);
  expect(storedValues.size).toBe(0);
});

it('keeps the device ID of a registration whose response was lost', async () => {
  const { getMe, server } = setUpClient();
  server.setConnected(false);
  await expect(getMe()).rejects.toMatchObject({ reason: 'offline' });
  server.setConnected(true);
  await getMe();
  expect(server.requests[0].body).toEqual({ deviceId: 'device-1' });
});

it('shares one re-registration between parallel and late 401 responses', async () => {
  const { getMe, server } = setUpClient(IDENTITY);
  let delay = 0;
  server.setRoute('GET /me', async ({ headers }) => {
    await new Promise((resolve) => setTimeout(resolve, 10 * Math.floor(delay++ / 2)));
    return headers.get('Authorization') === 'Bearer token-0' ? refuseExpired() : TEST_ME;
  });
  await expect(Promise.all([getMe(), getMe(), getMe()])).resolves.toHaveLength(3);
  const registrations = server.listRequests('POST /auth/device');
  expect(registrations.map(({ body }) => body)).toEqual([{ deviceId: 'device-0' }]);
});

it('retries only once', async () => {
  const { getMe, server, listRoutes } = setUpClient(IDENTITY);
  server.setRoute('GET /me', refuseExpired);
  await expect(getMe()).rejects.toMatchObject({ code: 'token_expired' });
  expect(listRoutes()).toEqual(['GET /me', 'POST /auth/device', 'GET /me']);
});

it('forgets a deleted identity and does not register it again', async () => {
  const { getMe, server, listRoutes, secureValues } = setUpClient(IDENTITY);
  server.setRoute('GET /me', refuseDeleted);
  await expect(getMe()).rejects.toMatchObject({ code: 'account_deleted' });
  expect(listRoutes()).toEqual(['GET /me']);
  expect(secureValues.size).toBe(0);
});

it('browses on without a token after the account was deleted elsewhere', async () => {
  const { browse, server } = setUpClient(IDENTITY);
  server.setRoute('GET /worlds', ({ headers }) =>
    headers.has('Authorization') ? refuseDeleted() : { worlds: [], nextCursor: null },
  );
  await expect(browse()).resolves.toMatchObject({ worlds: [] });
});

it('does not register for a 401 that arrives after the deletion', async () => {
  const { apiClient, getMe, server, listRoutes } = setUpClient(IDENTITY);
  server.setRoute('DELETE /me', () => undefined);
  server.setRoute('GET /me', () => apiClient.deleteAccount().then(refuseExpired));
  await expect(getMe()).rejects.toMatchObject({ code: 'account_deleted' });
  expect(listRoutes()).toEqual(['GET /me', 'DELETE /me']);
});

it('keeps a banned identity and reports the message of the server', async () => {
  const { getMe, server, secureValues } = setUpClient(IDENTITY);
  server.setRoute('GET /me', () => createRefusal(403, 'account_banned', 'You are banned.'));
  await expect(getMe()).rejects.toThrow('You are banned.');
  expect(Object.fromEntries(secureValues)).toEqual(IDENTITY);
});

it('keeps the identity when the deletion does not reach the server', async () => {
  const { apiClient, server, secureValues } = setUpClient(IDENTITY);
  server.setConnected(false);
  await expect(apiClient.deleteAccount()).rejects.toMatchObject({ reason: 'offline' });
  expect(Object.fromEntries(secureValues)).toEqual(IDENTITY);
});

it('makes no call to delete an account that does not exist', async () => {
  const { apiClient, listRoutes } = setUpClient();
  await apiClient.deleteAccount();
  expect(listRoutes()).toEqual([]);
});

it.each([
  ['a 500', () => createRefusal(500, 'internal_error', 'Internal.')],
  ['the page of a proxy', () => new Response('<h1>Forbidden</h1>', { status: 403 })],
])('treats %s as an unavailable server', async (_, handler) => {
  const { browse, server } = setUpClient();
  server.setRoute('GET /worlds', handler);
  await expect(browse()).rejects.toMatchObject({ reason: 'server-error' });
});

it.each(['sessionToken', 'deviceId'])(
  'registers no second identity while %s cannot be read',
  async (lockedKey) => {
    const { getMe, server, secureValues } = setUpClient(IDENTITY);
    server.setRoute('GET /me', refuseExpired);
    jest.spyOn(secureValues, 'get').mockImplementation((key) => {
      if (key === lockedKey) {
        throw new Error('User interaction is not allowed');
      }
      return Object.fromEntries(secureValues)[key];
    });
    await expect(getMe()).rejects.toThrow('User interaction is not allowed');
    expect(server.listRequests('POST /auth/device')).toEqual([]);
    expect(Object.fromEntries(secureValues)).toEqual(IDENTITY);
  },
);
