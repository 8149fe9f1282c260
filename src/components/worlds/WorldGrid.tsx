import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ProjectEntry } from '../../services/projects/projectRepository';
import { sizes, spacing } from '../../theme/tokens';
import { ColumnGrid } from '../common/ColumnGrid';
import { ListCell } from '../common/ListCell';
import { WorldCard, WorldCardSkeleton } from './WorldCard';
import type { WorldAction } from './WorldMenu';

const MINIMUM_COLUMN_WIDTH = 175;
const GAP = spacing.md;
const SKELETON_ROW_COUNT = 2;

interface WorldGridProps {
  entries: ProjectEntry[];
  onOpen: (entry: ProjectEntry) => void;
  onAction: (action: WorldAction, entry: ProjectEntry) => void;
}

export function WorldGrid({ entries, onOpen, onAction }: WorldGridProps): ReactElement {
  const columnCount = useColumnCount(MINIMUM_COLUMN_WIDTH);
  const currentTime = useCurrentTime();
  const listRef = useRef<FlashListRef<ProjectEntry>>(null);
  const firstEntryId = entries[0].id;

  // A new or edited world moves to the top, where the user expects to see it.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [firstEntryId]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      CellRendererComponent={ListCell}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      renderItem={({ item: entry }) => (
        <View style={styles.cell}>
          <WorldCard
            entry={entry}
            currentTime={currentTime}
            onOpen={() => onOpen(entry)}
            onAction={(action) => onAction(action, entry)}
          />
        </View>
      )}
    />
  );
}

export function WorldGridSkeleton(): ReactElement {
  const columnCount = useColumnCount(MINIMUM_COLUMN_WIDTH);
  return (
    <View accessible role="progressbar" aria-label="Loading worlds" style={styles.skeleton}>
      <ColumnGrid columnCount={columnCount} gap={GAP}>
        {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
          <WorldCardSkeleton key={index} />
        ))}
      </ColumnGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin - GAP / 2 },
  cell: { flexGrow: 1, paddingHorizontal: GAP / 2, paddingBottom: GAP },
  skeleton: { paddingHorizontal: sizes.screenMargin },
});
