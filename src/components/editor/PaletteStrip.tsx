import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useEditorStore } from '../../hooks/useAppContext';
import { colors, sizes, spacing } from '../../theme/tokens';
import { getPaintName } from '../../world/editing/paint';
import { getPaintGroup, listPaintsInGroup } from '../../world/editing/palette';
import { TILE_GROUPS } from '../../world/tiles/tileTypes';
import { AppText } from '../common/AppText';
import { Option } from '../common/Touchable';
import { PaintOption } from '../palette/PaintOption';
import { TILE_GROUP_NAMES } from '../palette/tileGroupNames';

const SELECTED_PAINT_SCROLL_MARGIN = 140;

/** Group tabs over a scrolling row of paints. It opens at the selected paint. */
export function PaletteStrip(): ReactElement {
  const selectedPaint = useEditorStore((state) => state.paint);
  const selectPaint = useEditorStore((state) => state.selectPaint);
  const [visibleGroup, setVisibleGroup] = useState(getPaintGroup(selectedPaint));
  const scrollViewRef = useRef<ScrollView>(null);

  function revealPaintAt(x: number): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, x - SELECTED_PAINT_SCROLL_MARGIN),
      animated: false,
    });
  }

  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {TILE_GROUPS.map((group) => (
          <Option
            key={group}
            role="tab"
            label={TILE_GROUP_NAMES[group]}
            isSelected={group === visibleGroup}
            onSelect={() => setVisibleGroup(group)}
            style={[styles.tab, group === visibleGroup && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={group === visibleGroup ? 'textPrimary' : 'textSecondary'}
            >
              {TILE_GROUP_NAMES[group]}
            </AppText>
          </Option>
        ))}
      </ScrollView>
      <ScrollView
        key={visibleGroup}
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={TILE_GROUP_NAMES[visibleGroup]}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.paints}
      >
        {listPaintsInGroup(visibleGroup).map((paint) => (
          <PaintOption
            key={getPaintName(paint)}
            paint={paint}
            isSelected={paint === selectedPaint}
            onSelect={selectPaint}
            onLayout={({ nativeEvent }) => {
              if (paint === selectedPaint) {
                revealPaintAt(nativeEvent.layout.x);
              }
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.accent },
  paints: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
