import type { ApiSchemas } from './apiTypes';

export type UnavailabilityReason = 'offline' | 'timeout' | 'server-error' | 'not-configured';

/** The server gave no verdict on the request, so the same request can succeed later. */
export class ServerUnavailableError extends Error {
  constructor(
    readonly reason: UnavailabilityReason,
    options?: ErrorOptions,
  ) {
    super(`The server is unavailable: ${reason}`, options);
  }
}

/** A 4xx response. Its `message` is written for users. */
export class ServerRefusalError extends Error {
  readonly code: ApiSchemas['ErrorCode'];
  /** The input that `message` is about. */
  readonly field?: string;

  constructor({ code, message, field }: ApiSchemas['ErrorResponse']['error']) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiSchemas['ErrorCode'][]): boolean {
  return error instanceof ServerRefusalError && codes.includes(error.code);
}
