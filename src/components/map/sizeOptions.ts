import { SIZE_IDS, type SizeId } from '../../world/generation/genParams';

export const SIZE_NAMES: Record<SizeId, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

export const SIZE_OPTIONS = SIZE_IDS.map((value) => ({ value, label: SIZE_NAMES[value] }));
