import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { getPaintName, type Paint } from '../../../world/editing/paint';
import { AppText } from '../../common/AppText';
import { PaintOption } from '../../palette/PaintOption';

const SELECTED_PAINT_SCROLL_MARGIN = 110;

interface PaintRowProps {
  label: string;
  paints: readonly Paint[];
  selectedPaint: Paint;
  onSelect: (paint: Paint) => void;
}

/** A scrolling row that opens at the selected paint. */
export function PaintRow({ label, paints, selectedPaint, onSelect }: PaintRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealPaintAt(x: number): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, x - SELECTED_PAINT_SCROLL_MARGIN),
      animated: false,
    });
  }

  if (paints.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
        The tiles that you paint with appear here.
      </AppText>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {paints.map((paint) => (
        <PaintOption
          key={getPaintName(paint)}
          paint={paint}
          isSelected={paint === selectedPaint}
          onSelect={onSelect}
          onLayout={({ nativeEvent }) => {
            if (paint === selectedPaint) {
              revealPaintAt(nativeEvent.layout.x);
            }
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  emptyText: { flex: 1, alignSelf: 'center', paddingHorizontal: spacing.sm },
});
