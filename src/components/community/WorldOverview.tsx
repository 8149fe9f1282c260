import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { RootNavigation } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatCount, formatEditTime, formatGridSize } from '../../utils/formatting';
import { clamp } from '../../world/arithmetic';
import { ActionRow } from '../common/ActionRow';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';
import { TagChips } from './TagChips';
import { WorldPicture } from './WorldPicture';

export function WorldOverview({ world }: { world: CommunityWorld }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const currentTime = useCurrentTime();
  const facts = [
    formatGridSize(world),
    world.kingdomCount > 0 && formatCount(world.kingdomCount, 'kingdom'),
    formatEditTime(new Date(world.createdAt), currentTime),
  ];

  return (
    <>
      <TouchableCard
        label="Zoom into the map"
        onPress={() =>
          navigation.navigate('CommunityMap', {
            worldId: world.id,
            title: world.title,
            fileByteLength: world.fileByteLength,
          })
        }
      >
        <WorldPicture
          world={world}
          aspectRatio={clamp(world.width / world.height, 1, 2)}
          hasBadge
        />
        <View style={styles.zoomHint}>
          <Icon name="magnify-plus-outline" size={20} />
        </View>
      </TouchableCard>
      <View>
        <AppText role="heading" variant="screenTitle">
          {world.title}
        </AppText>
        <AppText color="textSecondary">{facts.filter(Boolean).join(' · ')}</AppText>
        <TagChips
          tags={world.tags}
          actionLabel="Search for"
          onPress={(search) =>
            navigation.popTo('Home', { screen: 'Community', params: { search } })
          }
        />
      </View>
      <RowList>
        <ActionRow
          title={world.creatorName}
          caption={world.isMine ? 'Your creator page' : 'See all their worlds'}
          icon="account-circle-outline"
          onPress={() => navigation.navigate('Creator', { creatorId: world.creatorId })}
        />
      </RowList>
      {world.modNames.length > 0 && (
        <Section title="Mods">
          <AppText>{world.modNames.join(', ')}</AppText>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoomHint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceOverlay,
  },
});
