import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiSchemas } from '../../api/apiTypes';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

interface StreakCardProps {
  /** Absent until the server has responded. */
  streak?: ApiSchemas['Streak'];
  today: string;
  /** A picture at the right. */
  children?: ReactNode;
}

function describeStreak({ streak, today }: StreakCardProps): { title: string; caption: string } {
  if (!streak) {
    return { title: 'Streak', caption: 'Shown once you are connected' };
  }
  const { count, lastDate } = streak;
  const title = formatCount(count, 'day');
  if (count === 0) {
    return { title, caption: 'Submit today to start a streak' };
  }
  const caption =
    lastDate === today
      ? `Come back tomorrow to make it ${count + 1}`
      : `Submit today to make it ${count + 1}`;
  return { title, caption };
}

export function StreakCard({ streak, today, children }: StreakCardProps): ReactElement {
  const { title, caption } = describeStreak({ streak, today });
  return (
    <Card style={styles.card}>
      <Icon name="fire" color={streak?.count ? 'accent' : 'textSecondary'} size={40} />
      <View
        accessible
        aria-label={`${streak ? 'Streak: ' : ''}${title}. ${caption}`}
        style={styles.text}
      >
        <AppText variant="screenTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 90,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
