import type { ApiSchemas, Me } from '../../src/api/apiTypes';
import type { NetworkStatus } from '../../src/services/appServices';

export const FAKE_SERVER_URL = 'https://api.test';

export const TEST_ME: Me = {
  id: 'creator-me',
  displayName: null,
  creatorName: 'Mapmaker 41',
  isModerator: false,
  isBanned: false,
  streak: { count: 0, lastDate: null },
};

export interface RecordedRequest {
  /** For example `POST /blocks`. */
  readonly route: string;
  readonly query: URLSearchParams;
  readonly headers: Headers;
  /** The parsed JSON, or the fields of a form. */
  readonly body: Record<string, unknown> | undefined;
}

/** Returns a `Response`, a JSON body, or `undefined` for 204. A rejection is a network failure. */
type RouteHandler = (request: RecordedRequest) => unknown;

export function createRefusal(
  status: number,
  code: ApiSchemas['ErrorCode'],
  message: string,
  field?: string,
) {
  return new Response(JSON.stringify({ error: { code, message, field } }), { status });
}

async function readBody(request: Request): Promise<RecordedRequest['body']> {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
  }
  const text = await request.text();
  return text === '' ? undefined : (JSON.parse(text) as Record<string, unknown>);
}

/** Scripted responses in place of the network. A route without a handler gives 404. */
export function createFakeApiServer() {
  const handlers = new Map<string, RouteHandler>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const requests: RecordedRequest[] = [];
  let isConnected = true;
  let tokenCount = 0;
  handlers.set('POST /auth/device', () => ({ token: `token-${++tokenCount}`, me: TEST_ME }));
  handlers.set('GET /me', () => TEST_ME);

  const networkStatus: NetworkStatus = {
    subscribe(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };

  return {
    networkStatus,
    requests,
    setRoute: (route: string, handler: RouteHandler) => void handlers.set(route, handler),
    listRequests: (route: string) => requests.filter((request) => request.route === route),
    setConnected: (value: boolean) => {
      isConnected = value;
      networkListeners.forEach((listener) => listener(value));
    },
    fetch: async (request: Request): Promise<Response> => {
      if (!isConnected) {
        throw new TypeError('Network request failed');
      }
      const { pathname, searchParams: query } = new URL(request.url);
      const route = `${request.method} ${pathname}`;
      const recorded = { route, query, headers: request.headers, body: await readBody(request) };
      requests.push(recorded);
      const handler = handlers.get(route) ?? (() => createRefusal(404, 'not_found', 'Not found.'));
      const result = await handler(recorded);
      if (result instanceof Response) {
        return result;
      }
      return result === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(result));
    },
  };
}

export type FakeApiServer = ReturnType<typeof createFakeApiServer>;
