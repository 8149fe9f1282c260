import { z } from 'zod';
import { meSchema } from '../creators/schemas.js';
import type { Operation } from '../http/operation.js';

const deviceIdSchema = z
  .string()
  .regex(/^[\w-]{32,128}$/)
  .meta({ description: 'A random secret that the app generates once, such as a UUID.' });

export const registerDeviceOperation = {
  operationId: 'registerDevice',
  method: 'post',
  path: '/auth/device',
  summary: 'Exchange a device ID for a session token',
  description: 'The first call creates the creator. Later calls give a new token for the same one.',
  access: 'public',
  rateLimit: 'registration',
  input: z.object({ body: z.object({ deviceId: deviceIdSchema }) }),
  response: {
    status: 200,
    schema: z.object({ token: z.string(), me: meSchema }).meta({ id: 'Session' }),
  },
} satisfies Operation;
