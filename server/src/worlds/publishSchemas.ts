import { z } from 'zod';
import type { Operation } from '../http/operation.js';
import { createPublicTextSchema, normalizeText } from '../text/publicText.js';
import { uploadSchema } from '../uploads/schemas.js';
import { worldSchema } from './worldSchema.js';

const MAXIMUM_TAG_COUNT = 5;

function splitTags(list: string): string[] {
  const tags = list.split(',').map((tag) => normalizeText(tag.replaceAll('#', '')).toLowerCase());
  return [...new Set(tags.filter((tag) => tag !== ''))];
}

const tagsSchema = z
  .string()
  .transform(splitTags)
  .pipe(
    z
      .array(createPublicTextSchema('tag', 2, 20))
      .max(MAXIMUM_TAG_COUNT, `A world has at most ${MAXIMUM_TAG_COUNT} tags.`),
  )
  .meta({
    description: 'Up to 5 comma-separated tags of 2 to 20 characters; stored in lower case.',
  });

const publishFormSchema = uploadSchema
  .extend({
    visibility: z
      .enum(['listed', 'unlisted'])
      .meta({ description: 'listed for Publish, unlisted for a share code only.' }),
    title: createPublicTextSchema('title', 3, 40)
      .optional()
      .meta({ description: 'Required when listed. The default is "Shared world".' }),
    tags: tagsSchema.optional(),
    acceptsRules: z
      .enum(['true', 'false'])
      .optional()
      .meta({ description: 'Must be true when listed.' }),
  })
  .refine((form) => form.visibility === 'unlisted' || form.title !== undefined, {
    path: ['title'],
    error: 'Give the world a title.',
  })
  .refine((form) => form.visibility === 'unlisted' || form.acceptsRules === 'true', {
    path: ['acceptsRules'],
    error: 'Accept the community rules to publish.',
  });

const idempotencyKeySchema = z
  .string()
  .regex(/^[\w.:-]{8,128}$/)
  .meta({ description: 'A new value, such as a UUID, for each world; the same one for a retry.' });

export const publishWorldOperation = {
  operationId: 'publishWorld',
  method: 'post',
  path: '/worlds',
  summary: 'Publish or share a world',
  description: 'A key that the caller has used before gives the world of that first request.',
  access: 'member',
  rateLimit: 'upload',
  isUpload: true,
  input: z.object({
    headers: z.object({ 'idempotency-key': idempotencyKeySchema }),
    body: publishFormSchema,
  }),
  response: { status: 201, schema: worldSchema },
  errors: ['not_found'],
} satisfies Operation;
