import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ToolButtonProps {
  label: string;
  /** The text under the icon, when it differs from `label`. `null` leaves only the icon. */
  caption?: string | null;
  icon: IconName;
  role?: 'button' | 'radio' | 'switch';
  /** The state of a radio or a switch. */
  isChecked?: boolean;
  /** Fills the button with the accent colour, for the selected tool and the action that confirms. */
  isFilled?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ToolButton({
  label,
  caption = label,
  icon,
  role = 'button',
  isChecked,
  isFilled,
  disabled,
  onPress,
  style,
}: ToolButtonProps): ReactElement {
  const checkedColor = isChecked ? 'accent' : undefined;
  const highlightColor: ColorName | undefined = isFilled ? 'background' : checkedColor;
  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        caption !== null && styles.captioned,
        isChecked && styles.checked,
        isFilled && styles.filled,
        style,
      ]}
    >
      <Icon name={icon} color={highlightColor} size={22} />
      {caption !== null && (
        <AppText
          variant="toolLabel"
          color={highlightColor ?? 'textSecondary'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  captioned: { paddingHorizontal: spacing.xs + 1, paddingVertical: spacing.xs - 1 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  filled: { backgroundColor: colors.accent },
});
