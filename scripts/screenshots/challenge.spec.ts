import { expect } from '@playwright/test';
import {
  fetchRules,
  meetRules,
  openChecklist,
  registerCreator,
} from '../../test/e2e/challengeDriver';
import { SERVER_URL } from '../../test/e2e/server/serverAddress';
import { arrangeStreak } from '../../test/e2e/server/serverState';
import { createChallenge } from '../../test/fakes/testChallenges';
import { captureScreen, test } from './screenshotTest';

const CHALLENGE_URL = `${SERVER_URL}/challenge/today`;

test('entering', async ({ app, page }) => {
  await arrangeStreak(await registerCreator(app, 'Wanderer of Wolfmere Way'), 2);
  await app.selectTab('Challenge');
  await expect(app.getButton('Start')).toBeVisible();
  await captureScreen(app, 'challenge-start');
  await page.getByText(/^Your best entry/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'challenge-scoring');
  await app.tapButton('Start');
  await app.tapButton('Got it');
  await captureScreen(app, 'challenge-editor');
  await openChecklist(app);
  await app.tapButton('Submit');
  await captureScreen(app, 'challenge-editor-refused');
  await app.tapButton('Close');
  await app.tapButton('Back');
  await page.getByText('2 days').scrollIntoViewIfNeeded();
  await captureScreen(app, 'challenge-continue');
  await app.tapButton('Submit');
  await captureScreen(app, 'challenge-refused');

  await app.tapButton('Continue');
  await meetRules(app, await fetchRules());
  await captureScreen(app, 'challenge-editor-met');
  await openChecklist(app);
  await captureScreen(app, 'challenge-editor-checklist');
  await app.tapButton('Submit');
  await expect(page.getByText('Your rank')).toBeVisible();
  await captureScreen(app, 'challenge-result');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await captureScreen(app, 'challenge-submitted');
});

test('offline and on the next day', async ({ app, page }) => {
  await page.route(CHALLENGE_URL, () => undefined);
  await app.selectTab('Challenge');
  await captureScreen(app, 'challenge-loading');
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.goto('/');
  await app.selectTab('Challenge');
  await captureScreen(app, 'challenge-offline-without-rules');

  await page.route(CHALLENGE_URL, (route) => route.fulfill({ json: createChallenge() }), {
    times: 1,
  });
  await app.tapButton('Retry');
  await app.tapButton('Start');
  await app.tapButton('Got it');
  await captureScreen(app, 'challenge-editor-kingdoms-and-mod');
  await page.goto('/');
  await app.selectTab('Challenge');
  await captureScreen(app, 'challenge-offline');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.tapButton('Retry');
  await app.getButton('Challenge 10 Jan').scrollIntoViewIfNeeded();
  await captureScreen(app, 'challenge-earlier-world');
  await app.tapButton('Challenge 10 Jan');
  await app.tapButton('Challenge ended');
  await captureScreen(app, 'challenge-editor-ended');
});

test('entry download refused', async ({ app, page }) => {
  await app.selectTab('Challenge');
  await app.tapButton(/^Rank 1, /);
  await app.tapButton('Download');
  await expect(page.getByText(/^Entries can be opened once/)).toBeVisible();
  await captureScreen(app, 'challenge-entry-download-refused');
});
