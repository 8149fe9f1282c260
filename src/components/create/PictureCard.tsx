import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface PictureCardProps {
  title: string;
  caption: string;
  image: number;
  aspectRatio: number;
  icon?: IconName;
  onPress: () => void;
}

export function PictureCard({
  title,
  caption,
  image,
  aspectRatio,
  icon,
  onPress,
}: PictureCardProps): ReactElement {
  return (
    <TouchableCard label={`${title}, ${caption}`} onPress={onPress} style={styles.card}>
      <Image source={image} alt="" style={{ aspectRatio }} />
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
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
});
