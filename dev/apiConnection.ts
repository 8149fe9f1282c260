import type { ApiClient } from '../src/api/apiClient';

const DEVELOPMENT_SERVER_PORT = 4000;

/** Returns the configured address, or the server's port on the computer that runs Expo. */
export function resolveApiUrl(expoHost: string | undefined): string | undefined {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl;
  }
  return expoHost && `http://${new URL(`http://${expoHost}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Logs to the Expo terminal whether this device reaches the server. */
export async function reportApiStatus(apiClient: ApiClient): Promise<void> {
  try {
    const { status } = await apiClient.callPublic((client) => client.GET('/health'));
    console.info(`GET /health returned "${status}"`);
  } catch (error) {
    console.info(`GET /health failed, so only offline features work: ${String(error)}`);
  }
}
