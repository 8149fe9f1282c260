import type { z } from 'zod';
import type { Creator } from '../creators/repository.js';
import type { ErrorCode } from './schemas.js';

/**
 * Who may call an operation:
 * - `public`: anyone; a token is ignored.
 * - `viewer`: anyone; a token personalises the response, so an unusable one is refused.
 * - `account`: a registered creator, banned or not.
 * - `member`: a registered creator who is not banned.
 * - `staff`: a member with the moderator flag.
 */
export type Access = 'public' | 'viewer' | 'account' | 'member' | 'staff';

/** What authorization leaves in `response.locals`. */
export interface CallerLocals {
  caller?: Creator;
}

export type RateLimitName = 'registration' | 'upload' | 'report' | 'codeLookup';

type InputShape = Partial<Record<'params' | 'query' | 'headers' | 'body', z.ZodObject>>;

/** The one declaration of a route. It validates requests and generates the OpenAPI operation. */
export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** An OpenAPI path template, such as `/worlds/{id}`. */
  path: string;
  summary: string;
  description?: string;
  access: Access;
  rateLimit?: RateLimitName;
  /** The body is multipart/form-data with the files `file` and `thumbnail`, rather than JSON. */
  isUpload?: boolean;
  input: z.ZodObject<InputShape>;
  /** With `schema` the body is JSON. With `mediaType` the handler sends the body itself. */
  response: { status: 200 | 201 | 204; schema?: z.ZodType; mediaType?: string };
  /** The errors that the fields above do not imply. */
  errors?: ErrorCode[];
}
