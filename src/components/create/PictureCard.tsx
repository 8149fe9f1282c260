import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { KingdomCountBadge } from '../kingdoms/KingdomCountBadge';

interface PictureCardProps {
  title: string;
  caption: string;
  image: number;
  aspectRatio: number;
  icon?: IconName;
  kingdomCount?: number;
  onPress: () => void;
}

export function PictureCard({
  title,
  caption,
  image,
  aspectRatio,
  icon,
  kingdomCount = 0,
  onPress,
}: PictureCardProps): ReactElement {
  const kingdomLabel = kingdomCount > 0 ? `, ${formatCount(kingdomCount, 'kingdom')}` : '';
  return (
    <TouchableCard
      label={`${title}, ${caption}${kingdomLabel}`}
      onPress={onPress}
      style={styles.card}
    >
      <Image source={image} alt="" style={{ aspectRatio }} />
      {kingdomCount > 0 && <KingdomCountBadge count={kingdomCount} />}
      <View style={styles.footer}>
        {icon && <Icon name={icon} color="accent" />}
        <View style={styles.text}>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
});
