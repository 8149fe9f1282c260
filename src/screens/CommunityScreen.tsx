import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorldTab } from '../api/communityQueries';
import { EmptyState, type EmptyStateProps } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { SearchField } from '../components/common/SearchField';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabScreen } from '../components/common/TabScreen';
import { CommunityWorldList } from '../components/community/CommunityWorldList';
import { MapFan } from '../components/worlds/MapFan';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useMe } from '../hooks/useMe';
import type { HomeScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';

const SEARCH_DELAY_MILLISECONDS = 300;
const MAXIMUM_SEARCH_LENGTH = 100;
const TABS: readonly { value: WorldTab; label: string }[] = [
  { value: 'staff', label: 'Staff Picks' },
  { value: 'new', label: 'New' },
  { value: 'top', label: 'Top' },
];

export function CommunityScreen({ navigation, route }: HomeScreenProps<'Community'>): ReactElement {
  const me = useMe().data;
  const [tab, setTab] = useState<WorldTab>('staff');
  /** Absent while the search field is closed. */
  const [searchText, setSearchText] = useState<string>();
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  const search = useDebouncedValue(searchText?.trim() ?? '', SEARCH_DELAY_MILLISECONDS);

  /** A search covers one tab, and Staff Picks would leave out most worlds. */
  function openSearch(text: string): void {
    setSearchText(text);
    setTab(tab === 'staff' ? 'top' : tab);
  }

  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    openSearch(route.params.search);
  }

  function describeEmptyList(): Omit<EmptyStateProps, 'illustration'> {
    if (tab === 'staff') {
      return {
        title: search === '' ? 'No staff picks yet' : 'No staff pick matches',
        message: 'Every published world is under New and Top.',
        action: { label: 'See new worlds', onPress: () => setTab('new') },
      };
    }
    if (search !== '') {
      return {
        title: 'No worlds found',
        message: `No title or tag matches “${search}”.`,
        action: { label: 'Show all', onPress: () => setSearchText(undefined) },
      };
    }
    return {
      title: 'Be the first',
      message: 'Open a world’s menu in My Worlds and choose Publish.',
      action: { label: 'My Worlds', onPress: () => navigation.navigate('MyWorlds') },
    };
  }

  const headerButtons = (
    <>
      {searchText === undefined ? (
        <IconButton label="Search worlds" icon="magnify" onPress={() => openSearch('')} />
      ) : (
        <IconButton
          label="Close search"
          icon="magnify-close"
          onPress={() => setSearchText(undefined)}
        />
      )}
      {me && (
        <IconButton
          label="Your creator page"
          icon="account-circle-outline"
          onPress={() => navigation.navigate('Creator', { creatorId: me.id })}
        />
      )}
    </>
  );

  return (
    <TabScreen overline="Worlds by players" title="Community" headerAccessory={headerButtons}>
      <View style={styles.controls}>
        {searchText !== undefined && (
          <SearchField
            placeholder="Title or tag"
            autoFocus={searchText === ''}
            value={searchText}
            onChangeText={(text) => setSearchText(text.slice(0, MAXIMUM_SEARCH_LENGTH))}
          />
        )}
        <SegmentedControl label="List" options={TABS} value={tab} onChange={setTab} />
      </View>
      <CommunityWorldList
        key={`${tab}:${search}`}
        source={{ kind: 'tab', tab, search }}
        emptyContent={<EmptyState illustration={<MapFan />} {...describeEmptyList()} />}
        failureContent={
          <EmptyState
            illustration={<MapFan />}
            title="Keep creating"
            message="Your own worlds are all on this phone."
            action={{ label: 'Make a world', onPress: () => navigation.navigate('Create') }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
