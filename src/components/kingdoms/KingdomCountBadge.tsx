import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';

/** A crown and a number in the top left corner of a world's picture. */
export function KingdomCountBadge({ count }: { count: number }): ReactElement {
  return <Badge text={String(count)} icon="crown" color="accent" style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
