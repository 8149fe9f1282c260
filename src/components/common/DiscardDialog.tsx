import type { ReactElement } from 'react';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  guard: DiscardGuard;
  message: string;
}

export function DiscardDialog({ guard, message }: DiscardDialogProps): ReactElement | null {
  return guard.isAsking ? (
    <Dialog
      title="Discard changes?"
      message={message}
      confirmButton={{ label: 'Discard', variant: 'danger', onPress: guard.leaveScreen }}
      onCancel={guard.cancelLeaving}
    />
  ) : null;
}
