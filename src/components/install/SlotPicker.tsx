import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findTakenSlot, type GameSlots } from '../../store/gameSlotsSlice';
import { formatWorldName } from '../../store/installMessages';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SLOTS } from '../../world/saveFormat/slots';
import { AppText } from '../common/AppText';
import { ColumnGrid } from '../common/ColumnGrid';
import { Skeleton } from '../common/Skeleton';
import { Option } from '../common/Touchable';

const GAP = 6;

interface SlotPickerProps {
  selectedSlot: number;
  gameSlots?: GameSlots;
  onSelect: (slot: number) => void;
}

/** The slots are wider, and name their worlds, when the game's directory could be read. */
export function SlotPicker({ selectedSlot, gameSlots, onSelect }: SlotPickerProps): ReactElement {
  if (gameSlots?.status === 'loading') {
    return (
      <ColumnGrid
        accessible
        role="progressbar"
        aria-label="Reading the slots"
        columnCount={3}
        gap={GAP}
      >
        {SLOTS.map((slot) => (
          <Skeleton key={slot} style={styles.skeleton} />
        ))}
      </ColumnGrid>
    );
  }
  const hasNames = gameSlots?.status === 'ready';
  return (
    <ColumnGrid role="radiogroup" aria-label="Save slot" columnCount={hasNames ? 3 : 6} gap={GAP}>
      {SLOTS.map((slot) => {
        const isSelected = slot === selectedSlot;
        const takenSlot = findTakenSlot(gameSlots, slot);
        const worldName = takenSlot && formatWorldName(takenSlot.worldName);
        return (
          <Option
            key={slot}
            label={worldName ? `Slot ${slot}, taken by ${worldName}` : `Slot ${slot}`}
            isSelected={isSelected}
            onSelect={() => onSelect(slot)}
            style={[styles.slot, takenSlot && styles.takenSlot, isSelected && styles.selectedSlot]}
          >
            <AppText variant="number" color={isSelected ? 'accent' : 'textSecondary'}>
              {slot}
            </AppText>
            {hasNames && (
              <AppText
                variant="caption"
                color={takenSlot ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                style={styles.name}
              >
                {worldName ?? 'Free'}
              </AppText>
            )}
          </Option>
        );
      })}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  takenSlot: { borderColor: colors.info, backgroundColor: colors.infoFill },
  selectedSlot: {
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  name: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  skeleton: { height: sizes.touchTarget + 2, borderRadius: radii.button },
});
