import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fetchWorldZip } from '../api/communityQueries';
import { Card } from '../components/common/Card';
import { StackScreen } from '../components/common/StackScreen';
import { WORLD_NOT_FOUND } from '../components/community/communityLabels';
import { PendingContent } from '../components/community/PendingContent';
import { CapitalMarkers } from '../components/kingdoms/CapitalMarkers';
import { ZoomableMap } from '../components/map/ZoomableMap';
import { useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { sizes } from '../theme/tokens';
import { listSaveCandidates } from '../world/saveFormat/importWorld';

/** Draws the world's own tiles, which stay sharp at a zoom that would blur its thumbnail. */
export function CommunityMapScreen({ route }: RootScreenProps<'CommunityMap'>): ReactElement {
  const { worldId, title, fileByteLength } = route.params;
  const { apiClient } = useServices();
  const query = useQuery({
    queryKey: ['worldMap', worldId],
    async queryFn({ signal }) {
      const zipBytes = await fetchWorldZip(apiClient, { id: worldId, fileByteLength });
      const [candidate] = await listSaveCandidates(zipBytes);
      return (await candidate.readWorld({ signal })).draft;
    },
    // A published file never changes, and its grid is too large to keep after the screen closes.
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  return (
    <StackScreen isWide title={title}>
      {query.data ? (
        <Card style={styles.map}>
          <ZoomableMap
            label={`Map of ${title}`}
            grid={query.data}
            renderOverlay={(viewport) => (
              <CapitalMarkers project={query.data} viewport={viewport} />
            )}
          />
        </Card>
      ) : (
        <PendingContent query={query} notFound={WORLD_NOT_FOUND} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: sizes.screenMargin, marginBottom: sizes.screenMargin },
});
