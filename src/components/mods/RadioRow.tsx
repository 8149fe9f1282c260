import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Option } from '../common/Touchable';

interface RadioRowProps {
  label: string;
  /** What a screen reader says about the content. */
  accessibilityHint: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function RadioRow({ children, ...optionProps }: RadioRowProps): ReactElement {
  const { isSelected } = optionProps;
  return (
    <Option {...optionProps} style={styles.row}>
      {children}
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Option>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
