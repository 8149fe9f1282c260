import createClient, { type Client } from 'openapi-fetch';
import { ServerRefusalError, ServerUnavailableError } from './apiErrors';
import type { ApiSchemas } from './apiTypes';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;
/** At this rate the largest upload ends within the 300 s that Node's HTTP server allows a request. */
const MINIMUM_BYTES_PER_MILLISECOND = 40;

/** An option of a call that sends or receives a file. openapi-fetch copies it to the `Request`. */
export interface TransferOption {
  /** A large count extends the call's timeout in proportion. */
  transferByteCount: number;
}

export interface ApiTransport {
  /** Absent when the build has no server address. */
  readonly baseUrl: string | undefined;
  readonly fetch: (request: Request, init: RequestInit) => Promise<Response>;
}

interface CallResult<Data> {
  data?: Data;
  /** A proxy's error page has another shape, or no body. */
  error?: Partial<ApiSchemas['ErrorResponse']>;
  response: Response;
}

/** Makes one call with `client`. It runs again for a retry, because a request is sent only once. */
export type ApiCall<Data> = (client: Client<paths>) => Promise<CallResult<Data>>;

function getTimeoutMilliseconds({
  transferByteCount = 0,
}: Request & Partial<TransferOption>): number {
  return Math.max(
    REQUEST_TIMEOUT_MILLISECONDS,
    Math.ceil(transferByteCount / MINIMUM_BYTES_PER_MILLISECOND),
  );
}

/** Rejects with `ServerUnavailableError` or `ServerRefusalError`. The timeout covers the body. */
export async function sendCall<Data>(
  { baseUrl, fetch }: ApiTransport,
  call: ApiCall<Data>,
  token?: string,
): Promise<Data> {
  if (!baseUrl) {
    throw new ServerUnavailableError('not-configured');
  }
  let signal: AbortSignal | undefined;
  const client = createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch(request) {
      signal = AbortSignal.timeout(getTimeoutMilliseconds(request));
      // A redirect could take the token to another origin.
      return fetch(request, { signal, redirect: token ? 'error' : 'follow' });
    },
  });
  const { data, error, response } = await call(client).catch((cause: unknown) => {
    throw new ServerUnavailableError(signal?.aborted ? 'timeout' : 'offline', { cause });
  });
  if (response.ok) {
    return data as Data;
  }
  throw response.status < 500 && error?.error?.code
    ? new ServerRefusalError(error.error)
    : new ServerUnavailableError('server-error');
}
