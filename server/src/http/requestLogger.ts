import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response, error) =>
      error || response.statusCode >= 500 ? 'error' : 'info',
    // Headers are left out: those of a request hold credentials, and those of a response are constant.
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl, ip }: Request) => ({ method, url: originalUrl, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}
