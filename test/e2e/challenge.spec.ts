import { expect } from '@playwright/test';
import { test } from './appDriver';
import { fetchRules, meetRules, openChecklist, registerCreator } from './challengeDriver';
import { arrangeStreak } from './server/serverState';

test('a valid world takes a streak of 2, last scored yesterday, to 3', async ({ app, page }) => {
  await arrangeStreak(await registerCreator(app, 'Streak Keeper'), 2);
  await app.selectTab('Challenge');
  await expect(page.getByLabel('Streak: 2 days. Submit today to make it 3')).toBeVisible();
  await app.tapButton('Start');
  await app.tapButton('Got it');
  await meetRules(app, await fetchRules());

  await openChecklist(app);
  const estimateText = await page.getByText(/^Worth \d+ points$/).innerText();
  const scoreText = estimateText.replace('Worth ', '');
  await app.tapButton('Submit');

  // The server's score equals the one that the checklist computed.
  await expect(page.getByRole('alert').filter({ hasText: scoreText })).toBeVisible();
  await expect(page.getByText('3 days').filter({ visible: true })).toBeVisible();
  const ownRowName = new RegExp(`^Rank \\d+, Streak Keeper \\(you\\), ${scoreText}$`);
  await expect(app.getButton(ownRowName).first()).toBeVisible();

  await page.goto('/');
  await app.selectTab('Challenge');
  await expect(page.getByLabel(/^Streak: 3 days/)).toBeVisible();
});
