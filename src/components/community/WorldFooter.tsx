import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { useLikesStore } from '../../hooks/useAppContext';
import type { RootNavigation } from '../../navigation/routes';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { RetryBanner } from '../common/RetryBanner';
import { Touchable } from '../common/Touchable';
import { formatLikes } from './communityLabels';
import { useDownloadWorld } from './useDownloadWorld';
import { useLikeState } from './useLikeState';

interface WorldFooterProps {
  world: CommunityWorld;
  /** The project of a download that finished before the screen opened. */
  downloadedProjectId?: string;
}

export function WorldFooter({ world, downloadedProjectId }: WorldFooterProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const setLike = useLikesStore((state) => state.setLike);
  const { likes, isLiked, isWaitingForServer } = useLikeState(world);
  const downloadWorld = useDownloadWorld();
  const download = useMutation({ mutationFn: () => downloadWorld(world) });
  const projectId = download.data ?? downloadedProjectId;

  function toggleLike(): void {
    playHaptic('selection');
    void setLike(world.id, !isLiked);
  }

  function openEditor(): void {
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home' }, { name: 'Editor', params: { projectId } }],
    });
  }

  return (
    <>
      <RetryBanner error={download.error} onRetry={() => download.mutate()} />
      {projectId !== undefined && <Banner tone="success" text="Saved in My Worlds" />}
      {isWaitingForServer && (
        <AppText aria-live="polite" variant="caption" color="textSecondary">
          Your {isLiked ? 'like' : 'change'} will be sent when you’re back online.
        </AppText>
      )}
      <View style={styles.buttons}>
        <Touchable
          label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likes, 'like')}`}
          onPress={toggleLike}
          style={[styles.likeButton, isLiked && styles.likedButton]}
        >
          <Icon
            name={isLiked ? 'heart' : 'heart-outline'}
            color={isLiked ? 'danger' : 'textPrimary'}
            size={20}
          />
          <AppText variant="bodyStrong">{formatLikes(likes)}</AppText>
        </Touchable>
        {projectId === undefined ? (
          <Button
            label="Download"
            icon="tray-arrow-down"
            isBusy={download.isPending}
            onPress={() => download.mutate()}
            style={styles.mainButton}
          />
        ) : (
          <Button label="Open in editor" onPress={openEditor} style={styles.mainButton} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  mainButton: { flex: 1 },
  likeButton: {
    minWidth: 96,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  likedButton: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
});
