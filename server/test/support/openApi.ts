import { Ajv2020 } from 'ajv/dist/2020.js';
import { expect } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import type { ErrorResponse } from '../../src/http/schemas.js';

type Responses = Partial<Record<string, { description: string; content?: object }>>;
type Paths = Record<string, Partial<Record<string, { responses: Responses }>>>;

/** Closes each object schema, so that an undocumented field fails too. */
function forbidAdditionalProperties(_key: string, value: unknown): unknown {
  const hasProperties = typeof value === 'object' && value !== null && 'properties' in value;
  return hasProperties ? { ...value, additionalProperties: false } : value;
}

const closedDocument = JSON.parse(JSON.stringify(openApiDocument), forbidAdditionalProperties) as {
  paths: Paths;
};

// Strict mode would reject the OpenAPI keywords that surround the JSON schemas.
const validator = new Ajv2020({ strict: false, validateFormats: false }).addSchema(
  closedDocument,
  'openapi',
);

function findPathTemplate(url: string): string {
  const [path = ''] = url.split('?');
  const isMatch = (template: string) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
  return Object.keys(closedDocument.paths).find(isMatch) ?? path;
}

/** Fails unless openapi.json declares the status, media type, body and error code of `response`. */
export function expectDocumentedResponse(
  method: string,
  url: string,
  { status, type, body }: { status: number; type: string; body: unknown },
) {
  const template = findPathTemplate(url);
  const declaration = closedDocument.paths[template]?.[method.toLowerCase()]?.responses[status];
  expect(declaration, `${method} ${template} declares no ${status}`).toBeDefined();
  expect(Object.keys(declaration?.content ?? {})).toEqual(type ? [type] : []);
  if (type !== 'application/json') {
    return;
  }

  const pointer = [
    'paths',
    template,
    method.toLowerCase(),
    'responses',
    String(status),
    'content',
    type,
  ]
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  expect(validator.validate(`openapi#/${pointer}/schema`, body), validator.errorsText()).toBe(true);
  if (status >= 400) {
    expect(declaration?.description).toContain((body as ErrorResponse).error.code);
  }
}
