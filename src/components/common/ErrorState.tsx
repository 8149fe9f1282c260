import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Icon } from './Icon';

export function ErrorState(props: Omit<EmptyStateProps, 'illustration'>): ReactElement {
  const illustration = (
    <View style={styles.badge}>
      <Icon name="map-marker-alert-outline" color="danger" size={40} />
    </View>
  );
  return <EmptyState {...props} illustration={illustration} />;
}

const styles = StyleSheet.create({
  badge: { padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.dangerFill },
});
