import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState } from '../components/common/ErrorState';
import { Skeleton } from '../components/common/Skeleton';
import { StackScreen } from '../components/common/StackScreen';
import { EditorWorkspace } from '../components/editor/EditorWorkspace';
import { useEditorStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { PROJECT_PROBLEM_MESSAGES } from '../store/errorMessages';
import { radii, sizes } from '../theme/tokens';

export function EditorScreen({ navigation, route }: RootScreenProps<'Editor'>): ReactElement {
  const { projectId } = route.params;
  const mapEditor = useEditorStore((state) => state.session?.mapEditor);
  const previewGrid = useEditorStore((state) => state.session?.mapEditor.previewGrid);
  const openProblem = useEditorStore((state) => state.openProblem);
  const openProject = useEditorStore((state) => state.openProject);
  const closeProject = useEditorStore((state) => state.closeProject);
  const settleShape = useEditorStore((state) => state.settleShape);
  const saveNow = useEditorStore((state) => state.saveNow);

  useEffect(() => {
    void openProject(projectId);
    return () => void closeProject();
  }, [projectId, openProject, closeProject]);

  useEffect(() => navigation.addListener('blur', settleShape), [navigation, settleShape]);

  function handleInstall(): void {
    settleShape();
    void saveNow();
    navigation.navigate('Install', { projectId });
  }

  if (mapEditor && previewGrid) {
    return (
      <EditorWorkspace mapEditor={mapEditor} previewGrid={previewGrid} onInstall={handleInstall} />
    );
  }
  if (openProblem !== undefined) {
    return (
      <StackScreen title="Editor">
        <ErrorState
          title="Can’t open world"
          message={PROJECT_PROBLEM_MESSAGES[openProblem]}
          action={
            openProblem === 'read-failed'
              ? { label: 'Try again', onPress: () => void openProject(projectId) }
              : { label: 'Back to My Worlds', onPress: () => navigation.goBack() }
          }
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Opening world">
      <Skeleton style={styles.skeleton} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, margin: sizes.screenMargin, marginTop: 0, borderRadius: radii.card },
});
