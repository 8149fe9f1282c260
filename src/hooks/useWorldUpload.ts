import { exportWorldUpload, type WorldUpload } from '../api/worldUpload';
import type { TaskOptions } from '../world/task';
import { useModsStore, useProjectsStore, useServices } from './useAppContext';

/** Returns a function that builds the zip and the thumbnail of a project's latest revision. */
export function useWorldUpload(): (
  projectId: string,
  options?: TaskOptions,
) => Promise<WorldUpload> {
  const services = useServices();
  const library = useProjectsStore((state) => state.library);
  const loadMods = useModsStore((state) => state.loadMods);

  return async (projectId, options) => {
    const project = await library.openProject(projectId);
    return exportWorldUpload(services, project, { ...options, customMods: await loadMods() });
  };
}
