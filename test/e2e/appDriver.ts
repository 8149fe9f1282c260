import { test as baseTest, expect, type CDPSession, type Page } from '@playwright/test';
import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import type { SimulatedFault } from '../../dev/browser/simulatedFaults';
import type { Point } from '../../src/components/map/viewport';

const FINGER_REST_MILLISECONDS = 200;

/** Operates the browser preview as a user does: by accessible names and by touch. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getWorldCard(name = '') {
    return this.getButton(new RegExp(`^${name}.*, \\d+×\\d+ · `));
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).tap();
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).tap();
  }

  async setFault(fault: SimulatedFault | 'none') {
    await this.page.evaluate((value) => sessionStorage.setItem('fault', value), fault);
  }

  async openGenerator() {
    await this.selectTab('Create');
    await this.tapButton(/^Generate,/);
  }

  async waitForPreview() {
    await expect(this.page.getByRole('img', { name: 'World preview' })).toBeVisible();
    await expect(this.page.getByRole('progressbar', { name: 'Generating preview' })).toBeHidden();
  }

  async waitForEditor() {
    await expect(this.page.getByRole('img', { name: 'World map' })).toBeVisible();
  }

  /** Goes from a Home tab to the editor of a new world. */
  async createWorld(seed: string, optionNames: string[] = []) {
    await this.openGenerator();
    await this.page.getByRole('textbox', { name: 'Seed' }).fill(seed);
    for (const optionName of optionNames) {
      await this.selectOption(optionName);
    }
    await this.waitForPreview();
    await this.tapButton('Create');
    await this.waitForEditor();
  }

  async selectEditorAction(name: string) {
    await this.tapButton(name);
  }

  async selectMenuAction(worldName: string, actionName: string) {
    await this.getButton(new RegExp(`^Options for ${worldName}`))
      .first()
      .tap();
    await this.page.getByRole('menuitem', { name: actionName }).tap();
  }

  /** Each frame lists the position of every finger on the screen. The fingers lift afterwards. */
  async performTouches(frames: Point[][]) {
    let fingerCount = 0;
    for (const frame of frames) {
      const type = frame.length > fingerCount ? 'touchStart' : 'touchMove';
      fingerCount = frame.length;
      await this.devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: frame.map((point, id) => ({ ...point, id })),
      });
    }
    // Lifting a moving finger starts a fling, and Chromium drops the tap that follows a fling.
    await this.page.waitForTimeout(FINGER_REST_MILLISECONDS);
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async dragFinger(...points: Point[]) {
    await this.performTouches(points.map((point) => [point]));
  }

  async readScreenColor({ x, y }: Point) {
    const screenshot = await this.page.screenshot({ clip: { x, y, width: 1, height: 1 } });
    const [red, green, blue] = PNG.sync.read(screenshot).data;
    return { red, green, blue };
  }

  /** Taps a button and returns the zip that the stand-in for Downloads or the share sheet got. */
  async receiveZip(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return {
      fileName: download.suggestedFilename(),
      zip: await JSZip.loadAsync(await readFile(await download.path())),
    };
  }

  /** Goes from the editor to the Install screen and installs. */
  async installWorld(slot: number) {
    await this.tapButton('Install');
    await this.selectOption(`Slot ${slot}`);
    return this.receiveZip('Install');
  }
}

/** Opens the app with empty storage, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto('/');
    await provide(new AppDriver(page, await context.newCDPSession(page)));
    expect(pageErrors).toEqual([]);
  },
});
