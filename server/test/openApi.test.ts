import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../scripts/openApiDocument.js';
import { startApp } from './support/app.js';
import { createTestDatabase } from './support/database.js';
import { expectDocumentedResponse } from './support/openApi.js';

describe('openapi.json', () => {
  it('equals the document generated from the zod schemas', () => {
    expect(openApiDocument).toEqual(createOpenApiDocument());
  });

  it('describes the 200 response of GET /health', async () => {
    const { client } = await startApp({ databaseUrl: await createTestDatabase() });

    expectDocumentedResponse('GET', '/health', await client.get('/health').expect(200));
  });

  it('describes the 503 response of GET /health', async () => {
    const { client } = await startApp();

    expectDocumentedResponse('GET', '/health', await client.get('/health').expect(503));
  });
});
