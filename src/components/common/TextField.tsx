import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, textStyles } from '../../theme/tokens';
import { AppText } from './AppText';

/** iOS lightens the colour for the highlight, and Android uses it as it is. */
const SELECTION_COLOR = Platform.OS === 'ios' ? colors.accent : colors.textSelection;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  variant?: 'body' | 'number';
  trailingControl?: ReactNode;
}

export function TextField({
  label,
  errorMessage,
  variant = 'body',
  trailingControl,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = textStyles[variant];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          isFocused && styles.focusedField,
          errorMessage !== undefined && styles.invalidField,
        ]}
      >
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
        <TextInput
          {...inputProps}
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {trailingControl}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    paddingLeft: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
