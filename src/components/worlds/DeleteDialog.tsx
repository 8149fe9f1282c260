import type { ReactElement } from 'react';
import { useProjectsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ProjectProblem } from '../../services/projects/projectRepository';
import { PROJECT_PROBLEM_MESSAGES } from '../../store/errorMessages';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';

interface DeleteDialogProps {
  projectId: string;
  projectName: string;
  problem?: ProjectProblem;
  onClose: () => void;
}

export function DeleteDialog({
  projectId,
  projectName,
  problem,
  onClose,
}: DeleteDialogProps): ReactElement {
  const deleteProject = useProjectsStore((state) => state.deleteProject);
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const handleDelete = (): void => runAction(() => deleteProject(projectId).then(onClose));
  return (
    <Dialog
      title="Delete world?"
      message={`“${projectName}” will be gone from Terraquill for good. Copies you installed in the game stay.`}
      confirmButton={{ label: 'Delete', variant: 'danger', onPress: handleDelete, isBusy }}
      onCancel={onClose}
    >
      {problem && problem !== 'damaged' && (
        <Banner tone="warning" text={PROJECT_PROBLEM_MESSAGES[problem]} />
      )}
      {errorMessage !== undefined && <Banner tone="danger" text={errorMessage} />}
    </Dialog>
  );
}
