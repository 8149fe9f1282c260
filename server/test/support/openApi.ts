import { Ajv2020 } from 'ajv/dist/2020.js';
import type { Response } from 'supertest';
import { expect } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };

// Strict mode would reject the OpenAPI keywords that surround the JSON schemas.
const validator = new Ajv2020({ strict: false }).addSchema(openApiDocument, 'openapi');

/** Fails unless openapi.json declares the status and body of `response` for the operation. */
export function expectDocumentedResponse(method: string, path: string, response: Response) {
  const pointer = [
    'paths',
    path,
    method,
    'responses',
    String(response.status),
    'content',
    response.type,
    'schema',
  ]
    .map((segment) => segment.replaceAll('/', '~1'))
    .join('/');
  const isValid = validator.validate(`openapi#/${pointer}`, response.body);
  expect(isValid, validator.errorsText()).toBe(true);
}
