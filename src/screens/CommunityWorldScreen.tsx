import type { ReactElement } from 'react';
import { WorldDetail } from '../components/community/WorldDetail';
import type { RootScreenProps } from '../navigation/routes';

export function CommunityWorldScreen({ route }: RootScreenProps<'CommunityWorld'>): ReactElement {
  const { worldId, downloadedProjectId } = route.params;
  return (
    <WorldDetail key={worldId} address={{ worldId }} downloadedProjectId={downloadedProjectId} />
  );
}
