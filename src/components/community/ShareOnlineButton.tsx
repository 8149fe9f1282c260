import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A header button that leads to the code, the link and Publish. */
export function ShareOnlineButton({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Touchable
      label="Share online"
      onPress={() => navigation.navigate('ShareWorld', { projectId })}
      style={styles.button}
    >
      <Icon name="share-variant-outline" color="accent" size={20} />
      <AppText variant="bodyStrong" color="accent">
        Share
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
