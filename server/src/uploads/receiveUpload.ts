import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, INVALID_REQUEST_MESSAGE } from '../http/ApiError.js';
import {
  createLimitError,
  MAXIMUM_THUMBNAIL_BYTE_LENGTH,
  MAXIMUM_ZIP_BYTE_LENGTH,
} from './limits.js';
import { UploadedFile } from './schemas.js';

const FORM_OVERHEAD_BYTE_LENGTH = 32 * 1024;
const MAXIMUM_REQUEST_BYTE_LENGTH =
  MAXIMUM_ZIP_BYTE_LENGTH + MAXIMUM_THUMBNAIL_BYTE_LENGTH + FORM_OVERHEAD_BYTE_LENGTH;

// The files go to the system's temporary directory under random names, so slow or numerous uploads
// take no memory. Multer removes them itself when it fails.
const parseForm = promisify(
  multer({
    storage: multer.diskStorage({}),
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
  // Multer reads an oversized body to its end before it reports the error.
  if (Number(request.get('Content-Length')) > MAXIMUM_REQUEST_BYTE_LENGTH) {
    throw createLimitError('zip');
  }
  try {
    await parseForm(request, response);
  } catch (error) {
    throw convertFormError(error);
  }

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
