import type { ReactElement } from 'react';
import { useInstallStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { GrantPrompt } from '../../store/installStore';
import { ANDROID_GAME_DIRECTORY, type InstallStep } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { StepList } from './StepList';

const PROBLEM_TEXTS: Record<Exclude<GrantPrompt, 'never-granted'>, string> = {
  revoked: 'Terraquill no longer has access to the game’s folder. Please choose it again.',
  'wrong-directory': 'That is not the game’s folder. Nothing was written to it.',
  'picker-failed': 'The folder could not be chosen. Try again, or save a zip.',
};

const GRANT_STEPS: InstallStep[] = [
  {
    illustrationId: 'open-directory',
    text: 'Go to this folder. If you can’t see it, choose Show internal storage in the menu.',
    paths: [{ system: 'Android', path: ANDROID_GAME_DIRECTORY }],
  },
  { illustrationId: 'confirm-grant', text: 'Confirm with the button at the bottom.' },
];

/** `onSaveZip` is absent while the world has problems, as it can during a restore. */
export function GrantSheet({ onSaveZip }: { onSaveZip?: () => void }): ReactElement {
  const grantPrompt = useInstallStore((state) => state.grantPrompt);
  const requestGrant = useInstallStore((state) => state.requestGrant);
  const dismissGrantPrompt = useInstallStore((state) => state.dismissGrantPrompt);
  const { isBusy, runAction } = useAsyncAction();
  const footer = (
    <>
      {onSaveZip && (
        <Button label="Save a zip instead" variant="secondary" isCompact onPress={onSaveZip} />
      )}
      <Button
        label="Choose folder"
        icon="folder-open-outline"
        isBusy={isBusy}
        onPress={() => runAction(requestGrant)}
      />
    </>
  );
  return (
    <Sheet
      title="The game’s folder"
      isVisible={grantPrompt !== undefined}
      onClose={dismissGrantPrompt}
      footer={footer}
    >
      {grantPrompt && grantPrompt !== 'never-granted' ? (
        <Banner tone="warning" text={PROBLEM_TEXTS[grantPrompt]} />
      ) : (
        <AppText color="textSecondary">
          Choose WorldBox’s folder once, and every install takes one tap.
        </AppText>
      )}
      <StepList steps={GRANT_STEPS} />
    </Sheet>
  );
}
