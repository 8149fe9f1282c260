import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToolStore } from '../../../hooks/useAppContext';
import { colors, sizes, spacing } from '../../../theme/tokens';
import type { Paint } from '../../../world/editing/paint';
import { getPaintGroup, listPaintsInGroup } from '../../../world/editing/palette';
import { TILE_GROUPS, type TileGroup } from '../../../world/tiles/tileTypes';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Option } from '../../common/Touchable';
import { TILE_GROUP_NAMES } from '../../palette/tileGroupNames';
import { ToolButton } from '../ToolButton';
import { PaintRow } from './PaintRow';

type TabId = TileGroup | 'recent';

const TAB_IDS: readonly TabId[] = ['recent', ...TILE_GROUPS];
const TAB_NAMES: Readonly<Record<TabId, string>> = { recent: 'Recent', ...TILE_GROUP_NAMES };

/** Tabs over a scrolling row of paints. It moves to a paint that was selected elsewhere. */
export function PaletteStrip({ onOpenAllTiles }: { onOpenAllTiles: () => void }): ReactElement {
  const selectedPaint = useToolStore((state) => state.paint);
  const recentPaints = useToolStore((state) => state.recentPaints);
  const selectPaint = useToolStore((state) => state.selectPaint);
  const [tab, setTab] = useState<TabId>(getPaintGroup(selectedPaint));
  const [revealedPaint, setRevealedPaint] = useState(selectedPaint);
  const [revealCount, setRevealCount] = useState(0);
  if (selectedPaint !== revealedPaint) {
    setRevealedPaint(selectedPaint);
    setTab(getPaintGroup(selectedPaint));
    setRevealCount(revealCount + 1);
  }

  // With a large font the tabs overflow, and the selected one is within the nearer end.
  const tabListRef = useRef<ScrollView>(null);
  const revealTab = useCallback(() => {
    if (TAB_IDS.indexOf(tab) < TAB_IDS.length / 2) {
      tabListRef.current?.scrollTo({ x: 0, animated: false });
    } else {
      tabListRef.current?.scrollToEnd({ animated: false });
    }
  }, [tab]);
  useEffect(revealTab, [revealTab]);

  function handleSelect(paint: Paint): void {
    setRevealedPaint(paint);
    selectPaint(paint);
  }

  function listPaints(): Paint[] {
    const paints = tab === 'recent' ? recentPaints : listPaintsInGroup(tab);
    // One level of a biome is not in its group's list.
    const isMissing = tab === getPaintGroup(selectedPaint) && !paints.includes(selectedPaint);
    return isMissing ? [selectedPaint, ...paints] : paints;
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={tabListRef}
        horizontal
        onContentSizeChange={revealTab}
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {TAB_IDS.map((tabId) => {
          const color = tabId === tab ? 'textPrimary' : 'textSecondary';
          return (
            <Option
              key={tabId}
              role="tab"
              label={TAB_NAMES[tabId]}
              isSelected={tabId === tab}
              onSelect={() => setTab(tabId)}
              style={[styles.tab, tabId === tab && styles.selectedTab]}
            >
              {tabId === 'recent' ? (
                <Icon name="history" color={color} size={20} />
              ) : (
                <AppText variant="label" color={color}>
                  {TAB_NAMES[tabId]}
                </AppText>
              )}
            </Option>
          );
        })}
      </ScrollView>
      <View style={styles.paints}>
        <ToolButton
          label="All tiles"
          icon="magnify"
          onPress={onOpenAllTiles}
          style={styles.allTilesButton}
        />
        <PaintRow
          key={`${tab} ${revealCount}`}
          label={TAB_NAMES[tab]}
          paints={listPaints()}
          selectedPaint={selectedPaint}
          onSelect={handleSelect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -spacing.sm },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selectedTab: { borderBottomColor: colors.accent },
  paints: {
    minHeight: 71,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.xs + 2,
    paddingLeft: spacing.sm,
  },
  allTilesButton: { flexShrink: 0 },
});
