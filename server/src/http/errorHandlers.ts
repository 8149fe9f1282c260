import type { NextFunction, Request, Response } from 'express';
import { ApiError } from './ApiError.js';
import type { ErrorResponse } from './schemas.js';

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'We could not find what you asked for.');
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse>,
  next: NextFunction,
): void {
  if (response.headersSent) {
    // Express's default handler closes the connection, which marks the response as incomplete.
    next(error);
    return;
  }

  const apiError =
    error instanceof ApiError
      ? error
      : new ApiError('internal_error', 'Something went wrong on our side. Please try again.', {
          cause: error,
        });
  if (apiError.status >= 500) {
    // pino-http adds response.err, with its causes, to the request's log entry.
    response.err = apiError;
  }
  response
    .status(apiError.status)
    .json({ error: { code: apiError.code, message: apiError.message } });
}
