import { fetchWorldZip } from '../../api/communityQueries';
import { useImportStore, useServices } from '../../hooks/useAppContext';
import { playHaptic } from '../../utils/haptics';

/** Returns a function that stores a community world as a new project, and resolves with its id. */
export function useDownloadWorld(): (worldId: string) => Promise<string> {
  const { apiClient } = useServices();
  const addCommunityWorld = useImportStore((state) => state.addCommunityWorld);
  return async (worldId) => {
    const projectId = await addCommunityWorld(await fetchWorldZip(apiClient, worldId));
    playHaptic('success');
    return projectId;
  };
}
