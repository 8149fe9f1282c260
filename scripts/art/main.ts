import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { colors } from '../../src/theme/tokens';
import { generateWorld } from '../../src/world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS } from '../../src/world/generation/genParams';
import { renderGridImage } from '../../src/world/rgbaImage';
import { runTaskSync } from '../../src/world/task';
import { getChromiumLaunchOptions } from '../chromium';
import { encodePngOnNode } from '../nodePngEncoder';
import { drawLogo, LOGO_SIZE } from './logo';

/** Android launchers and its splash screen may crop an icon to a circle of 61% of its width. */
const ANDROID_SAFE_SCALE = 0.56;

const ICONS = [
  { fileName: 'icon.png', svg: drawLogo(0.95, 'color'), background: colors.background },
  { fileName: 'adaptive-icon.png', svg: drawLogo(ANDROID_SAFE_SCALE, 'color') },
  { fileName: 'monochrome-icon.png', svg: drawLogo(ANDROID_SAFE_SCALE, 'monochrome') },
  { fileName: 'splash-icon.png', svg: drawLogo(0.85, 'color') },
];

const LAYOUT_EXAMPLES = [
  { layout: 'continents', seed: 'oak7', theme: 'natural' },
  { layout: 'ring-atoll', seed: 'sugar31', theme: 'candy' },
  { layout: 'lake-land', seed: 'frost76', theme: 'frozen' },
] as const;

function writeLayoutImages(): void {
  for (const { layout, seed, theme } of LAYOUT_EXAMPLES) {
    const grid = runTaskSync(
      generateWorld(seed, { ...DEFAULT_GEN_PARAMS, layout, theme, size: 'large' }),
    );
    writeFileSync(`assets/layouts/${layout}.png`, encodePngOnNode(renderGridImage(grid)));
  }
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: LOGO_SIZE, height: LOGO_SIZE } });
  for (const { fileName, svg, background = 'transparent' } of ICONS) {
    await page.setContent(`<body style="margin: 0; background: ${background}">${svg}</body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

writeLayoutImages();
void writeIcons();
