import { useState, type ReactElement } from 'react';
import { AGE_IDS, NAMED_AGE_IDS, type AgeId } from '../../world/mods/ages';
import { AGE_TEXTS } from '../../world/mods/ageTexts';
import type { WorldRules } from '../../world/mods/worldRules';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowList, TouchableRow } from '../common/RowList';
import { Sheet } from '../common/Sheet';
import { AgeList, describeAge } from './AgeList';
import { AGE_SYMBOLS } from './modSymbols';
import { SymbolLabel } from './SymbolLabel';

interface AgeSlotListProps {
  ageCycle: readonly AgeId[];
  rules: WorldRules;
  onChange: (ageCycle: readonly AgeId[]) => void;
}

/** The eight slots, each of which opens a list of ages. The first slot cannot be random. */
export function AgeSlotList({ ageCycle, rules, onChange }: AgeSlotListProps): ReactElement {
  const [slotIndex, setSlotIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSlot(index: number): void {
    setSlotIndex(index);
    setIsSheetVisible(true);
  }

  function handleSelect(selectedAgeId: AgeId): void {
    onChange(ageCycle.map((ageId, index) => (index === slotIndex ? selectedAgeId : ageId)));
    setIsSheetVisible(false);
  }

  return (
    <>
      <RowList>
        {ageCycle.map((ageId, index) => (
          <TouchableRow
            key={index}
            label={`Age ${index + 1}, ${AGE_TEXTS[ageId].name}`}
            onPress={() => openSlot(index)}
          >
            <AppText variant="number" color="textSecondary">
              {index + 1}
            </AppText>
            <SymbolLabel
              symbol={AGE_SYMBOLS[ageId]}
              title={AGE_TEXTS[ageId].name}
              caption={describeAge(ageId, rules)}
            />
            <Icon name="chevron-right" color="textSecondary" />
          </TouchableRow>
        ))}
      </RowList>
      <Sheet
        title={`Age ${slotIndex + 1}`}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AgeList
          ageIds={slotIndex === 0 ? NAMED_AGE_IDS : AGE_IDS}
          selectedAgeId={ageCycle[slotIndex]}
          rules={rules}
          onSelect={handleSelect}
        />
      </Sheet>
    </>
  );
}
