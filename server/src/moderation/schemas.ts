import { z } from 'zod';
import type { Operation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';

const reportReasonSchema = z
  .enum(['offensive', 'spam', 'stolen', 'other'], 'Choose a reason for the report.')
  .meta({ id: 'ReportReason' });

export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportWorldOperation = {
  operationId: 'reportWorld',
  method: 'post',
  path: '/worlds/{id}/report',
  summary: 'Report a world (idempotent)',
  description: 'Reports from three creators hide the world until staff review it.',
  access: 'member',
  rateLimit: 'report',
  input: z.object({ params: idParamsSchema, body: z.object({ reason: reportReasonSchema }) }),
  response: { status: 204 },
  errors: ['forbidden'],
} satisfies Operation;

export const reportCreatorOperation = {
  ...reportWorldOperation,
  operationId: 'reportCreator',
  path: '/creators/{id}/report',
  summary: 'Report a creator (idempotent)',
  description: "The report goes to the staff's review queue.",
} satisfies Operation;

export const hideWorldOperation = {
  operationId: 'hideWorld',
  method: 'post',
  path: '/worlds/{id}/hide',
  summary: 'Hide a world (staff only, idempotent)',
  access: 'staff',
  input: z.object({ params: idParamsSchema }),
  response: { status: 204 },
} satisfies Operation;
