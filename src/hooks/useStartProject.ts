import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../navigation/routes';
import { playHaptic } from '../utils/haptics';
import type { ProjectDraft } from '../world/project/worldProject';
import { useProjectsStore } from './useAppContext';

/** Returns a function that stores a new project and opens it in `routeName`, directly above Home. */
export function useStartProject(
  routeName: 'Editor' | 'Install' = 'Editor',
): (draft: ProjectDraft) => Promise<void> {
  const navigation = useNavigation<RootNavigation>();
  const addProject = useProjectsStore((state) => state.addProject);

  return async (draft) => {
    const projectId = await addProject(draft);
    playHaptic('success');
    if (navigation.isFocused()) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: routeName, params: { projectId } }],
      });
    }
  };
}
