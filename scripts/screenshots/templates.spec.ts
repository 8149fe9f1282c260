import { captureScreen, test } from './screenshotTest';

test('create and templates', async ({ app, page }) => {
  await app.selectTab('Create');
  await captureScreen(app, 'create');
  await app.tapButton(/^Template,/);
  await captureScreen(app, 'templates');
  await app.tapButton(/^Blank Ocean/);
  await captureScreen(app, 'templates-blank-ocean');
  await app.tapButton('Cancel');
  await app.getButton(/^The Labyrinth,/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'templates-designed');

  for (const [name, fileName] of [
    ['Old Europe', 'template-real-map'],
    ['Mythic Earth', 'template-planet'],
  ]) {
    await app.tapButton(new RegExp(`^${name},`));
    await captureScreen(app, fileName);
    await app.tapButton('Back');
  }

  await app.tapButton(/^Chaos Realm,/);
  await captureScreen(app, 'template');
  await page.getByText('Wildwhisper', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'template-contents');

  await app.setFault('storage-full');
  await app.tapButton('Edit');
  await page.getByText('The world was not created').waitFor();
  await captureScreen(app, 'template-storage-full');
  await app.setFault('none');

  await app.tapButton('Install');
  await page.getByText('Save slot', { exact: true }).waitFor();
  await captureScreen(app, 'template-install');
});
