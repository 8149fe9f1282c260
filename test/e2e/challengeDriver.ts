import { expect } from '@playwright/test';
import type { ApiSchemas } from '../../src/api/apiTypes';
import type { AppDriver } from './appDriver';
import { placeKingdoms } from './kingdomActions';
import { SERVER_URL } from './server/serverAddress';

type ChallengeRule = ApiSchemas['ChallengeRule'];

/** Covers the error of drawing a box by touch. */
const MARGIN_PERCENT = 4;

export async function fetchRules() {
  const response = await fetch(`${SERVER_URL}/challenge/today`);
  return ((await response.json()) as ApiSchemas['Challenge']).rules;
}

/** Sets the display name, which registers the device, and returns the creator's id. */
export async function registerCreator(app: AppDriver, displayName: string) {
  await app.tapButton('Settings');
  await app.tapButton('Display name: Choose a name');
  await app.page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  const [response] = await Promise.all([
    app.page.waitForResponse((candidate) => candidate.request().method() === 'PATCH'),
    app.tapButton('Save'),
  ]);
  await expect(app.getButton(`Display name: ${displayName}`)).toBeVisible();
  await app.tapButton('Back');
  return ((await response.json()) as ApiSchemas['Me']).id;
}

export async function openChecklist(app: AppDriver) {
  await app.tapButton(/^Challenge\. /);
}

/** Draws a box over the left `percent` of a map that is as wide as the screen. */
async function paintLeftColumns(app: AppDriver, percent: number) {
  const { width = 0 } = app.page.viewportSize() ?? {};
  const { y = 0 } = (await app.getButton(/^(Hide|Show) palette$/).boundingBox()) ?? {};
  await app.dragFinger({ x: 0, y: y - 2 }, { x: ((width - 1) * percent) / 100, y: 1 });
}

async function pressShortcut(app: AppDriver, rule: ChallengeRule) {
  await openChecklist(app);
  await app.page
    .getByRole('dialog')
    .getByRole('listitem')
    .filter({ hasText: rule.text })
    .getByRole('button')
    .tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Makes the open world meet the rules of any day: land everywhere, then a band for each terrain. */
export async function meetRules(app: AppDriver, rules: ChallengeRule[]) {
  await app.tapButton('Show whole map');
  await app.selectOption('Shapes');
  await app.selectOption('Box');
  await paintLeftColumns(app, 100);
  let remainingPercent = rules
    .filter(({ type }) => type === 'minPercentTile')
    .reduce((sum, { value }) => sum + value + MARGIN_PERCENT, 0);
  for (const rule of rules.filter(({ type }) => type !== 'maxPercentTile')) {
    await pressShortcut(app, rule);
    if (rule.type === 'minPercentTile') {
      await paintLeftColumns(app, remainingPercent);
      remainingPercent -= rule.value + MARGIN_PERCENT;
    } else {
      await (rule.type === 'kingdomCount'
        ? placeKingdoms(app, rule.value)
        : app.page.getByRole('checkbox', { name: rule.text.replace('Use ', '') }).tap());
      await app.tapButton('Back');
    }
  }
}
