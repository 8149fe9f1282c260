import { exportWorldUpload, type WorldUpload } from '../api/worldUpload';
import type { TaskOptions } from '../world/task';
import { useModsStore, useProjectsStore, useServices } from './useAppContext';

interface UploadOptions extends TaskOptions {
  /** The world's name inside the zip, in place of the project's. */
  name?: string;
}

/** Returns a function that builds the zip and the thumbnail of a project's latest revision. */
export function useWorldUpload(): (
  projectId: string,
  options?: UploadOptions,
) => Promise<WorldUpload> {
  const services = useServices();
  const library = useProjectsStore((state) => state.library);
  const loadMods = useModsStore((state) => state.loadMods);

  return async (projectId, options) => {
    const project = await library.openProject(projectId);
    const namedProject = { ...project, name: options?.name ?? project.name };
    return exportWorldUpload(services, namedProject, { ...options, customMods: await loadMods() });
  };
}
