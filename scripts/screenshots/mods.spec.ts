import { captureScreen, test } from './screenshotTest';

const LONGEST_MOD_NAME = 'Wild Western Winter Wonderland';

test('mods', async ({ app, page }) => {
  const toggleMod = (name: string): Promise<void> => page.getByRole('checkbox', { name }).tap();
  await app.createWorld('river42');
  await app.tapButton('Mods');
  await captureScreen(app, 'mods');
  await toggleMod('Eternal Winter');
  await toggleMod('Lava World');
  await captureScreen(app, 'mods-offers');
  await app.tapButton('Endless ice');
  await app.tapButton('Add lava');
  await page.getByText('Added lava fields').scrollIntoViewIfNeeded();
  await captureScreen(app, 'mods-lava-added');
  await app.tapButton('About Plant Pranks');
  await captureScreen(app, 'mods-preset');
  await app.tapButton('Close');

  await app.tapButton('New mod');
  await captureScreen(app, 'mod-builder');
  await app.tapButton('Save');
  await captureScreen(app, 'mod-builder-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_MOD_NAME);
  await page.getByRole('searchbox').fill('lasting');
  await app.selectOption('Lasting snow: Off');
  await app.selectOption('Lasting lava: On');
  await captureScreen(app, 'mod-builder-search');
  await page.getByRole('searchbox').fill('dragons');
  await captureScreen(app, 'mod-builder-no-match');
  await app.tapButton('Back');
  await captureScreen(app, 'mod-builder-discard');
  await app.tapButton('Cancel');
  await app.tapButton('Save');
  await app.tapButton('Reorder');
  await captureScreen(app, 'mods-order');
  await app.tapButton('Close');
  await app.getButton(/^Change age cycle/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'mods-conflict');
  await app.tapButton(`About ${LONGEST_MOD_NAME}`);
  await captureScreen(app, 'mods-custom');
  await app.tapButton('Delete');
  await captureScreen(app, 'mods-delete');
  await app.tapButton('Close');

  await app.tapButton(/^Change age cycle/);
  await captureScreen(app, 'ages-permanent');
  await app.selectOption('Presets');
  await app.selectOption('Four seasons');
  await captureScreen(app, 'ages-presets');
  await app.selectOption('By hand');
  await captureScreen(app, 'ages-slots');
  await app.tapButton(/^Age 3,/);
  await captureScreen(app, 'ages-slot-sheet');

  await page.evaluate(() => localStorage.setItem('custom-mods', '{'));
  await page.goto('/');
  await app.getWorldCard().tap();
  await app.tapButton('Mods');
  await captureScreen(app, 'mods-read-failed');
});
