import { expect } from '@playwright/test';
import { choosePicture, getPreviewCenter, openPhotoScreen } from '../../test/e2e/photoDriver';
import { renderSvg } from '../../test/fakes/testImageFiles';
import { captureScreen, test } from './screenshotTest';

const LANDSCAPE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2a62c4"/><stop offset="1" stop-color="#ffd9a8"/></linearGradient>
  <linearGradient id="field" x2="0" y2="1"><stop stop-color="#9cc94a"/><stop offset="1" stop-color="#17521c"/></linearGradient>
  <rect width="1600" height="800" fill="url(#sky)"/>
  <circle cx="1200" cy="360" r="130" fill="#ffc83a"/>
  <path d="M0 800L420 260 700 620 900 470 1300 800z" fill="#555a66"/>
  <path d="M420 260L540 415 440 380 380 440 310 400z" fill="#fff"/>
  <path d="M0 760Q500 640 900 770T1600 720V1200H0z" fill="url(#field)"/>`;
const LOGO = `
  <path d="M200 360C-80 170 90 -40 200 110C310 -40 480 170 200 360z" fill="#ff8fb0" stroke="#f5e08c" stroke-width="16"/>
  <circle cx="200" cy="200" r="46" fill="#3a9e3c"/>`;

test('photo', async ({ app, page }) => {
  await openPhotoScreen(app);
  await captureScreen(app, 'photo-empty');
  await app.tapButton('Take a photo');
  await captureScreen(app, 'photo-camera-denied');
  await choosePicture(app, Buffer.from('text'));
  await captureScreen(app, 'photo-unreadable');

  await choosePicture(app, await renderSvg(1600, 1200, LANDSCAPE).png().toBuffer());
  for (const mode of ['Nearest biome', 'Height map', 'Colour key']) {
    await app.selectOption(mode);
    await app.waitForPreview();
    await captureScreen(app, `photo-${mode.toLowerCase().replace(' ', '-')}`);
  }
  await app
    .getButton(/^Colour #/)
    .first()
    .tap();
  await captureScreen(app, 'photo-tile-picker');
  await app.tapButton('Close');

  await app.selectOption('Crop');
  await page.getByRole('switch', { name: 'Dither' }).tap();
  await app.waitForPreview();
  await captureScreen(app, 'photo-framing');
  await app.setFault('storage-full');
  await app.tapButton('Create');
  await captureScreen(app, 'photo-storage-full');
});

test('photo overlay', async ({ app, page }) => {
  await app.createWorld('river42', ['Small']);
  await app.selectEditorAction('Add a photo');
  await captureScreen(app, 'photo-overlay-empty');
  await choosePicture(app, await renderSvg(400, 400, LOGO).png().toBuffer());
  await app.waitForPreview();

  const { x, y } = await getPreviewCenter(app);
  await app.performTouches(
    [110, 100, 90, 75, 60, 45].map((distance) => [
      { x: x - distance, y },
      { x: x + distance, y },
    ]),
  );
  await expect(page.getByRole('slider', { name: 'Zoom' })).not.toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await app.dragFinger(
    ...[0, 20, 40, 70].map((distance) => ({ x: x + distance, y: y + distance })),
  );
  await app.waitForPreview();
  await captureScreen(app, 'photo-overlay');
  await app.tapButton('Apply');
  await captureScreen(app, 'photo-overlay-applied');
});
