import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as authSchemas from '../src/auth/schemas.js';
import * as challengeSchemas from '../src/challenge/schemas.js';
import * as creatorSchemas from '../src/creators/schemas.js';
import * as healthSchemas from '../src/health/schemas.js';
import type { Access, Operation } from '../src/http/operation.js';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../src/http/schemas.js';
import * as moderationSchemas from '../src/moderation/schemas.js';
import * as publishSchemas from '../src/worlds/publishSchemas.js';
import * as worldSchemas from '../src/worlds/schemas.js';

const SCHEMA_MODULES: Record<string, unknown>[] = [
  healthSchemas,
  authSchemas,
  creatorSchemas,
  worldSchemas,
  publishSchemas,
  moderationSchemas,
  challengeSchemas,
];

const OPERATIONS = SCHEMA_MODULES.flatMap((schemaModule) => Object.entries(schemaModule))
  .filter(([exportName]) => exportName.endsWith('Operation'))
  .map(([, operation]) => operation as Operation)
  .sort((first, second) => first.path.localeCompare(second.path, 'en'));

const TOKEN_ERRORS: ErrorCode[] = ['token_invalid', 'token_expired', 'account_deleted'];
const ERRORS_BY_ACCESS: Record<Access, ErrorCode[]> = {
  public: [],
  viewer: TOKEN_ERRORS,
  account: ['token_missing', ...TOKEN_ERRORS],
  member: ['token_missing', ...TOKEN_ERRORS, 'account_banned'],
  staff: ['token_missing', ...TOKEN_ERRORS, 'account_banned', 'forbidden'],
};

function listErrorCodes({ access, input, rateLimit, isUpload, errors = [] }: Operation) {
  const { params, query, headers, body } = input.shape;
  const impliedErrors: (ErrorCode | false | undefined)[] = [
    (query ?? headers ?? body) && 'invalid_request',
    params && 'not_found',
    body && 'too_large',
    isUpload && 'invalid_file',
    rateLimit && 'rate_limited',
    'internal_error',
  ];
  return [...ERRORS_BY_ACCESS[access], ...errors, ...impliedErrors.filter((code) => !!code)];
}

function describeResponses(operation: Operation): RouteConfig['responses'] {
  const { status, schema, mediaType } = operation.response;
  const content = mediaType
    ? { [mediaType]: { schema: { type: 'string' as const } } }
    : schema && { 'application/json': { schema } };
  const responses: RouteConfig['responses'] = { [status]: { description: 'Success.', content } };

  const errorCodes = listErrorCodes(operation);
  for (const errorStatus of errorCodes.map((code) => STATUS_BY_ERROR_CODE[code])) {
    responses[errorStatus] = {
      description: errorCodes
        .filter((code) => STATUS_BY_ERROR_CODE[code] === errorStatus)
        .join(', '),
      content:
        mediaType === 'text/html'
          ? content
          : { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

function describeSecurity(access: Access): RouteConfig['security'] {
  if (access === 'public') {
    return [];
  }
  return access === 'viewer' ? [{}, { sessionToken: [] }] : [{ sessionToken: [] }];
}

function describeOperation(operation: Operation): RouteConfig {
  const { operationId, method, path, summary, description, access, isUpload } = operation;
  const { params, query, headers, body } = operation.input.shape;
  const bodyMediaType = isUpload ? 'multipart/form-data' : 'application/json';
  return {
    operationId,
    method,
    path,
    summary,
    description,
    security: describeSecurity(access),
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    },
    responses: describeResponses(operation),
  };
}

export function createOpenApiDocument() {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'sessionToken',
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    ...OPERATIONS.map((operation) => ({
      type: 'route' as const,
      route: describeOperation(operation),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Terraquill API', version: '0.2.0' },
  });
}
