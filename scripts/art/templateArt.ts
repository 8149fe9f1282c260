import sharp, { type Sharp } from 'sharp';
import { mapPhoto } from '../../src/world/photo/mapPhoto';
import { DEFAULT_PHOTO_SETTINGS } from '../../src/world/photo/photoSettings';
import { renderGridImage, type RgbaImage } from '../../src/world/rgbaImage';
import { runTaskSync } from '../../src/world/task';
import { buildTemplate } from '../../src/world/templates/buildTemplate';
import { TEMPLATES } from '../../src/world/templates/templates';
import { createTileGrid } from '../../src/world/tileGrid';

const PHOTO_CARD_SIZE = { width: 640, height: 480 };
const PIXELS_PER_TILE = 4;

const CAT_HALF = `
  <path d="M1-78Q-30-80-52-70L-122-132Q-140-70-126-22Q-158 40-122 88Q-80 134 1 134Z" fill="#E8892B"/>
  <path d="M-112-102L-74-64-114-42Z" fill="#FFC9C0"/>
  <path d="M1 34Q-70 44-62 92Q-46 124 1 124Z" fill="#FFF3E0"/>
  <path d="M-38-72L-26-28-18-76ZM-136 10L-98 24-140 34Z" fill="#A85416"/>
  <ellipse cx="-60" cy="12" rx="25" ry="27" fill="#1D3A2A"/>
  <circle cx="-68" cy="2" r="6" fill="#FFFFFF"/>
  <path d="M1 50H-18L1 72Z" fill="#7A2E3A"/>
  <path d="M0 70Q-8 98-32 86" fill="none" stroke="#7A2E3A" stroke-width="5"/>
  <path d="M-84 62L-196 40M-84 78L-200 84M-80 94L-180 124" stroke="#FFF3E0" stroke-width="5"/>`;

const CAT_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_CARD_SIZE.width}" height="${PHOTO_CARD_SIZE.height}" viewBox="-320 -240 640 480">
    <radialGradient id="glow"><stop offset="0.4" stop-color="#6A4A9A"/><stop offset="1" stop-color="#221440"/></radialGradient>
    <rect x="-320" y="-240" width="640" height="480" fill="url(#glow)"/>
    <g transform="scale(1.08)">${CAT_HALF}</g>
    <g transform="scale(-1.08 1.08)">${CAT_HALF}</g>
  </svg>`;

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

/** The left half is a picture, and the right half is its height map. */
async function writePhotoCardImage(): Promise<void> {
  const { width, height } = PHOTO_CARD_SIZE;
  const pixels = await sharp(Buffer.from(CAT_SVG)).blur(4).ensureAlpha().raw().toBuffer();
  const settings = { ...DEFAULT_PHOTO_SETTINGS, mode: 'height-map', hasGrass: true } as const;
  const ocean = createTileGrid(width / PIXELS_PER_TILE, height / PIXELS_PER_TILE);
  const grid = runTaskSync(mapPhoto({ width, height, pixels }, settings, ocean));
  const pictureHalf = await sharp(Buffer.from(CAT_SVG))
    .extract({ left: 0, top: 0, width: width / 2, height })
    .toBuffer();
  await openImage(renderGridImage(grid, PHOTO_CARD_SIZE))
    .composite([{ input: pictureHalf, left: 0, top: 0 }])
    .png({ palette: true, dither: 0, compressionLevel: 9 })
    .toFile('assets/create/photo.png');
}

void writeTemplateImages().then(writePhotoCardImage);
