import createClient, { type Client } from 'openapi-fetch';
import { ServerRefusalError, ServerUnavailableError } from './apiErrors';
import type { ApiSchemas } from './apiTypes';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

export interface ApiTransport {
  /** Absent when the build has no server address. */
  readonly baseUrl: string | undefined;
  readonly fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
}

interface CallResult<Data> {
  data?: Data;
  /** A proxy's error page has another shape, or no body. */
  error?: Partial<ApiSchemas['ErrorResponse']>;
  response: Response;
}

/** Makes one call with `client`. It runs again for a retry, because a request is sent only once. */
export type ApiCall<Data> = (client: Client<paths>) => Promise<CallResult<Data>>;

/** Rejects with `ServerUnavailableError` or `ServerRefusalError`. The timeout covers the body. */
export async function sendCall<Data>(
  { baseUrl, fetch }: ApiTransport,
  call: ApiCall<Data>,
  token?: string,
): Promise<Data> {
  if (!baseUrl) {
    throw new ServerUnavailableError('not-configured');
  }
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MILLISECONDS);
  const client = createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => fetch(request, { signal }),
  });
  const { data, error, response } = await call(client).catch((cause: unknown) => {
    throw new ServerUnavailableError(signal.aborted ? 'timeout' : 'offline', { cause });
  });
  if (response.ok) {
    return data as Data;
  }
  throw response.status < 500 && error?.error?.code
    ? new ServerRefusalError(error.error)
    : new ServerUnavailableError('server-error');
}
