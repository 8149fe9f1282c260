import { promisify } from 'node:util';
import { json, type Request, type RequestHandler, type Response } from 'express';
import { ApiError } from './ApiError.js';
import { limitBody } from './limitBody.js';

const BODY_LIMIT = {
  maximumByteLength: 4096,
  createError: (): ApiError => new ApiError('too_large', 'That request is too large.'),
};

const jsonParser: RequestHandler = json({ limit: BODY_LIMIT.maximumByteLength, inflate: false });
const parseJson = promisify(jsonParser);

export async function receiveJson(request: Request, response: Response): Promise<unknown> {
  await limitBody(request, response, BODY_LIMIT, () => parseJson(request, response));
  return request.body;
}
