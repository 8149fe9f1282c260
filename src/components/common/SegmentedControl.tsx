import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Option } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Card role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Option
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Option>
        );
      })}
    </Card>
  );
}

const INSET = spacing.xs - 1;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', padding: INSET },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card - INSET,
  },
  label: { textAlign: 'center' },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
});
