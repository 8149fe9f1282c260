import { useState, type ReactElement } from 'react';
import { useProjectsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { playHaptic } from '../../utils/haptics';
import { projectNameSchema } from '../../world/project/worldProject';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface RenameDialogProps {
  projectId: string;
  projectName: string;
  onClose: () => void;
}

export function RenameDialog({ projectId, projectName, onClose }: RenameDialogProps): ReactElement {
  const renameProject = useProjectsStore((state) => state.renameProject);
  const [nameText, setNameText] = useState(projectName);
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const parsedName = projectNameSchema.safeParse(nameText);

  function handleSubmit(): void {
    if (!parsedName.success) {
      playHaptic('refusal');
      return;
    }
    runAction(() => renameProject(projectId, parsedName.data).then(onClose));
  }

  return (
    <Dialog
      title="Rename world"
      confirmButton={{
        label: 'Save',
        onPress: handleSubmit,
        isBusy,
        disabled: !parsedName.success,
      }}
      hasUnsavedInput={nameText !== projectName}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={nameText}
        onChangeText={setNameText}
        onSubmitEditing={handleSubmit}
        errorMessage={parsedName.error?.issues[0].message ?? errorMessage}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Dialog>
  );
}
