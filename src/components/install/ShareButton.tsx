import type { ReactElement } from 'react';
import { useInstallStore } from '../../hooks/useAppContext';
import { Button, type ButtonProps } from '../common/Button';

interface ShareButtonProps extends Pick<ButtonProps, 'isBusy' | 'disabled'> {
  projectId: string;
}

export function ShareButton({ projectId, ...buttonProps }: ShareButtonProps): ReactElement {
  const deliverZip = useInstallStore((state) => state.deliverZip);
  return (
    <Button
      {...buttonProps}
      label="Send zip"
      icon="send-outline"
      onPress={() => void deliverZip(projectId, 'share-sheet')}
    />
  );
}
