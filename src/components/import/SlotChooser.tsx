import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ImportSlot } from '../../store/importSlots';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatCount, formatGridSize } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';

interface SlotChooserProps {
  slots: ImportSlot[];
  onSelect: (slot: ImportSlot) => void;
}

function describeSlot({ preview, failure }: ImportSlot): { title: string; caption?: string } {
  if (!preview) {
    return { title: failure?.title ?? 'Reading…' };
  }
  const kingdoms = preview.kingdomCount > 0 ? [formatCount(preview.kingdomCount, 'kingdom')] : [];
  return { title: preview.name, caption: [formatGridSize(preview), ...kingdoms].join(' · ') };
}

function SlotCard({ slot, onPress }: { slot: ImportSlot; onPress: () => void }): ReactElement {
  const { candidate, preview, failure } = slot;
  const { title, caption } = describeSlot(slot);
  return (
    <TouchableCard
      label={[candidate.label, title, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.thumbnail}>
        {preview && <Image source={preview.thumbnailUri} style={StyleSheet.absoluteFill} />}
        {failure && <Icon name="map-marker-alert-outline" color="danger" size={28} />}
        {!preview && !failure && <ActivityIndicator color={colors.textSecondary} />}
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          {candidate.label}
        </AppText>
        <AppText variant="itemTitle" color={failure ? 'danger' : 'textPrimary'} numberOfLines={2}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </TouchableCard>
  );
}

export function SlotChooser({ slots, onSelect }: SlotChooserProps): ReactElement {
  function handlePress(slot: ImportSlot): void {
    playHaptic('selection');
    onSelect(slot);
  }
  return (
    <FlashList
      data={slots}
      renderItem={({ item }) => <SlotCard slot={item} onPress={() => handlePress(item)} />}
      ListHeaderComponent={
        <AppText color="textSecondary" style={styles.header}>
          Choose one of the {slots.length} worlds in this zip.
        </AppText>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  header: { marginBottom: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingRight: spacing.sm,
  },
  thumbnail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    minHeight: 96,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, padding: spacing.md },
});
