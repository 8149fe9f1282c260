import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Menu } from 'react-native-popup-menu';
import type { ProjectEntry, ProjectProblem } from '../../services/projects/projectRepository';
import { colors, spacing } from '../../theme/tokens';
import { formatCount, formatEditTime, formatGridSize } from '../../utils/formatting';
import { countKingdoms } from '../../world/kingdoms/kingdomWorld';
import { AppText } from '../common/AppText';
import { Card, TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';
import { KingdomCountBadge } from '../kingdoms/KingdomCountBadge';
import { WorldThumbnail } from '../map/WorldThumbnail';
import { WorldMenu, type WorldAction } from './WorldMenu';

const PROBLEM_CAPTIONS: Record<ProjectProblem, string> = {
  damaged: 'File is damaged',
  'newer-version': 'Needs an app update',
  'read-failed': 'Tap to try again',
};

export function getEntryName(entry: ProjectEntry): string {
  return 'summary' in entry ? entry.summary.name : 'Unreadable world';
}

interface WorldCardProps {
  entry: ProjectEntry;
  currentTime: Date;
  onOpen: () => void;
  onAction: (action: WorldAction) => void;
}

export function WorldCard({ entry, currentTime, onOpen, onAction }: WorldCardProps): ReactElement {
  const menuRef = useRef<Menu>(null);
  const name = getEntryName(entry);
  const isReadable = 'summary' in entry;
  const caption = isReadable
    ? `${formatGridSize(entry.summary)} · ${formatEditTime(new Date(entry.summary.updatedAt), currentTime)}`
    : PROBLEM_CAPTIONS[entry.problem];
  const kingdomCount = isReadable ? countKingdoms(entry.summary) : 0;
  const kingdomLabel = kingdomCount > 0 ? `, ${formatCount(kingdomCount, 'kingdom')}` : '';

  return (
    <View style={styles.card}>
      <TouchableCard
        label={`${name}, ${caption}${kingdomLabel}`}
        onPress={onOpen}
        style={styles.card}
        onLongPress={() => void menuRef.current?.open()}
      >
        {isReadable ? (
          <WorldThumbnail summary={entry.summary} style={styles.picture} />
        ) : (
          <View style={[styles.picture, styles.problemPicture]}>
            <Icon name="map-marker-alert-outline" color="danger" size={40} />
          </View>
        )}
        {kingdomCount > 0 && <KingdomCountBadge count={kingdomCount} />}
        <View style={styles.text}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </TouchableCard>
      <WorldMenu
        ref={menuRef}
        worldName={name}
        projectId={isReadable ? entry.id : undefined}
        actions={isReadable ? ['rename', 'duplicate', 'delete'] : ['delete']}
        onSelect={onAction}
      />
    </View>
  );
}

export function WorldCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton style={styles.picture} />
      <View style={styles.text}>
        <Skeleton style={[styles.skeletonLine, styles.skeletonTitle]} />
        <Skeleton style={styles.skeletonLine} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 1 },
  problemPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  skeletonLine: {
    width: '55%',
    height: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: spacing.xs,
  },
  skeletonTitle: { width: '80%' },
});
