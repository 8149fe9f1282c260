import type { ChallengeRules } from '../world/challenge/challengeRules';
import { createChecklist, type Checklist } from '../world/challenge/checklist';
import { useModsStore, useProjectsStore } from './useAppContext';

/** Returns a function that judges the latest revision of a project, open or not. */
export function useChecklistLoader(): (
  challenge: ChallengeRules,
  projectId: string,
) => Promise<Checklist> {
  const library = useProjectsStore((state) => state.library);
  const loadModsForStack = useModsStore((state) => state.loadModsForStack);
  return async (challenge, projectId) => {
    const project = await library.openProject(projectId);
    return createChecklist(challenge, project, await loadModsForStack(project.modIds));
  };
}
