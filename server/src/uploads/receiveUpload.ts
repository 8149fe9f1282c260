import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, INVALID_REQUEST_MESSAGE } from '../http/ApiError.js';
import { limitBody } from '../http/limitBody.js';
import {
  createLimitError,
  MAXIMUM_THUMBNAIL_BYTE_LENGTH,
  MAXIMUM_ZIP_BYTE_LENGTH,
} from './limits.js';
import { UploadedFile } from './schemas.js';
import { createTemporaryFileName } from './temporaryFiles.js';

const FORM_OVERHEAD_BYTE_LENGTH = 32 * 1024;
const BODY_LIMIT = {
  maximumByteLength:
    MAXIMUM_ZIP_BYTE_LENGTH + MAXIMUM_THUMBNAIL_BYTE_LENGTH + FORM_OVERHEAD_BYTE_LENGTH,
  createError: (): ApiError => createLimitError('zip'),
};

// The files go to the system's temporary directory under random names, so slow or numerous uploads
// take no memory. Multer removes them itself when it fails.
const parseForm = promisify(
  multer({
    storage: multer.diskStorage({
      filename: (_request, _file, callback) => {
        callback(null, createTemporaryFileName());
      },
    }),
    limits: {
      fileSize: MAXIMUM_ZIP_BYTE_LENGTH,
      fieldSize: 2048,
      fieldNestingDepth: 0,
      parts: 12,
    },
  }).fields([
    { name: 'file', maxCount: 1 },
    { name: 'thumbnail', maxCount: 1 },
  ]),
);

function convertFormError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createLimitError(error.field === 'thumbnail' ? 'thumbnail' : 'zip');
  }
  const isDiskError = error instanceof Error && 'syscall' in error;
  return isDiskError ? error : new ApiError('invalid_request', INVALID_REQUEST_MESSAGE);
}

/** Calls `handleForm` with the fields and files of a multipart body, and then removes the files. */
export async function receiveUpload<Result>(
  request: Request,
  response: Response,
  handleForm: (form: object) => Promise<Result>,
): Promise<Result> {
  await limitBody(request, response, BODY_LIMIT, () =>
    parseForm(request, response).catch((error: unknown) => {
      throw convertFormError(error);
    }),
  );

  const files = Object.values(
    (request.files ?? {}) as Record<string, Express.Multer.File[]>,
  ).flat();
  try {
    const fileEntries = files.map(
      ({ fieldname, path, size }) => [fieldname, new UploadedFile(path, size)] as const,
    );
    return await handleForm({ ...(request.body as object), ...Object.fromEntries(fileEntries) });
  } finally {
    await Promise.all(files.map((file) => rm(file.path, { force: true })));
  }
}
