import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createWorldQuery } from '../../api/communityQueries';
import { useServices } from '../../hooks/useAppContext';
import { Banner } from '../common/Banner';
import { useOpenWorld } from './useOpenWorld';

/** Shows nothing when that world has been unpublished since. */
export function EarlierPublication({ worldId }: { worldId: string }): ReactElement | null {
  const query = useQuery(createWorldQuery(useServices().apiClient, { worldId }));
  const openWorld = useOpenWorld();
  if (!query.isSuccess) {
    return null;
  }
  return (
    <Banner
      tone="info"
      title={`Already published as ${query.data.title}`}
      text="Publishing again adds a second world with a new code."
      action={{ label: 'View', onPress: () => openWorld(query.data) }}
    />
  );
}
