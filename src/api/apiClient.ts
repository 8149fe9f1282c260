import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

export function createApiClient(baseUrl: string): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: (request) =>
      fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MILLISECONDS) }),
  });
}
