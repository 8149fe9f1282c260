import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it requires a label and shows the pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        pressableProps.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}

interface OptionProps extends Omit<TouchableProps, 'onPress' | 'role'> {
  isSelected: boolean;
  onSelect: () => void;
  role?: 'radio' | 'tab';
}

/** One of several exclusive choices. */
export function Option({
  isSelected,
  onSelect,
  role = 'radio',
  ...touchableProps
}: OptionProps): ReactElement {
  const selectionState =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }
  return <Touchable {...touchableProps} {...selectionState} role={role} onPress={handlePress} />;
}
