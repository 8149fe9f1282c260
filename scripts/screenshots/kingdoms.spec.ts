import type { AppDriver } from '../../test/e2e/appDriver';
import {
  openKingdoms,
  placeKingdoms,
  selectRelation,
  tapOcean,
} from '../../test/e2e/kingdomActions';
import { captureScreen, test } from './screenshotTest';

const LONGEST_KINGDOM_NAME = 'Western Wolfmere Marches';
const KEYBOARD_HEIGHT = 290;

async function openFirstKingdom(app: AppDriver): Promise<void> {
  await app.selectOption('List');
  await app
    .getButton(/, (Humans|Orcs|Elves|Dwarves)/)
    .first()
    .tap();
}

test('kingdom form', async ({ app, page }) => {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await openKingdoms(app);
  await captureScreen(app, 'kingdoms-empty');
  await app.tapButton('Add');
  await captureScreen(app, 'kingdom-form');
  await tapOcean(app);
  await captureScreen(app, 'kingdom-form-water');
  await app.performTouches(
    [20, 30, 40, 50, 60, 70].map((radius) => [
      { x: width / 2 - radius, y: height / 2 },
      { x: width / 2 + radius, y: height / 2 },
    ]),
  );
  await captureScreen(app, 'kingdom-form-zoomed');
  await app.tapButton('Use it');
  await captureScreen(app, 'kingdom-form-placed');
  await app.tapButton(/^Banner,/);
  await captureScreen(app, 'kingdom-banner');
  await app.tapButton('Done');
  await app.tapButton('Back');
  await captureScreen(app, 'kingdom-form-discard');
  await app.tapButton('Cancel');

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONGEST_KINGDOM_NAME}!`);
  await captureScreen(app, 'kingdom-form-keyboard');
});

test('kingdom list and relations', async ({ app, page }) => {
  await openKingdoms(app);
  await app.tapButton('Place for me');
  await captureScreen(app, 'kingdoms-place');
  await app.tapButton('Place 4 kingdoms');
  await openFirstKingdom(app);
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_KINGDOM_NAME);
  await app.tapButton('Save');
  await app.selectOption('Relations');
  await selectRelation(app, 0, 'Allied');
  await selectRelation(app, 1, 'Allied');
  await selectRelation(app, 2, 'At war');
  await captureScreen(app, 'kingdoms-relations');
  await selectRelation(app, 4, 'At war');
  await captureScreen(app, 'kingdoms-relation-refused');
  await app.tapButton('Close');
  await placeKingdoms(app, 8);
  await app.selectOption('List');
  await captureScreen(app, 'kingdoms-list-full');
  await app.selectOption('Relations');
  await page.getByText('At war', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'kingdoms-relations-full');
  await openFirstKingdom(app);
  await app.tapButton('Delete kingdom');
  await captureScreen(app, 'kingdom-delete');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await captureScreen(app, 'editor-with-kingdoms');
  await app.tapButton('Back');
  await captureScreen(app, 'worlds-with-kingdoms');
});
