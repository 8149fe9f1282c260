import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { colors, spacing } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { getWorldBadge } from './communityLabels';

interface WorldPictureProps {
  world: CommunityWorld;
  aspectRatio: number;
  hasBadge: boolean;
}

export function WorldPicture({ world, aspectRatio, hasBadge }: WorldPictureProps): ReactElement {
  const badge = hasBadge ? getWorldBadge(world) : undefined;
  const isListed = world.visibility === 'listed';
  const badgeColor = isListed ? 'accent' : 'textPrimary';
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {/* It shows until the image has loaded, and stays if that fails. */}
      <Icon name="map-outline" color="textSecondary" size={32} />
      <Image
        source={world.thumbUrl}
        recyclingKey={world.id}
        alt=""
        style={StyleSheet.absoluteFill}
      />
      {badge && (
        <Badge
          text={badge}
          icon={isListed ? 'star' : 'link-variant'}
          color={badgeColor}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
