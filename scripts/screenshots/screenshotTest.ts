import type { Page } from '@playwright/test';
import { test as appTest, type AppDriver } from '../../test/e2e/appDriver';

const SETTLE_MILLISECONDS = 500;
const PROJECT_NAME_PREFIX = 'screenshots-';
const LARGE_FONT_PROJECT_NAME = `${PROJECT_NAME_PREFIX}large-font`;
/** Scales font size and line height like the system setting, which does not apply to icons. */
const LARGE_FONT_CSS = `
  body, input, textarea, button { text-size-adjust: 130% !important; }
  [style*="material-community"] { text-size-adjust: 100% !important; }`;

export const LONGEST_NAME = 'The Wide Western Marches of Wolfmere Way';

/** Writes `screenshots/<project name without its prefix>/<name>.png`. */
export async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  const directoryName = appTest.info().project.name.replace(PROJECT_NAME_PREFIX, '');
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
}

/** react-native-web still reports a `fontScale` of 1, so sizes derived from it do not grow. */
async function enableLargeFont(page: Page): Promise<void> {
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, LARGE_FONT_CSS);
}

/** Opens the app inside the safe area of a phone with a status bar and a home bar. */
export const test = appTest.extend({
  app: async ({ app }, provide, { project }) => {
    await app.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 32, bottom: 20 },
    });
    if (project.name === LARGE_FONT_PROJECT_NAME) {
      await enableLargeFont(app.page);
    }
    await app.page.reload();
    await provide(app);
  },
});
