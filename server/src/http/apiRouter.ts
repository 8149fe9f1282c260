import { Router, type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import { authorize } from '../auth/authorize.js';
import { createTokenVerifier } from '../auth/tokens.js';
import type { Creator } from '../creators/repository.js';
import type { AppDependencies } from '../dependencies.js';
import { receiveUpload } from '../uploads/receiveUpload.js';
import type { CallerLocals, Operation } from './operation.js';
import { parseInput } from './parseInput.js';
import { createRateLimiters } from './rateLimiters.js';
import { receiveJson } from './receiveJson.js';

interface CallerByAccess {
  public: undefined;
  viewer: Creator | undefined;
  account: Creator;
  member: Creator;
  staff: Creator;
}

type Input<Route extends Operation> = Omit<z.output<Route['input']>, 'caller'> & {
  caller: CallerByAccess[Route['access']];
};

type Handler<Route extends Operation> = (
  input: Input<Route>,
  response: Response,
) => Route['response'] extends { schema: infer Schema } ? Promise<z.output<Schema>> : Promise<void>;

export interface ApiRouter {
  middleware: RequestHandler;
  /** Serves `operation`: authorization, rate limit, body, validation, and then `handler`. */
  addRoute<Route extends Operation>(operation: Route, handler: Handler<Route>): void;
}

export function createApiRouter(dependencies: AppDependencies): ApiRouter {
  const router = Router();
  const rateLimiters = createRateLimiters(dependencies.config.hourlyRateLimits);
  const verifyToken = createTokenVerifier(dependencies.config.tokenSecret);

  function addRoute<Route extends Operation>(operation: Route, handler: Handler<Route>): void {
    const { method, access, rateLimit, isUpload, input } = operation;
    const route = router.route(operation.path.replace(/\{(\w+)\}/g, ':$1'));

    route[method](async (request, response: Response<unknown, CallerLocals>, next) => {
      response.locals.caller = await authorize(
        dependencies,
        verifyToken,
        access,
        request.get('Authorization'),
      );
      next();
    });
    if (rateLimit) {
      route[method](rateLimiters[rateLimit]);
    }
    route[method](async (request, response: Response<unknown, CallerLocals>) => {
      const callHandler = (body: unknown): Promise<unknown> => {
        const { caller } = response.locals;
        return handler({ ...parseInput(input, request, body), caller } as Input<Route>, response);
      };
      const result = await (isUpload
        ? receiveUpload(request, response, callHandler)
        : callHandler(input.shape.body && (await receiveJson(request, response))));
      if (!operation.response.mediaType) {
        response.status(operation.response.status).json(result);
      }
    });
  }

  return { middleware: router, addRoute };
}
