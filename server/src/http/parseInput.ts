import type { Request } from 'express';
import { ApiError, INVALID_REQUEST_MESSAGE, NOT_FOUND_MESSAGE } from './ApiError.js';
import type { Operation } from './operation.js';

/** Validates a request against `schema`. The error names the first invalid field. */
export function parseInput(schema: Operation['input'], request: Request, body: unknown): object {
  const { params, query, headers } = request;
  const { data, error } = schema.safeParse(
    { params, query, headers, body },
    // A rule that a user can break has a message of its own, which takes precedence.
    { error: () => INVALID_REQUEST_MESSAGE },
  );
  if (!error) {
    return data;
  }
  const [section, field] = error.issues[0]?.path ?? [];
  if (section === 'params') {
    throw new ApiError('not_found', NOT_FOUND_MESSAGE);
  }
  throw new ApiError('invalid_request', error.issues[0]?.message ?? INVALID_REQUEST_MESSAGE, {
    field: field?.toString(),
  });
}
