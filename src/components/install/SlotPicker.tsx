import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { SLOT_COUNT } from '../../world/saveFormat/slots';
import { AppText } from '../common/AppText';
import { ColumnGrid } from '../common/ColumnGrid';
import { Option } from '../common/Touchable';

const SLOTS = Array.from({ length: SLOT_COUNT }, (_, index) => index + 1);

interface SlotPickerProps {
  selectedSlot: number;
  onSelect: (slot: number) => void;
}

export function SlotPicker({ selectedSlot, onSelect }: SlotPickerProps): ReactElement {
  return (
    <ColumnGrid role="radiogroup" aria-label="Save slot" columnCount={6} gap={6}>
      {SLOTS.map((slot) => {
        const isSelected = slot === selectedSlot;
        return (
          <Option
            key={slot}
            label={`Slot ${slot}`}
            isSelected={isSelected}
            onSelect={() => onSelect(slot)}
            style={[styles.slot, isSelected && styles.selectedSlot]}
          >
            <AppText variant="number" color={isSelected ? 'accent' : 'textSecondary'}>
              {slot}
            </AppText>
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
  selectedSlot: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentFill },
});
