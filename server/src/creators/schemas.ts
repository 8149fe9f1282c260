import { z } from 'zod';
import { streakSchema } from '../challenge/schemas.js';
import type { Operation } from '../http/operation.js';
import { idParamsSchema, idSchema } from '../http/schemas.js';
import { createPublicTextSchema } from '../text/publicText.js';

export const meSchema = z
  .object({
    id: idSchema,
    displayName: z.string().nullable().meta({ description: 'Null until the user chooses one.' }),
    creatorName: z
      .string()
      .meta({ description: 'What others see: displayName, or a default such as Mapmaker 41.' }),
    isModerator: z.boolean(),
    isBanned: z.boolean(),
    streak: streakSchema,
  })
  .meta({ id: 'Me' });

export type Me = z.infer<typeof meSchema>;

const creatorSchema = z
  .object({
    id: idSchema,
    creatorName: z.string(),
    worldCount: z.int().meta({ description: 'Listed worlds only.' }),
    likes: z.int().meta({ description: 'The sum over the listed worlds.' }),
    isMine: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Creator' });

const blockedCreatorSchema = z
  .object({ id: idSchema, creatorName: z.string() })
  .meta({ id: 'BlockedCreator' });

export const getMeOperation = {
  operationId: 'getMe',
  method: 'get',
  path: '/me',
  summary: "Get the caller's account",
  access: 'account',
  input: z.object({}),
  response: { status: 200, schema: meSchema },
} satisfies Operation;

export const updateMeOperation = {
  operationId: 'updateMe',
  method: 'patch',
  path: '/me',
  summary: 'Set the display name, or clear it with null',
  access: 'member',
  input: z.object({
    body: z.object({ displayName: createPublicTextSchema('display name', 2, 24).nullable() }),
  }),
  response: { status: 200, schema: meSchema },
} satisfies Operation;

export const deleteMeOperation = {
  operationId: 'deleteMe',
  method: 'delete',
  path: '/me',
  summary: 'Delete the account with its worlds, likes, reports, blocks and challenge entries',
  description: 'Its tokens then give the account_deleted error.',
  access: 'account',
  input: z.object({}),
  response: { status: 204 },
} satisfies Operation;

export const getCreatorOperation = {
  operationId: 'getCreator',
  method: 'get',
  path: '/creators/{id}',
  summary: 'Get the heading of a creator page',
  access: 'viewer',
  input: z.object({ params: idParamsSchema }),
  response: { status: 200, schema: creatorSchema },
} satisfies Operation;

export const listBlocksOperation = {
  operationId: 'listBlocks',
  method: 'get',
  path: '/blocks',
  summary: 'List every creator that the caller has blocked, latest first',
  access: 'account',
  input: z.object({}),
  response: {
    status: 200,
    schema: z.object({ creators: z.array(blockedCreatorSchema) }).meta({ id: 'BlockList' }),
  },
} satisfies Operation;

export const blockCreatorOperation = {
  operationId: 'blockCreator',
  method: 'post',
  path: '/blocks',
  summary: 'Block a creator (idempotent)',
  access: 'account',
  input: z.object({ body: z.object({ creatorId: idSchema }) }),
  response: { status: 204 },
  errors: ['forbidden', 'not_found'],
} satisfies Operation;

export const unblockCreatorOperation = {
  operationId: 'unblockCreator',
  method: 'delete',
  path: '/blocks/{id}',
  summary: 'Unblock the creator with this id (idempotent)',
  access: 'account',
  input: z.object({ params: idParamsSchema }),
  response: { status: 204 },
} satisfies Operation;
