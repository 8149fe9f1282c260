import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';

interface ScrollColumnProps {
  /** Enables pull to refresh. The indicator shows until this resolves. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's sections, in a scrolling column. */
export function ScrollColumn({ onRefresh, children }: ScrollColumnProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    padding: sizes.screenMargin,
    paddingTop: 0,
  },
});
