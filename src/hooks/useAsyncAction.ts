import { useRef, useState } from 'react';
import { describeError } from '../store/errorMessages';
import { playHaptic } from '../utils/haptics';

interface AsyncAction {
  isBusy: boolean;
  /** The cause of the last failure, in the user's words. */
  errorMessage?: string;
  /** Does nothing while an earlier action is running, so that a double tap acts once. */
  runAction: (action: () => Promise<void>) => void;
}

export function useAsyncAction(): AsyncAction {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunningRef = useRef(false);

  function runAction(action: () => Promise<void>): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setErrorMessage(undefined);
    action()
      .catch((error: unknown) => {
        playHaptic('refusal');
        setErrorMessage(describeError(error));
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { isBusy, errorMessage, runAction };
}
