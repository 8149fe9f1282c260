import sharp, { type Sharp } from 'sharp';
import { createExamplePair } from '../../src/world/photo/examplePicture';
import { renderGridImage, type RgbaImage } from '../../src/world/rgbaImage';
import { runTaskSync } from '../../src/world/task';
import { buildTemplate } from '../../src/world/templates/buildTemplate';
import { TEMPLATES } from '../../src/world/templates/templates';

const PHOTO_CARD_SIDE = 480;

function openImage({ width, height, pixels }: RgbaImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** A map has fewer than 256 colours, so a palette loses nothing. */
async function writeTemplateImages(): Promise<void> {
  for (const template of TEMPLATES) {
    await openImage(renderGridImage(runTaskSync(buildTemplate(template))))
      .png({ palette: true, dither: 0, compressionLevel: 9 })
      .toFile(`assets/templates/${template.id}.png`);
  }
}

/** The left half is a picture, and the right half is the map that Photo makes of it. */
async function writePhotoCardImage(): Promise<void> {
  const { picture, grid } = createExamplePair();
  const side = PHOTO_CARD_SIDE;
  const pictureHalf = await openImage(picture)
    .resize(side, side)
    .extract({ left: 0, top: 0, width: side / 2, height: side })
    .png()
    .toBuffer();
  await openImage(renderGridImage(grid, { width: side, height: side }))
    .composite([{ input: pictureHalf, left: 0, top: 0 }])
    .png({ compressionLevel: 9 })
    .toFile('assets/create/photo.png');
}

void writeTemplateImages().then(writePhotoCardImage);
