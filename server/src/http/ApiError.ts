import type { ErrorCode } from './schemas.js';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  not_found: 404,
  internal_error: 500,
  database_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. Its `cause` is never sent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
