import { z } from 'zod';
import type { Operation } from '../http/operation.js';

export const getHealthOperation = {
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the server can query its database',
  access: 'public',
  input: z.object({}),
  response: {
    status: 200,
    schema: z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' }),
  },
  errors: ['database_unavailable'],
} satisfies Operation;
