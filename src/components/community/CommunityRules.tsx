import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

const RULES: readonly { icon: IconName; text: string }[] = [
  { icon: 'brush-outline', text: 'Publish only worlds that you made or may share.' },
  {
    icon: 'hand-heart-outline',
    text: 'No hateful, sexual or bullying words or pictures, on the map or in its names.',
  },
  { icon: 'incognito', text: 'No personal details, adverts or spam.' },
  {
    icon: 'shield-check-outline',
    text: 'Staff hide worlds that break these rules, and can ban their creators.',
  },
];

export function CommunityRules(): ReactElement {
  return (
    <Card style={styles.card}>
      {RULES.map(({ icon, text }) => (
        <View key={icon} style={styles.rule}>
          <Icon name={icon} color="textSecondary" size={20} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
