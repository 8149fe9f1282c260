import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const MAXIMUM_WIDTH = 380;

interface DialogProps {
  title: string;
  message?: string;
  confirmButton: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'isBusy' | 'disabled'>;
  onCancel: () => void;
  /** Set while the dialog holds typed text, so that only the Cancel button discards it. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmButton,
  onCancel,
  hasUnsavedInput,
  children,
}: DialogProps): ReactElement {
  const { DialogContainer } = useServices();
  const width = Math.min(useWindowDimensions().width - 2 * spacing.xl, MAXIMUM_WIDTH);

  function handleDismiss(): void {
    if (!hasUnsavedInput) {
      onCancel();
    }
  }

  useCloseOnBlur(true, handleDismiss);

  return (
    <DialogContainer onDismiss={handleDismiss}>
      <View style={[styles.panel, { width }]}>
        <AppText role="heading" variant="stackTitle">
          {title}
        </AppText>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        {children}
        <View style={styles.buttons}>
          <Button
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={onCancel}
            style={styles.button}
          />
          <Button {...confirmButton} isCompact style={styles.button} />
        </View>
      </View>
    </DialogContainer>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  button: { flex: 1 },
});
