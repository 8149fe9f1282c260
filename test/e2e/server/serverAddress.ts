const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export const PREVIEW_ORIGINS = ['127.0.0.1', 'localhost'].map(
  (host) => `http://${host}:${PREVIEW_PORT}`,
);
export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? PREVIEW_PORT + 100);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

/** The entry of Playwright's `webServer` list that runs the real server. */
export const API_WEB_SERVER = {
  command: 'node --import tsx test/e2e/server/commands/startServer.ts',
  url: `${SERVER_URL}/health`,
  timeout: 300_000,
  // The default, SIGKILL, would leave the database and the files until the next run.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;
