import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { setUpPostgresApi } from './support/api.js';
import { ApiClient, expectError } from './support/apiClient.js';
import { startServerProcess } from './support/entryPoint.js';
import { createImage, createZip } from './support/worldZip.js';

const MEGABYTE = 1024 * 1024;
const FORM_TYPE = 'multipart/form-data; boundary=b';
const FORM_START = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const { startApi, databaseUrl } = setUpPostgresApi();

/** Sends `content` as the start of a body that never ends, and returns the response's status. */
async function sendUnfinishedBody(
  client: ApiClient,
  path: string,
  headers: Record<string, string | number>,
  content: string,
) {
  const upload = request(`${client.baseUrl}${path}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${String(client.token)}`, ...headers },
  }).on('error', () => undefined);
  upload.write(content);
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  upload.destroy();
  return response.statusCode;
}

async function readPeakMemory(processId: number | undefined) {
  const status = await readFile(`/proc/${String(processId)}/status`, 'utf8');
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)?.[1]) * 1024;
}

describe('an over-limit body is refused before its end', () => {
  it.each([
    [
      'JSON of a declared length',
      '/blocks',
      { 'Content-Type': 'application/json', 'Content-Length': 500 * MEGABYTE },
      '{',
    ],
    ['chunked JSON', '/blocks', { 'Content-Type': 'application/json' }, ' '.repeat(5000)],
    [
      'a chunked upload',
      '/worlds',
      { 'Content-Type': FORM_TYPE },
      FORM_START.padEnd(11 * MEGABYTE + 33 * 1024, 'a'),
    ],
  ])('when it is %s', async (_, path, headers, content) => {
    const api = await startApi();

    expect(await sendUnfinishedBody(await api.register(), path, headers, content)).toBe(413);
    await expect.poll(() => api.listFiles(), { timeout: 10_000 }).toEqual([]);
  });
});

// The peak of the resident memory comes from /proc.
describe.runIf(process.platform === 'linux')('a server with a heap of 128 MB', () => {
  it('refuses 24 simultaneous over-limit uploads within 150 MB of further memory', async () => {
    const { directory } = await startApi();
    const server = await startServerProcess({
      DATABASE_URL: databaseUrl,
      FILES_DIRECTORY: directory,
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-old-space-size=128`,
    });
    const creator = await new ApiClient(server.baseUrl).register();
    const createSaveZip = (json: Buffer | string) =>
      createZip({ 'save1/map.wbox': deflateSync(json, { level: 1 }) });
    const forms = [
      { file: await createSaveZip(Buffer.alloc(200 * MEGABYTE, ' ')) },
      { file: await createSaveZip(`{"tileArray":[[${'0,'.repeat(10_000_000)}0]]}`) },
      { file: Buffer.alloc(10 * MEGABYTE + 1) },
      { thumbnail: await createImage(8000).webp({ lossless: true, effort: 0 }).toBuffer() },
    ];
    await creator.publishWorld();
    const initialPeak = await readPeakMemory(server.processId);

    const responses = await Promise.all(
      forms.flatMap((form) => Array.from({ length: 6 }, () => creator.sendWorld(form))),
    );

    for (const response of responses) {
      expectError(response, 'too_large');
    }
    expect((await readPeakMemory(server.processId)) - initialPeak).toBeLessThan(150 * MEGABYTE);
    expect((await creator.sendWorld()).status).toBe(201);
  });
});
