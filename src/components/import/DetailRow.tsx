import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

export interface DetailRowProps {
  icon: IconName;
  title: string;
  text: string;
}

export function DetailRow({ icon, title, text }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="accent" size={22} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
