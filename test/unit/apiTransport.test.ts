import { ApiClient } from '../../src/api/apiClient';
import type { ApiTransport } from '../../src/api/apiTransport';
import { fetchWorldZip } from '../../src/api/communityQueries';
import { createUploadOptions } from '../../src/api/worldUpload';
import { FAKE_SERVER_URL } from '../fakes/fakeApiServer';
import { createCommunityWorld } from '../fakes/testCommunity';

const WORLD = createCommunityWorld('keys', {
  fileUrl: 'https://files.test/keys.zip',
  fileByteLength: 4_000_000,
});

function setUpClient(respond: ApiTransport['fetch']) {
  const abortController = new AbortController();
  const createSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(abortController.signal);
  const fetch = jest.fn(respond);
  const apiClient = new ApiClient({
    baseUrl: FAKE_SERVER_URL,
    fetch,
    generateDeviceId: () => 'device-1',
    secureStorage: {
      getItem: () => Promise.resolve('stored-value'),
      setItem: () => Promise.resolve(),
      removeItem: () => Promise.resolve(),
    },
  });
  return { apiClient, fetch, createSignal, expireTimeout: () => abortController.abort() };
}

const respondWithJson = () => Promise.resolve(new Response('{}'));
const respondWithBytes = (byteCount: number) =>
  Promise.resolve(new Response(new Uint8Array(byteCount)));

afterEach(() => jest.restoreAllMocks());

it('aborts a call after 10 seconds', async () => {
  const { apiClient, createSignal, expireTimeout } = setUpClient(
    (_, { signal }) =>
      new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        expireTimeout();
      }),
  );
  const call = apiClient.callPublic((client) => client.GET('/health'));
  await expect(call).rejects.toMatchObject({ reason: 'timeout' });
  expect(createSignal).toHaveBeenCalledWith(10_000);
});

it('gives an upload 25 seconds for each megabyte', async () => {
  const { apiClient, createSignal } = setUpClient(respondWithJson);
  const upload = { file: new Blob(), thumbnail: new Blob(), byteCount: 2_000_000, revisionKey: '' };
  const options = createUploadOptions(upload, { date: '2027-01-05' });
  await apiClient.callSignedIn((client) => client.POST('/challenge/submit', { ...options }));
  expect(createSignal).toHaveBeenCalledWith(50_000);
});

it('gives a download 25 seconds for each megabyte', async () => {
  const { apiClient, createSignal } = setUpClient(() => respondWithBytes(WORLD.fileByteLength));
  await fetchWorldZip(apiClient, WORLD);
  expect(createSignal).toHaveBeenCalledWith(100_000);
});

it('downloads from the configured server, without the token', async () => {
  const { apiClient, fetch } = setUpClient(() => respondWithBytes(WORLD.fileByteLength));
  await fetchWorldZip(apiClient, WORLD);
  const [[request]] = fetch.mock.calls;
  expect(request.url).toBe(`${FAKE_SERVER_URL}/worlds/keys/file`);
  expect(request.headers.has('Authorization')).toBe(false);
});

it('follows no redirect with the token', async () => {
  const { apiClient, fetch } = setUpClient(respondWithJson);
  await apiClient.callSignedIn((client) => client.GET('/me'));
  expect(fetch.mock.calls[0][1].redirect).toBe('error');
});

it('reports a truncated download as a lost connection', async () => {
  const { apiClient } = setUpClient(() => respondWithBytes(1000));
  await expect(fetchWorldZip(apiClient, WORLD)).rejects.toMatchObject({ reason: 'offline' });
});

it('reports a download that the timeout truncated as a timeout', async () => {
  const { apiClient, expireTimeout } = setUpClient(() => {
    expireTimeout();
    return respondWithBytes(1000);
  });
  await expect(fetchWorldZip(apiClient, WORLD)).rejects.toMatchObject({ reason: 'timeout' });
});
