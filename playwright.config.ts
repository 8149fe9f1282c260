import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { API_WEB_SERVER, SERVER_URL } from './test/e2e/server/serverAddress';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 680 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 820, height: 1180 },
];

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    // Metro caches an inlined address across exports, so the preview reads this one at run time.
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'apiUrl', value: SERVER_URL }] }],
    },
    launchOptions: getChromiumLaunchOptions(),
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
  },
  webServer: [
    {
      command: `npm run export:preview && sirv dev/dist --single --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
      url: PREVIEW_URL,
      timeout: 400_000,
    },
    { ...API_WEB_SERVER, env: { E2E_SERVER_SEED: '1' } },
  ],
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: { width: 390, height: 844 } } },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'scripts/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
    {
      name: 'screenshots-large-font',
      testDir: 'scripts/screenshots',
      use: { viewport: SCREENSHOT_VIEWPORTS[0], deviceScaleFactor: 2 },
    },
  ],
});
