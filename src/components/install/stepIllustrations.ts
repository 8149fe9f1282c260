import type { ColorName } from '../../theme/tokens';
import type { StepIllustrationId } from '../../world/saveFormat/installSteps';
import type { IconName } from '../common/Icon';

export const ILLUSTRATION_SIZE = { width: 64, height: 52 };

type Bounds = readonly [left: number, top: number, width: number, height: number];

export interface Box {
  readonly bounds: Bounds;
  readonly fill: ColorName;
  readonly stroke?: ColorName;
  readonly radius?: number;
}

export interface Glyph {
  readonly icon: IconName;
  readonly color: ColorName;
  readonly left: number;
  readonly top: number;
  readonly size: number;
}

function createBox(bounds: Bounds, fill: ColorName, radius?: number, stroke?: ColorName): Box {
  return { bounds, fill, radius, stroke };
}

function createGlyph(
  icon: IconName,
  color: ColorName,
  left: number,
  top: number,
  size: number,
): Glyph {
  return { icon, color, left, top, size };
}

function createScreen(bounds: Bounds): Box {
  return createBox(bounds, 'background', 3, 'textSecondary');
}

function createIsland(left: number, top: number): Box[] {
  return [
    createBox([left + 3, top, 9, 12], 'success'),
    createBox([left, top + 3, 15, 6], 'success'),
    createBox([left + 6, top + 3, 3, 3], 'textPrimary'),
  ];
}

function createFolder(left: number, top: number, width: number, color: ColorName): Box[] {
  return [
    createBox([left, top, width * 0.45, width * 0.3], color, 1),
    createBox([left, top + width * 0.14, width, width * 0.64], color, 2),
  ];
}

const PHONE_AND_COMPUTER = [
  createScreen([5, 20, 13, 23]),
  createScreen([33, 10, 26, 20]),
  createBox([44, 30, 4, 4], 'textSecondary'),
  createBox([39, 34, 14, 2], 'textSecondary', 1),
];

const SLOT_GRID = [6, 24, 42].flatMap((left) =>
  [9, 27].map((top) => createBox([left, top, 16, 16], 'background', 3, 'border')),
);

/** Shapes in paint order, in the coordinates of `ILLUSTRATION_SIZE`. */
export const STEP_ILLUSTRATIONS: Record<StepIllustrationId, (Box | Glyph)[]> = {
  'close-game': [
    createScreen([9, 15, 40, 26]),
    createBox([12, 18, 34, 20], 'info', 1),
    ...createIsland(20, 22),
    createBox([40, 7, 17, 17], 'danger', 9),
    createGlyph('close', 'background', 42, 9, 13),
  ],
  'send-zip': [
    ...PHONE_AND_COMPUTER,
    createGlyph('arrow-top-right', 'accent', 18, 17, 15),
    createGlyph('zip-box', 'accent', 39, 13, 14),
  ],
  'connect-usb': [
    ...PHONE_AND_COMPUTER,
    createBox([10, 43, 2, 5], 'accent'),
    createBox([10, 46, 17, 2], 'accent'),
    createBox([25, 20, 2, 28], 'accent'),
    createBox([25, 20, 8, 2], 'accent'),
    createGlyph('usb', 'accent', 39, 13, 14),
  ],
  'extract-zip': [
    createGlyph('zip-box', 'textSecondary', 2, 14, 24),
    createGlyph('arrow-right', 'textPrimary', 24, 20, 12),
    ...createFolder(37, 17, 22, 'accent'),
  ],
  'open-directory': [
    ...createFolder(7, 7, 12, 'textSecondary'),
    createBox([22, 11, 22, 3], 'border', 1),
    ...createFolder(15, 21, 12, 'textSecondary'),
    createBox([30, 25, 24, 3], 'border', 1),
    ...createFolder(23, 35, 12, 'info'),
    createBox([38, 39, 18, 3], 'info', 1),
  ],
  'rename-directory': [
    ...createFolder(20, 7, 24, 'textSecondary'),
    createBox([9, 32, 46, 14], 'background', 3, 'accent'),
    createBox([14, 37, 17, 4], 'textSecondary', 1),
    createBox([33, 37, 11, 4], 'accent', 1),
    createBox([46, 35, 1, 8], 'textPrimary'),
  ],
  'copy-directory': [
    ...createFolder(7, 8, 18, 'accent'),
    createGlyph('arrow-down-right', 'textPrimary', 11, 25, 16),
    ...createFolder(29, 22, 28, 'info'),
  ],
  'load-slot': [
    ...SLOT_GRID,
    createBox([24, 9, 16, 16], 'accent', 3),
    createGlyph('play', 'background', 25, 10, 14),
  ],
  'confirm-grant': [
    createScreen([17, 4, 30, 44]),
    ...createFolder(25, 12, 14, 'info'),
    createBox([21, 33, 22, 11], 'accent', 3),
    createGlyph('check', 'background', 27, 33, 11),
  ],
};
