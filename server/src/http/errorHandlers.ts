import type { ErrorRequestHandler, Response } from 'express';
import { ApiError, INVALID_REQUEST_MESSAGE, NOT_FOUND_MESSAGE } from './ApiError.js';
import type { ErrorResponse } from './schemas.js';

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', NOT_FOUND_MESSAGE);
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express marks an undecodable path or JSON body with a status. Such an error can quote the body.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 400 || status === 415) {
    return error instanceof URIError
      ? new ApiError('not_found', NOT_FOUND_MESSAGE)
      : new ApiError('invalid_request', INVALID_REQUEST_MESSAGE);
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Please try again.', {
    cause: error,
  });
}

/** Returns a handler that sets the status of any error and leaves the body to `sendBody`. */
export function createErrorHandler(
  sendBody: (response: Response, error: ApiError) => void,
): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      // Express's default handler closes the connection, which marks the response as incomplete.
      next(error);
      return;
    }
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      // pino-http adds response.err, with its causes, to the request's log entry.
      response.err = apiError;
    }
    sendBody(response.status(apiError.status), apiError);
  };
}

export const handleError = createErrorHandler((response, { code, message, field }) => {
  response.type('json').json({ error: { code, message, field } } satisfies ErrorResponse);
});
