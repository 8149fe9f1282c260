import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { keepFirstPage } from '../../api/communityCache';
import { createWorldListQuery, type WorldListSource } from '../../api/communityQueries';
import { useServices } from '../../hooks/useAppContext';
import { useColumnCount } from '../../hooks/useColumnCount';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ColumnGrid } from '../common/ColumnGrid';
import { ListCell } from '../common/ListCell';
import { RetryBanner } from '../common/RetryBanner';
import { WorldCardSkeleton } from '../worlds/WorldCard';
import { CommunityWorldCard } from './CommunityWorldCard';

const GAP = spacing.md;
const MINIMUM_COLUMN_WIDTH = 190;
const FEATURED_ASPECT_RATIOS = { phone: 1.7, tablet: 2.2 };

interface CommunityWorldListProps {
  source: WorldListSource;
  /** The width of the screen's content, where that is less than the window's. */
  maximumWidth?: number;
  header?: ReactNode;
  emptyContent: ReactNode;
  /** Shown under the retry banner when no page has loaded. */
  failureContent?: ReactNode;
}

export function CommunityWorldList({
  source,
  maximumWidth = Infinity,
  header,
  emptyContent,
  failureContent,
}: CommunityWorldListProps): ReactElement {
  const queryClient = useQueryClient();
  const queryOptions = createWorldListQuery(useServices().apiClient, source);
  const query = useInfiniteQuery(queryOptions);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = useColumnCount(MINIMUM_COLUMN_WIDTH, maximumWidth);

  const worlds = query.data ?? [];
  const isStaffTab = source.kind === 'tab' && source.tab === 'staff';
  const featuredWorld = isStaffTab && source.search === '' ? worlds.at(0) : undefined;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    keepFirstPage(queryClient, queryOptions.queryKey);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  function renderFooter(): ReactNode {
    if (query.isPending) {
      return (
        <View accessible role="progressbar" aria-label="Loading worlds">
          <ColumnGrid columnCount={columnCount} gap={GAP}>
            {Array.from({ length: 2 * columnCount }, (_, index) => (
              <WorldCardSkeleton key={index} />
            ))}
          </ColumnGrid>
        </View>
      );
    }
    if (query.hasNextPage) {
      return (
        <Button
          label="Load more"
          variant="secondary"
          isBusy={query.isFetching}
          onPress={loadNextPage}
        />
      );
    }
    return worlds.length === 0 && (query.data ? emptyContent : failureContent);
  }

  return (
    <>
      {query.isError && !query.isFetching && (
        <View style={styles.banner}>
          <RetryBanner
            error={query.error}
            onRetry={query.isFetchNextPageError ? loadNextPage : () => void query.refetch()}
          />
        </View>
      )}
      <FlashList
        testID="community-worlds"
        data={featuredWorld ? worlds.slice(1) : worlds}
        CellRendererComponent={ListCell}
        numColumns={columnCount}
        keyExtractor={(world) => world.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onEndReached={query.isError ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshList()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
        ListHeaderComponent={
          <>
            {header && <View style={styles.cell}>{header}</View>}
            {featuredWorld && (
              <View style={styles.cell}>
                <CommunityWorldCard
                  world={featuredWorld}
                  aspectRatio={FEATURED_ASPECT_RATIOS[columnCount > 2 ? 'tablet' : 'phone']}
                  hasBadge
                />
              </View>
            )}
          </>
        }
        ListFooterComponent={<View style={styles.cell}>{renderFooter()}</View>}
        renderItem={({ item: world }) => (
          <View style={styles.cell}>
            <CommunityWorldCard world={world} hasBadge={!isStaffTab} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.screenMargin, paddingBottom: GAP },
  list: { paddingHorizontal: sizes.screenMargin - GAP / 2 },
  cell: { flexGrow: 1, paddingHorizontal: GAP / 2, paddingBottom: GAP },
});
