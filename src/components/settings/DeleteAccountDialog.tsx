import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices, useToastStore } from '../../hooks/useAppContext';
import { playHaptic } from '../../utils/haptics';
import { Dialog } from '../common/Dialog';
import { RetryBanner } from '../common/RetryBanner';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { apiClient } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => apiClient.deleteAccount(),
    onSuccess: () => showToast({ tone: 'success', text: 'Your account data is deleted' }),
    onError: () => playHaptic('refusal'),
  });
  const handleDelete = (): void => mutate(undefined, { onSuccess: onClose });

  function handleCancel(): void {
    // A request that was sent cannot be cancelled, so the dialog stays to show its outcome.
    if (!isPending) {
      onClose();
    }
  }

  return (
    <Dialog
      title="Delete account data?"
      message="Your name, published and shared worlds, likes, blocks, reports, scores and streak are removed from the server for good. The worlds on this phone stay."
      confirmButton={{
        label: 'Delete',
        variant: 'danger',
        onPress: handleDelete,
        isBusy: isPending,
      }}
      onCancel={handleCancel}
    >
      <RetryBanner error={error} />
    </Dialog>
  );
}
