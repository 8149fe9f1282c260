import { test as appTest, type AppDriver } from '../../test/e2e/appDriver';

const SETTLE_MILLISECONDS = 500;
export const LONGEST_NAME = 'The Wide Western Marches of Wolfmere Way';

export async function captureScreen({ page }: AppDriver, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.screenshot({ path: `screenshots/${page.viewportSize()?.width ?? 0}/${name}.png` });
}

/** Opens the app inside the safe area of a phone with a status bar and a home bar. */
export const test = appTest.extend({
  app: async ({ app }, provide) => {
    await app.devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 32, bottom: 20 },
    });
    await app.page.reload();
    await provide(app);
  },
});
