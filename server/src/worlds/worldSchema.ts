import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

const visibilitySchema = z.enum(['listed', 'unlisted', 'challenge']).meta({
  id: 'WorldVisibility',
  description:
    'Only a listed world appears in lists and search. The others are reached by code or id: ' +
    'an unlisted world was shared, and a challenge world is a leaderboard entry.',
});

export const worldSchema = z
  .object({
    id: idSchema,
    code: z.string().meta({ description: 'Six capital letters without I and O.' }),
    shareUrl: z.url().meta({ description: 'The page /w/CODE, which opens terraquill://w/CODE.' }),
    title: z.string(),
    tags: z.array(z.string()),
    creatorId: idSchema,
    creatorName: z.string(),
    likes: z.int(),
    isLiked: z.boolean().meta({ description: 'Whether the caller likes the world.' }),
    isMine: z.boolean(),
    staffPick: z.boolean(),
    hidden: z.boolean().meta({ description: 'False, because no route returns a hidden world.' }),
    visibility: visibilitySchema,
    width: z.int().meta({ description: 'In tiles, after padding.' }),
    height: z.int(),
    kingdomCount: z.int(),
    modNames: z.array(z.string()),
    fileUrl: z.url().meta({ description: 'The world zip. It needs no token.' }),
    fileByteLength: z.int(),
    thumbUrl: z
      .url()
      .meta({ description: 'A PNG of up to 1,024 pixels a side. It needs no token.' }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'CommunityWorld' });

export const worldPageSchema = z
  .object({
    worlds: z.array(worldSchema),
    nextCursor: z.string().nullable().meta({ description: 'Null on the last page.' }),
  })
  .meta({ id: 'WorldPage' });

export type Visibility = z.infer<typeof visibilitySchema>;
export type CommunityWorld = z.infer<typeof worldSchema>;
export type WorldPage = z.infer<typeof worldPageSchema>;
