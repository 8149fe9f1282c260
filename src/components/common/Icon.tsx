import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, color = 'textPrimary', size = 24 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
