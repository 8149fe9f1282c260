import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '../../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return <Text {...textProps} style={[textStyles[variant], { color: colors[color] }, style]} />;
}
