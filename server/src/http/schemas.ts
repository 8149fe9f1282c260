import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  token_missing: 401,
  token_invalid: 401,
  token_expired: 401,
  account_deleted: 401,
  account_banned: 403,
  forbidden: 403,
  not_found: 404,
  challenge_ended: 409,
  too_large: 413,
  invalid_file: 422,
  challenge_rules_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({
  id: 'ErrorCode',
  description:
    'After token_missing, token_invalid or token_expired, register the device again and retry. ' +
    'After account_deleted, discard the token and the device ID instead.',
});

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: 'Text that the app can show to the user.' }),
      field: z.string().optional().meta({ description: 'The input that the message is about.' }),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
