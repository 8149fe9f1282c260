import type { IconName } from '../common/Icon';

/** A vertical strip of a banner's lower edge: filled, empty, or a triangle long on one side. */
export type HemSegment = 'full' | 'empty' | 'left' | 'right';

/** By the game's `banner_background_id`. */
export const BANNER_SHAPES: readonly { name: string; hem: readonly HemSegment[] }[] = [
  { name: 'Swallowtail', hem: ['left', 'right'] },
  { name: 'Pointed', hem: ['right', 'left'] },
  { name: 'Square', hem: ['full'] },
  { name: 'Slanted', hem: ['left'] },
  { name: 'Shield', hem: ['right', 'full', 'left'] },
  { name: 'Twin points', hem: ['right', 'left', 'right', 'left'] },
  { name: 'Trident', hem: ['left', 'right', 'left', 'right'] },
  { name: 'Notched', hem: ['full', 'empty', 'full'] },
];

/** By the game's `banner_icon_id`. */
export const BANNER_EMBLEMS: readonly { name: string; icon: IconName }[] = [
  { name: 'Crown', icon: 'shield-crown' },
  { name: 'Leaf', icon: 'leaf' },
  { name: 'Axe', icon: 'axe' },
  { name: 'Anvil', icon: 'anvil' },
  { name: 'Tower', icon: 'chess-rook' },
  { name: 'Skull', icon: 'skull' },
  { name: 'Star', icon: 'star-four-points' },
  { name: 'Flame', icon: 'fire' },
];

/** The colours that the picker offers, by the game's `color_id`. */
export const BANNER_COLOR_NAMES = (
  'Red Green Yellow Periwinkle Orange Purple Cyan Magenta Lime ' +
  'Pink Teal Lavender Mint Olive Brown Blue White Grey'
).split(' ');
