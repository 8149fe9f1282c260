import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { StackScreen } from '../components/common/StackScreen';
import { ImportGuide } from '../components/import/ImportGuide';
import { ImportProgress } from '../components/import/ImportProgress';
import { ReviewActions } from '../components/import/ReviewActions';
import { SlotChooser } from '../components/import/SlotChooser';
import { WorldReview } from '../components/import/WorldReview';
import { useImportStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { playHaptic } from '../utils/haptics';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ImportScreen({ navigation, route }: RootScreenProps<'Import'>): ReactElement {
  const { params } = route;
  const { step, slots, pickFile, openFile, selectSlot, cancelStep, resetImport } = useImportStore(
    (state) => state,
  );

  // `params` is a new object each time a file is opened, also for the same URI.
  useEffect(() => {
    if (params?.fileUri !== undefined) {
      void openFile(params.fileUri);
    }
    return resetImport;
  }, [params, openFile, resetImport]);

  useEffect(() => {
    if (step.kind === 'failed') {
      playHaptic('refusal');
    }
  }, [step]);

  // Back leads from one save of a zip to the list of its saves.
  usePreventRemove(slots.length > 0 && step.kind !== 'choosing', ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? cancelStep() : navigation.dispatch(action),
  );

  const pickAnotherFile = { label: 'Choose another file', onPress: () => void pickFile() };

  function renderStep(): { content: ReactElement; footer?: ReactElement } {
    switch (step.kind) {
      case 'start':
        return {
          content: <ImportGuide />,
          footer: <Button {...pickAnotherFile} label="Choose a file" icon="folder-open-outline" />,
        };
      case 'reading':
        return {
          content: <ImportProgress progress={step.progress} />,
          footer: <Button label="Cancel" variant="secondary" onPress={cancelStep} />,
        };
      case 'choosing':
        return {
          content: <SlotChooser slots={slots} onSelect={(slot) => void selectSlot(slot)} />,
          footer: <Button {...pickAnotherFile} variant="secondary" />,
        };
      case 'reviewing':
        return {
          content: <WorldReview world={step.world} />,
          footer: <ReviewActions world={step.world} />,
        };
      case 'failed': {
        const action =
          slots.length > 0 ? { label: 'Other worlds', onPress: cancelStep } : pickAnotherFile;
        return { content: <ErrorState {...step.failure} action={action} /> };
      }
    }
  }

  const { content, footer } = renderStep();
  return (
    <StackScreen title="Import" footer={footer}>
      {content}
    </StackScreen>
  );
}
