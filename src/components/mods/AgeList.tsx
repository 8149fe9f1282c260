import type { ReactElement } from 'react';
import type { AgeId } from '../../world/mods/ages';
import { AGE_TEXTS } from '../../world/mods/ageTexts';
import type { WorldRules } from '../../world/mods/worldRules';
import { RowList } from '../common/RowList';
import { AGE_SYMBOLS } from './modSymbols';
import { RadioRow } from './RadioRow';
import { SymbolLabel } from './SymbolLabel';

export function describeAge(ageId: AgeId, { laws }: WorldRules): string {
  const isSwitchedOff = ageId in laws && !laws[ageId];
  return isSwitchedOff ? 'Switched off, so left out.' : AGE_TEXTS[ageId].description;
}

interface AgeListProps {
  ageIds: readonly AgeId[];
  selectedAgeId?: AgeId;
  rules: WorldRules;
  onSelect: (ageId: AgeId) => void;
}

export function AgeList({ ageIds, selectedAgeId, rules, onSelect }: AgeListProps): ReactElement {
  return (
    <RowList>
      {ageIds.map((ageId) => {
        const { name } = AGE_TEXTS[ageId];
        const caption = describeAge(ageId, rules);
        return (
          <RadioRow
            key={ageId}
            label={name}
            accessibilityHint={caption}
            isSelected={ageId === selectedAgeId}
            onSelect={() => onSelect(ageId)}
          >
            <SymbolLabel symbol={AGE_SYMBOLS[ageId]} title={name} caption={caption} />
          </RadioRow>
        );
      })}
    </RowList>
  );
}
