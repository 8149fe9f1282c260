import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMUNITY_QUERY_KEY } from '../../api/queryClient';
import { useServices, useSettingsStore } from '../../hooks/useAppContext';
import type { RootNavigation } from '../../navigation/routes';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ROTATION_INTERVAL_MILLISECONDS = 120_000;

/** The banner above the tab bar. Without consent no query exists, so nothing can load an ad. */
export function AdBanner(): ReactElement | null {
  const hasAdConsent = useSettingsStore((state) => state.settings.hasAdConsent);
  return hasAdConsent ? <LoadedAdBanner /> : null;
}

function LoadedAdBanner(): ReactElement | null {
  const { adProvider } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const { data: ad, isSuccess } = useQuery({
    // A promoted world must disappear when its creator is blocked.
    queryKey: [...COMMUNITY_QUERY_KEY, 'ad'],
    queryFn: () => adProvider.loadAd(),
    staleTime: ROTATION_INTERVAL_MILLISECONDS,
    refetchInterval: ROTATION_INTERVAL_MILLISECONDS,
    subscribed: useIsFocused(),
  });
  if (!isSuccess) {
    return null;
  }
  const { title, text, imageUrl, target } = ad;

  function handlePress(): void {
    if (target?.kind === 'world') {
      navigation.navigate('CommunityWorld', { worldId: target.worldId });
    } else if (target?.kind === 'challenge') {
      navigation.navigate('Home', { screen: 'Challenge' });
    }
  }

  return (
    <Touchable
      label={['Advertisement', title, text].filter(Boolean).join('. ')}
      role="link"
      onPress={handlePress}
      style={styles.banner}
    >
      {imageUrl !== undefined && <Image source={imageUrl} alt="" style={styles.image} />}
      {target?.kind === 'challenge' && <Icon name="trophy-outline" color="accent" size={36} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {text}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        Ad
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.button,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { width: 36, height: 36, borderRadius: radii.badge },
  text: { flex: 1 },
  label: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: radii.badge,
  },
});
