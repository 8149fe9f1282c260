import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ColumnGrid } from '../common/ColumnGrid';
import { Section } from '../common/Section';
import { Option } from '../common/Touchable';

interface OptionGridProps {
  title: string;
  optionLabels: readonly string[];
  columnCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  renderOption: (index: number) => ReactNode;
}

/** A titled grid of exclusive choices. */
export function OptionGrid({
  title,
  optionLabels,
  columnCount,
  selectedIndex,
  onSelect,
  renderOption,
}: OptionGridProps): ReactElement {
  return (
    <Section title={title}>
      <ColumnGrid role="radiogroup" aria-label={title} columnCount={columnCount} gap={6}>
        {optionLabels.map((label, index) => (
          <Option
            key={label}
            label={label}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
            style={[styles.option, index === selectedIndex && styles.selectedOption]}
          >
            {renderOption(index)}
          </Option>
        ))}
      </ColumnGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
