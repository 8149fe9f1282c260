import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorResponseSchema } from '../http/schemas.js';

const healthResponseSchema = z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' });

export type HealthResponse = z.infer<typeof healthResponseSchema>;

export const getHealthOperation = {
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can query its database',
  responses: {
    200: {
      description: 'The database answered.',
      content: { 'application/json': { schema: healthResponseSchema } },
    },
    503: {
      description: 'The database is unreachable or did not answer in time.',
      content: { 'application/json': { schema: errorResponseSchema } },
    },
  },
} satisfies RouteConfig;
