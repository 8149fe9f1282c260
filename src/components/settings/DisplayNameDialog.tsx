import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { COMMUNITY_QUERY_KEY, ME_QUERY_KEY } from '../../api/queryClient';
import { useServices } from '../../hooks/useAppContext';
import { describeRequestError } from '../../store/requestMessages';
import { playHaptic } from '../../utils/haptics';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface DisplayNameDialogProps {
  /** Empty while the user has chosen none. */
  displayName: string;
  onClose: () => void;
}

/** The server validates the name, and its message appears under the field. */
export function DisplayNameDialog({ displayName, onClose }: DisplayNameDialogProps): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const [nameText, setNameText] = useState(displayName);
  const newName = nameText.trim();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () =>
      apiClient.callSignedIn((client) =>
        client.PATCH('/me', { body: { displayName: newName === '' ? null : newName } }),
      ),
    async onSuccess(me) {
      // A first registration starts a request whose response can predate the change.
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY });
      queryClient.setQueryData(ME_QUERY_KEY, me);
      void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
      playHaptic('success');
    },
    onError: () => playHaptic('refusal'),
  });

  function handleSave(): void {
    if (newName === displayName) {
      onClose();
    } else if (!isPending) {
      mutate(undefined, { onSuccess: onClose });
    }
  }

  function handleChangeText(text: string): void {
    setNameText(text);
    if (error) {
      reset();
    }
  }

  return (
    <Dialog
      title="Display name"
      message="Shown on your worlds and the leaderboard. Leave it empty for a default name."
      confirmButton={{ label: 'Save', onPress: handleSave, isBusy: isPending }}
      hasUnsavedInput={nameText !== displayName}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={nameText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
        errorMessage={error ? describeRequestError(error) : undefined}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Dialog>
  );
}
