import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Me } from '../../api/apiTypes';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';

interface ProfileCardProps {
  /** `null` without an account, and `undefined` while that is unknown. */
  me: Me | null | undefined;
  isLoading: boolean;
  onPress: () => void;
}

function getNameText({ me, isLoading }: Omit<ProfileCardProps, 'onPress'>): string {
  if (me === undefined) {
    return isLoading ? 'Loading…' : 'Not loaded';
  }
  return me?.creatorName ?? 'Choose a name';
}

export function ProfileCard({ me, isLoading, onPress }: ProfileCardProps): ReactElement {
  const nameText = getNameText({ me, isLoading });
  return (
    <TouchableCard
      label={`Display name: ${nameText}`}
      disabled={me === undefined}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.avatar}>
        <Icon name="feather" color="accent" size={26} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          Display name
        </AppText>
        <AppText variant="stackTitle" numberOfLines={2}>
          {nameText}
        </AppText>
      </View>
      <Icon name="pencil-outline" color="textSecondary" size={20} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  avatar: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.accentFill },
  text: { flex: 1 },
});
