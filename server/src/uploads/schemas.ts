import { z } from 'zod';

/** A temporary file. It is a class so that no text field of a form can pass for one. */
export class UploadedFile {
  constructor(
    readonly path: string,
    readonly byteLength: number,
  ) {}
}

function createFileSchema(error: string, description: string): z.ZodType<UploadedFile> {
  return z
    .instanceof(UploadedFile, { error })
    .meta({ type: 'string', format: 'binary', description });
}

export const uploadSchema = z.object({
  file: createFileSchema(
    'The world file is missing.',
    'The world zip, with exactly one save slot: at most 10 MB, and 50 MB inflated.',
  ),
  thumbnail: createFileSchema(
    'The thumbnail is missing.',
    'A PNG, JPEG or WebP image of at most 1 MB and 2,048 pixels a side.',
  ),
});

export type Upload = z.infer<typeof uploadSchema>;
