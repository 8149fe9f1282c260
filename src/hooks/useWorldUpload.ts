import { exportWorldUpload, type WorldUpload, type WorldUploadOptions } from '../api/worldUpload';
import { useModsStore, useProjectsStore, useServices } from './useAppContext';

/** Returns a function that builds the zip and the thumbnail of a project's latest revision. */
export function useWorldUpload(): (
  projectId: string,
  options?: WorldUploadOptions,
) => Promise<WorldUpload> {
  const services = useServices();
  const library = useProjectsStore((state) => state.library);
  const loadModsForStack = useModsStore((state) => state.loadModsForStack);

  return async (projectId, options) => {
    const project = await library.openProject(projectId);
    const customMods = await loadModsForStack(project.modIds);
    return exportWorldUpload(services, project, { ...options, customMods });
  };
}
