import { z } from 'zod';
import type { Operation } from '../http/operation.js';
import { idParamsSchema } from '../http/schemas.js';
import { cursorSchema } from './cursor.js';
import { worldPageSchema, worldSchema } from './worldSchema.js';

const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

const codeParamsSchema = z.object({
  code: z.string().meta({ description: 'In any case, with spaces, or inside a pasted link.' }),
});

const likeStateSchema = z
  .object({ likes: z.int(), isLiked: z.boolean() })
  .meta({ id: 'LikeState' });

export const listWorldsOperation = {
  operationId: 'listWorlds',
  method: 'get',
  path: '/worlds',
  summary: 'List or search the listed worlds',
  access: 'viewer',
  input: z.object({
    query: pageQuerySchema.extend({
      tab: z.enum(['staff', 'new', 'top']).default('new'),
      search: z
        .string()
        .max(100, 'A search has at most 100 characters.')
        .optional()
        .meta({ description: "Keeps the tab's worlds whose title or tags contain every word." }),
    }),
  }),
  response: { status: 200, schema: worldPageSchema },
} satisfies Operation;

export const listMyWorldsOperation = {
  operationId: 'listMyWorlds',
  method: 'get',
  path: '/me/worlds',
  summary: "List the caller's listed and unlisted worlds, newest first",
  access: 'account',
  input: z.object({ query: pageQuerySchema }),
  response: { status: 200, schema: worldPageSchema },
} satisfies Operation;

export const listCreatorWorldsOperation = {
  operationId: 'listCreatorWorlds',
  method: 'get',
  path: '/creators/{id}/worlds',
  summary: "List a creator's listed worlds, newest first",
  access: 'viewer',
  input: z.object({ params: idParamsSchema, query: pageQuerySchema }),
  response: { status: 200, schema: worldPageSchema },
} satisfies Operation;

export const getWorldOperation = {
  operationId: 'getWorld',
  method: 'get',
  path: '/worlds/{id}',
  summary: 'Get a world',
  access: 'viewer',
  input: z.object({ params: idParamsSchema }),
  response: { status: 200, schema: worldSchema },
} satisfies Operation;

export const unpublishWorldOperation = {
  operationId: 'unpublishWorld',
  method: 'delete',
  path: '/worlds/{id}',
  summary: "Delete one of the caller's worlds with its code and files",
  access: 'account',
  input: z.object({ params: idParamsSchema }),
  response: { status: 204 },
  errors: ['forbidden'],
} satisfies Operation;

export const likeWorldOperation = {
  operationId: 'likeWorld',
  method: 'post',
  path: '/worlds/{id}/like',
  summary: 'Like a world (idempotent)',
  access: 'member',
  input: z.object({ params: idParamsSchema }),
  response: { status: 200, schema: likeStateSchema },
} satisfies Operation;

export const unlikeWorldOperation = {
  ...likeWorldOperation,
  operationId: 'unlikeWorld',
  method: 'delete',
  summary: 'Withdraw a like (idempotent)',
} satisfies Operation;

export const getWorldFileOperation = {
  operationId: 'getWorldFile',
  method: 'get',
  path: '/worlds/{id}/file',
  summary: 'Download the world zip. That of a challenge entry is refused until its day ends.',
  access: 'public',
  input: z.object({ params: idParamsSchema }),
  response: { status: 200, mediaType: 'application/zip' },
  errors: ['forbidden'],
} satisfies Operation;

export const getWorldThumbnailOperation = {
  ...getWorldFileOperation,
  operationId: 'getWorldThumbnail',
  path: '/worlds/{id}/thumbnail',
  summary: 'Download the thumbnail',
  response: { status: 200, mediaType: 'image/png' },
  errors: [],
} satisfies Operation;

export const getWorldByCodeOperation = {
  operationId: 'getWorldByCode',
  method: 'get',
  path: '/codes/{code}',
  summary: 'Get the world of a share code',
  access: 'viewer',
  rateLimit: 'codeLookup',
  input: z.object({ params: codeParamsSchema }),
  response: { status: 200, schema: worldSchema },
} satisfies Operation;

export const getSharePageOperation = {
  operationId: 'getSharePage',
  method: 'get',
  path: '/w/{code}',
  summary: 'Get the web page of a share link',
  access: 'public',
  rateLimit: 'codeLookup',
  input: z.object({ params: codeParamsSchema }),
  response: { status: 200, mediaType: 'text/html' },
} satisfies Operation;
