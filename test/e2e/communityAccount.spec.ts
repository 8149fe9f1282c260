import { expect } from '@playwright/test';
import type { CommunityWorld, Me } from '../../src/api/apiTypes';
import { test, type AppDriver } from './appDriver';
import { getCommunityCard, publishOcean } from './communityDriver';
import { SERVER_URL } from './server/serverAddress';

async function fetchAsUser<Body>({ page }: AppDriver, path: string) {
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  const response = await page.request.get(`${SERVER_URL}${path}`, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  return (await response.json()) as Body;
}

test('a like made offline survives a restart and a rejected token', async ({
  app,
  page,
  context,
}) => {
  const code = await publishOcean(app, 'Quiet Sea');
  const { id } = await fetchAsUser<Me>(app, '/me');
  await app.tapButton('View world');
  await context.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  await app.tapButton('Like, 0 likes');
  await expect(page.getByText('Your like will be sent when you’re back online.')).toBeVisible();

  await page.evaluate(() => localStorage.setItem('sessionToken', 'not-a-token'));
  await page.goto('about:blank');
  await context.unrouteAll();
  const registrations: string[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/auth/device')) {
      registrations.push(response.url());
    }
  });
  await page.goto(`/w/${code}`);
  await expect(app.getButton('Unlike, 1 like')).toBeVisible();
  await expect
    .poll(() => fetchAsUser<CommunityWorld>(app, `/codes/${code}`))
    .toMatchObject({ creatorId: id, likes: 1, isLiked: true });
  expect(registrations).toHaveLength(1);
});

test('deleting the account removes its published world and keeps the local one', async ({
  app,
  page,
}) => {
  const code = await publishOcean(app, 'Last Sea');
  await page.goto('/');
  await app.selectTab('Community');
  await app.selectOption('New');
  await expect(getCommunityCard(app, 'Last Sea')).toBeVisible();

  await app.tapButton('Settings');
  await app.tapButton('Delete my account data');
  await app.tapButton('Delete');
  await expect(page.getByText('Your account data is deleted')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton(/, by /).first()).toBeVisible();
  await expect(getCommunityCard(app, 'Last Sea')).toHaveCount(0);

  await page.goto(`/w/${code}`);
  await expect(page.getByText('Code not found')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getWorldCard()).toHaveCount(1);
  expect(await page.evaluate(() => localStorage.getItem('deviceId'))).toBeNull();
});
