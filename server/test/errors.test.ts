import express from 'express';
import { describe, expect, it } from 'vitest';
import { handleError } from '../src/http/errorHandlers.js';
import { createRequestLogger } from '../src/http/requestLogger.js';
import { createHttpClient, createMemoryLogger, startApp } from './support/app.js';

async function startFailingApp() {
  const { logger, getLog } = createMemoryLogger();
  const app = express()
    .use(createRequestLogger(logger))
    .get('/', () => Promise.reject(new Error('internal detail')))
    .use(handleError);
  return { client: await createHttpClient(app), getLog };
}

describe('error responses', () => {
  it.each([
    ['get', '/unknown'],
    ['get', '/%zz'],
    ['post', '/health'],
  ] as const)('returns not_found for %s %s', async (method, path) => {
    const { client } = await startApp();

    await client[method](path).expect(404, {
      error: { code: 'not_found', message: 'We could not find what you asked for.' },
    });
  });

  it('returns internal_error without the details of an unexpected error', async () => {
    const { client } = await startFailingApp();

    await client.get('/').expect(500, {
      error: {
        code: 'internal_error',
        message: 'Something went wrong on our side. Please try again.',
      },
    });
  });

  it('logs the details of an unexpected error at the error level', async () => {
    const { client, getLog } = await startFailingApp();

    await client.get('/');

    await expect.poll(getLog).toMatch(/"level":50.*internal detail/);
  });
});
