import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';

/** The controls below a `GeneratorPreviewCard`, which stays in view while they scroll. */
export function SettingsScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1.15, marginTop: spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
