import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown after the box, as part of the touch target. Without it, `label` is not visible. */
  children?: ReactNode;
}

export function Checkbox({
  isChecked,
  onChange,
  style,
  children,
  ...touchableProps
}: CheckboxProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }
  return (
    <Touchable
      {...touchableProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.checkbox, style]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'textSecondary'}
        size={26}
      />
      {children !== undefined && <View style={styles.content}>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  content: { flex: 1 },
});
