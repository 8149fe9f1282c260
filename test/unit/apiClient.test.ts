import { createServer } from 'node:http';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApiClient } from '../../src/api/apiClient';

const server = createServer((request, response) => {
  if (request.url === '/health') {
    response.setHeader('Content-Type', 'application/json').end('{"status":"ok"}');
  }
});

function getServerUrl() {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.restoreAllMocks());
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

it('returns the parsed response', async () => {
  const { data } = await createApiClient(getServerUrl()).GET('/health');
  expect(data).toEqual({ status: 'ok' });
});

it('aborts a request after 10 seconds without a response', async () => {
  const shortTimeoutSignal = AbortSignal.timeout(20);
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(shortTimeoutSignal);
  const request = createApiClient(`${getServerUrl()}/unresponsive`).GET('/health');
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(createTimeoutSignal).toHaveBeenCalledWith(10_000);
});
