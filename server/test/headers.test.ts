import { describe, expect, it } from 'vitest';
import { startApp } from './support/app.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';

describe('response headers', () => {
  it('include the security headers', async () => {
    const { client } = await startApp();

    await client.get('/health').expect('X-Content-Type-Options', 'nosniff');
  });

  it('allow a configured origin', async () => {
    const { client } = await startApp({ corsOrigins: [PREVIEW_ORIGIN] });

    await client
      .get('/health')
      .set('Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Allow-Origin', PREVIEW_ORIGIN);
  });

  it('allow the Authorization header in a preflight request', async () => {
    const { client } = await startApp({ corsOrigins: [PREVIEW_ORIGIN] });

    await client
      .options('/health')
      .set('Origin', PREVIEW_ORIGIN)
      .set('Access-Control-Request-Method', 'GET')
      .set('Access-Control-Request-Headers', 'authorization')
      .expect('Access-Control-Allow-Origin', PREVIEW_ORIGIN)
      .expect('Access-Control-Allow-Headers', 'authorization')
      .expect(204);
  });

  it.each([{ corsOrigins: [] }, { corsOrigins: ['https://example.com'] }])(
    'do not allow an origin outside $corsOrigins',
    async ({ corsOrigins }) => {
      const { client } = await startApp({ corsOrigins });

      const response = await client.get('/health').set('Origin', PREVIEW_ORIGIN);

      expect(response.headers).not.toHaveProperty('access-control-allow-origin');
    },
  );
});
