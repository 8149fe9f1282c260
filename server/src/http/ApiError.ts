import { STATUS_BY_ERROR_CODE, type ErrorCode } from './schemas.js';

export const NOT_FOUND_MESSAGE = 'We could not find what you asked for.';
export const INVALID_REQUEST_MESSAGE =
  'We could not understand that request. Update the app and try again.';

interface ApiErrorOptions extends ErrorOptions {
  /** The input that the message is about. */
  field?: string;
}

/** An error whose `code`, `message` and `field` are sent to the client. Its `cause` is never sent. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly field?: string;

  constructor(code: ErrorCode, message: string, options?: ApiErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.field = options?.field;
  }
}
