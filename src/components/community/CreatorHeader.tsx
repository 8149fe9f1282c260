import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Creator } from '../../api/apiTypes';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { BlockDialog } from './RemovalDialogs';
import { ReportSheet } from './ReportSheet';

const AVATAR_SIZE = 56;

export function CreatorHeader({ creator }: { creator: Creator }): ReactElement {
  const { id, creatorName } = creator;
  const [openAction, setOpenAction] = useState<'report' | 'block'>();
  const closeAction = (): void => setOpenAction(undefined);
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.grow } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="screenTitle" color="accent">
            {Array.from(creatorName)[0].toUpperCase()}
          </AppText>
        </View>
        <View style={styles.grow}>
          <AppText role="heading" variant="stackTitle">
            {creatorName}
          </AppText>
          <AppText color="textSecondary">
            {formatCount(creator.worldCount, 'published world')} ·{' '}
            {formatCount(creator.likes, 'like')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Joined {format(new Date(creator.createdAt), 'MMMM yyyy')}
          </AppText>
        </View>
      </View>
      {!creator.isMine && (
        <View style={styles.row}>
          <Button
            {...buttonProps}
            label="Report"
            icon="flag-outline"
            onPress={() => setOpenAction('report')}
          />
          <Button
            {...buttonProps}
            label="Block"
            icon="account-cancel-outline"
            onPress={() => setOpenAction('block')}
          />
        </View>
      )}
      {openAction === 'report' && <ReportSheet subject="creator" id={id} onClose={closeAction} />}
      {openAction === 'block' && (
        <BlockDialog creatorId={id} creatorName={creatorName} onClose={closeAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
});
