import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { formatLikes, getWorldBadge } from './communityLabels';
import { useLikeState } from './useLikeState';
import { useOpenWorld } from './useOpenWorld';
import { WorldPicture } from './WorldPicture';

interface CommunityWorldCardProps {
  world: CommunityWorld;
  aspectRatio?: number;
  hasBadge: boolean;
}

export function CommunityWorldCard({
  world,
  aspectRatio = 1,
  hasBadge,
}: CommunityWorldCardProps): ReactElement {
  const openWorld = useOpenWorld();
  const { likes, isLiked } = useLikeState(world);
  const labelParts = [
    world.title,
    `by ${world.creatorName}`,
    formatCount(likes, 'like'),
    isLiked && 'liked',
    getWorldBadge(world),
  ];
  return (
    <TouchableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openWorld(world)}
      style={styles.card}
    >
      <WorldPicture world={world} aspectRatio={aspectRatio} hasBadge={hasBadge} />
      <View style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {world.title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.creator}>
            by {world.creatorName}
          </AppText>
          <Icon
            name={isLiked ? 'heart' : 'heart-outline'}
            color={isLiked ? 'danger' : 'textSecondary'}
            size={14}
          />
          <AppText variant="caption" color="textSecondary">
            {formatLikes(likes)}
          </AppText>
        </View>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  creator: { flex: 1 },
});
