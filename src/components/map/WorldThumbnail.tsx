import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThumbnail } from '../../hooks/useThumbnail';
import { colors } from '../../theme/tokens';
import type { ProjectSummary } from '../../world/project/worldProject';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/Skeleton';

interface WorldThumbnailProps {
  summary: ProjectSummary;
  style: StyleProp<ViewStyle>;
}

export function WorldThumbnail({ summary, style }: WorldThumbnailProps): ReactElement {
  const thumbnail = useThumbnail(summary);
  return (
    <View style={[styles.frame, style]}>
      {thumbnail.status === 'loading' && <Skeleton style={StyleSheet.absoluteFill} />}
      {thumbnail.status === 'failed' && <Icon name="map-outline" color="textSecondary" size={32} />}
      {thumbnail.status === 'ready' && (
        <Image
          source={thumbnail.uri}
          recyclingKey={summary.id}
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
});
