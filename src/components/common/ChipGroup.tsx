import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Option } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; swatchColor?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of exclusive choices that scrolls from edge to edge on a phone and wraps on a tablet. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const initialValueRef = useRef(value);
  const isWide = useWindowDimensions().width > sizes.maximumContentWidth;

  function revealIfInitialValue(optionValue: Value, x: number): void {
    if (optionValue === initialValueRef.current) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - 2 * spacing.xxl), animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal={!isWide}
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={[styles.row, isWide && styles.wrappedRow]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Option
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => revealIfInitialValue(option.value, nativeEvent.layout.x)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            {option.swatchColor && (
              <View style={[styles.swatch, { backgroundColor: option.swatchColor }]} />
            )}
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Option>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  row: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
