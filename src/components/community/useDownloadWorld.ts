import type { WorldFile } from '../../api/apiTypes';
import { fetchWorldZip } from '../../api/communityQueries';
import { useImportStore, useServices } from '../../hooks/useAppContext';
import { playHaptic } from '../../utils/haptics';

/** Returns a function that stores a community world as a new project, and resolves with its id. */
export function useDownloadWorld(): (world: WorldFile) => Promise<string> {
  const { apiClient } = useServices();
  const addCommunityWorld = useImportStore((state) => state.addCommunityWorld);
  return async (world) => {
    const projectId = await addCommunityWorld(await fetchWorldZip(apiClient, world));
    playHaptic('success');
    return projectId;
  };
}
