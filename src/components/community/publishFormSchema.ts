import { z } from 'zod';

export const MAXIMUM_TITLE_LENGTH = 40;
export const MAXIMUM_TAG_COUNT = 5;

export function splitTags(text: string): string[] {
  const tags = text.split(/[,#]/).map((tag) => tag.trim().toLowerCase());
  return [...new Set(tags.filter((tag) => tag !== ''))];
}

const TITLE_MESSAGE = `A title has 3 to ${MAXIMUM_TITLE_LENGTH} characters.`;

export const publishFormSchema = z.object({
  title: z.string().trim().min(3, TITLE_MESSAGE).max(MAXIMUM_TITLE_LENGTH, TITLE_MESSAGE),
  tags: z
    .string()
    .refine(
      (text) => splitTags(text).length <= MAXIMUM_TAG_COUNT,
      `A world has at most ${MAXIMUM_TAG_COUNT} tags.`,
    )
    .refine(
      (text) => splitTags(text).every(({ length }) => length >= 2 && length <= 20),
      'A tag has 2 to 20 characters. Put commas between tags.',
    ),
  acceptsRules: z.boolean().refine(Boolean, 'Accept the community rules to publish.'),
});

export type PublishFormValues = z.infer<typeof publishFormSchema>;
