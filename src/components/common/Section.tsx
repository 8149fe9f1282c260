import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  title: string;
}

export function Section({ title, children, onLayout }: SectionProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
