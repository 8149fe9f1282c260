import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';

const MAXIMUM_WIDTH = 380;
const MAXIMUM_HEIGHT_FRACTION = 0.7;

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
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width - 2 * spacing.xl, MAXIMUM_WIDTH);
  const maxHeight = windowSize.height * MAXIMUM_HEIGHT_FRACTION;

  function handleDismiss(): void {
    if (!hasUnsavedInput) {
      onCancel();
    }
  }

  useCloseOnBlur(true, handleDismiss);

  return (
    <DialogContainer onDismiss={handleDismiss}>
      <View style={[styles.panel, { width, maxHeight }]}>
        <AppText role="heading" variant="stackTitle">
          {title}
        </AppText>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          {children}
        </ScrollView>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
          <Button {...confirmButton} isCompact />
        </ButtonRow>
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
  content: { gap: spacing.md, paddingBottom: spacing.sm },
});
