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

  /** Goes from a Home tab to the editor of a new Blank Ocean. */
  async createOcean(width: number, height: number) {
    await this.selectTab('Create');
    await this.tapButton(/^Template,/);
    await this.tapButton(/^Blank Ocean,/);
    await this.page.getByRole('textbox', { name: 'Width' }).fill(String(width));
    await this.page.getByRole('textbox', { name: 'Height' }).fill(String(height));
    await this.tapButton('Create');
    await this.waitForEditor();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name, exact: true }).tap();
  }

  async selectSmallestBrush() {
    await this.page.getByRole('slider', { name: 'Brush size' }).tap({ position: { x: 2, y: 22 } });
  }

  async selectEditorAction(name: string) {
    await this.tapButton('More');
    await this.tapButton(name);
  }

  async selectMenuAction(worldName: string, actionName: string) {
    await this.getButton(new RegExp(`^Options for ${worldName}`))
      .first()
      .tap();
    await this.page.getByRole('menuitem', { name: actionName }).tap();
  }

  /** Each frame lists the position of every finger on the screen. The fingers stay down. */
  async holdTouches(frames: Point[][]) {
    const sendFrame = (frame: Point[], index: number) =>
      this.devTools.send('Input.dispatchTouchEvent', {
        type: index === 0 || frame.length > frames[index - 1].length ? 'touchStart' : 'touchMove',
        touchPoints: frame.map((point, id) => ({ ...point, id })),
      });
    // The first move does not wait, so that a slow machine does not turn a stroke into a long press.
    await Promise.all(frames.slice(0, 2).map(sendFrame));
    for (let index = 2; index < frames.length; index++) {
      await sendFrame(frames[index], index);
    }
  }

  async liftFingers() {
    await this.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async performTouches(frames: Point[][]) {
    await this.holdTouches(frames);
    // Lifting a moving finger starts a fling, and Chromium drops the tap that follows a fling.
    await this.page.waitForTimeout(FINGER_REST_MILLISECONDS);
    await this.liftFingers();
  }

  async tapWithFingers(...points: Point[]) {
    await Promise.all([this.holdTouches([points]), this.liftFingers()]);
  }

  async dragFinger(...points: Point[]) {
    await (points.length === 1
      ? this.tapWithFingers(...points)
      : this.performTouches(points.map((point) => [point])));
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
