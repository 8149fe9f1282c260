import type { ChallengeRules } from '../world/challenge/challengeRules';
import { createChecklist, type Checklist } from '../world/challenge/checklist';
import { useModsStore, useProjectsStore } from './useAppContext';

/** Returns a function that judges the latest revision of a project, open or not. */
export function useChecklistLoader(): (
  challenge: ChallengeRules,
  projectId: string,
) => Promise<Checklist> {
  const library = useProjectsStore((state) => state.library);
  const loadMods = useModsStore((state) => state.loadMods);
  return async (challenge, projectId) =>
    createChecklist(challenge, await library.openProject(projectId), await loadMods());
}
