import type { Request, Response } from 'express';

/**
 * Runs `parseBody`, and rejects with the result of `createError` as soon as the body is known to
 * exceed `maximumByteLength`. The parsers themselves read such a body to its end before they report it.
 */
export async function limitBody(
  request: Request,
  response: Response,
  limit: { maximumByteLength: number; createError: () => Error },
  parseBody: () => Promise<void>,
): Promise<void> {
  if (Number(request.get('Content-Length')) > limit.maximumByteLength) {
    throw limit.createError();
  }
  await new Promise<void>((resolve, reject) => {
    let byteLength = 0;
    function countBytes(chunk: Buffer): void {
      byteLength += chunk.length;
      if (byteLength > limit.maximumByteLength) {
        request.off('data', countBytes);
        // A chunked body may never end. Destroying the request makes the parser delete its files.
        response.set('Connection', 'close').once('close', () => request.destroy());
        reject(limit.createError());
      }
    }
    parseBody().then(resolve, reject);
    request.on('data', countBytes);
  });
}
