import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApiSchemas } from '../../api/apiTypes';
import type { RootNavigation } from '../../navigation/routes';
import { colors, radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TouchableRow } from '../common/RowList';

/** A row of a `RowList`. It opens the entry's world, where it can be reported. */
export function LeaderboardRow({ entry }: { entry: ApiSchemas['LeaderboardEntry'] }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { rank, creatorName, score, isMine, worldId, thumbUrl } = entry;
  return (
    <TouchableRow
      label={`Rank ${rank}, ${creatorName}${isMine ? ' (you)' : ''}, ${score} points`}
      onPress={() => navigation.navigate('CommunityWorld', { worldId })}
      style={isMine && styles.ownRow}
    >
      <AppText variant="number" color={rank === 1 ? 'accent' : 'textSecondary'} style={styles.rank}>
        {rank}
      </AppText>
      <Image source={thumbUrl} alt="" style={styles.thumbnail} />
      <AppText variant="itemTitle" numberOfLines={1} style={styles.name}>
        {creatorName}
      </AppText>
      {isMine && (
        <AppText variant="label" color="accent">
          You
        </AppText>
      )}
      <AppText variant="number">{score}</AppText>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  ownRow: { backgroundColor: colors.accentFill },
  rank: { minWidth: 20 },
  thumbnail: {
    width: 36,
    height: 36,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flex: 1 },
});
