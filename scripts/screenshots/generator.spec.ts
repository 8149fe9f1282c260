import { DEFAULT_GEN_PARAMS } from '../../src/world/generation/genParams';
import { formatSeedLink } from '../../src/world/generation/seedLink';
import { captureScreen, test } from './screenshotTest';

test('generator', async ({ app, page }) => {
  await page.clock.install();
  await app.selectTab('Create');
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.tapButton(/^Generate,/);
  await captureScreen(app, 'generator-loading');
  await page.clock.resume();

  const seedField = page.getByRole('textbox', { name: 'Seed' });
  await seedField.fill('');
  await captureScreen(app, 'generator-invalid-seed');
  await seedField.fill('river42');
  await seedField.blur();
  await app.waitForPreview();
  await captureScreen(app, 'generator');
  await page.getByRole('slider', { name: 'Rain' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'generator-sliders');

  await app.setFault('storage-full');
  await app.tapButton('Create');
  await captureScreen(app, 'generator-storage-full');
});

test('seed links', async ({ app, page }) => {
  const link = formatSeedLink('salt & pepper', {
    ...DEFAULT_GEN_PARAMS,
    layout: 'ring-atoll',
    theme: 'cursed',
    land: 70,
  });
  await page.goto(link.replace('terraquill:/', ''));
  await app.waitForPreview();
  await captureScreen(app, 'generator-link');
  const seedField = page.getByRole('textbox', { name: 'Seed' });
  await seedField.fill(`${link}0`);
  await captureScreen(app, 'generator-link-newer');
  await seedField.fill(link.slice(0, -20));
  await captureScreen(app, 'generator-link-damaged');
});
