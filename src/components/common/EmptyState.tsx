import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

export interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Absent when the screen's footer has the action. */
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {illustration}
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: sizes.screenMargin,
  },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 320, textAlign: 'center' },
  button: { minWidth: 200, paddingHorizontal: spacing.lg, marginTop: spacing.md },
});
