import { colors } from '../../src/theme/tokens';
import { getTile } from '../../src/world/tiles/tileCatalog';

export const LOGO_SIZE = 1024;

const TILE_KEY_BY_SYMBOL: Partial<Record<string, string>> = {
  '~': 'deep_ocean',
  '-': 'shallow_waters',
  s: 'sand',
  g: 'soil_low:grass_low',
  G: 'soil_high:grass_high',
};

const ISLAND_ROWS = [
  '...~~~~~~...',
  '.~~~----~~~.',
  '.~--sss--~~.',
  '~~-sgggss-~~',
  '~-sgGGggs--~',
  '~-sgGGgggs-~',
  '~-sggGgggs-~',
  '~--sgggggs-~',
  '~~-ssggss-~~',
  '.~~--sss--~.',
  '.~~~----~~~.',
  '...~~~~~~...',
];
const CELL_SIZE = 56;

const VANE_PATH =
  'M0 -130 C-95 -200 -112 -300 -92 -385 L-48 -352 L-80 -440 C-58 -520 -20 -590 34 -650 C84 -560 108 -470 104 -385 L56 -338 L98 -320 C88 -245 60 -180 0 -130 Z';
const NIB_PATH = 'M0 0 L-19 -72 L-13 -170 L13 -170 L19 -72 Z';
const SHAFT_PATH = 'M-7 -170 Q-8 -360 14 -520 Q6 -360 9 -170 Z';

function drawIsland(isMonochrome: boolean): string {
  const cells = ISLAND_ROWS.flatMap((row, y) =>
    Array.from(row).flatMap((symbol, x) => {
      const tileKey = TILE_KEY_BY_SYMBOL[symbol];
      if (!tileKey || (isMonochrome && symbol === '-')) {
        return [];
      }
      const fill = isMonochrome ? 'white' : getTile(tileKey).color;
      return [`<rect x="${x}" y="${y}" width="1" height="1" fill="${fill}"/>`];
    }),
  );
  return `<g shape-rendering="crispEdges" transform="translate(130 236) scale(${CELL_SIZE})">${cells.join('')}</g>`;
}

function drawQuill(fillColor: string, outlineColor: string): string {
  const shape = `<path d="${VANE_PATH}"/><path d="${NIB_PATH}"/>`;
  return `<g transform="translate(440 630) rotate(40)">
    <g stroke="${outlineColor}" stroke-width="44" stroke-linejoin="round">${shape}</g>
    <g fill="${fillColor}">${shape}</g>
    <path d="${SHAFT_PATH}" fill="${outlineColor}"/>
  </g>`;
}

/** Returns the SVG of a quill on a pixel island, scaled about its centre by `scale`. */
export function drawLogo(scale: number, variant: 'color' | 'monochrome'): string {
  const content =
    variant === 'color'
      ? drawIsland(false) + drawQuill(colors.accent, colors.background)
      : `<mask id="logo">${drawIsland(true)}${drawQuill('white', 'black')}</mask>
         <rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`;
  return `<svg width="${LOGO_SIZE}" height="${LOGO_SIZE}" style="display: block">
    <g transform="scale(${scale})" transform-origin="center">${content}</g>
  </svg>`;
}
