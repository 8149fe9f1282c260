import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export function getCommunityCard(app: AppDriver, title: string) {
  return app.getButton(new RegExp(`^${title}, by `));
}

async function readShareCode({ page }: AppDriver) {
  return page.getByTestId('share-code').filter({ visible: true }).innerText();
}

/** Goes from the Publish form to its result, and returns the code. */
export async function submitPublishForm(app: AppDriver, title: string) {
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.page.getByRole('checkbox', { name: 'I accept the community rules' }).tap();
  await app.tapButton('Publish');
  await expect(app.page.getByRole('heading', { name: 'Published' })).toBeVisible();
  return readShareCode(app);
}

export async function openEnterCode(app: AppDriver) {
  await app.selectTab('Create');
  await app.tapButton('Enter code');
}

export async function enterCode(app: AppDriver, code: string) {
  await app.page.getByRole('textbox', { name: 'Code' }).fill(code);
  await app.tapButton('Download world');
}

/** Goes from a Home tab to the result of publishing a new world, and returns the code. */
export async function publishOcean(app: AppDriver, title: string) {
  await app.createOcean(64, 64);
  await app.tapButton(/^Back/);
  await app.selectTab('My Worlds');
  await app.selectMenuAction('', 'Publish');
  return submitPublishForm(app, title);
}
