import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useEditorStore, useModsStore } from '../../hooks/useAppContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useChallengeSubmission } from '../../hooks/useChallengeSubmission';
import { useWorldMods } from '../../hooks/useWorldMods';
import { colors } from '../../theme/tokens';
import { createChecklist } from '../../world/challenge/checklist';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RetryBanner } from '../common/RetryBanner';
import { Sheet } from '../common/Sheet';
import { formatCountdown, SUBMISSION_DISCLOSURE } from './challengeTexts';
import { ChecklistPanel } from './ChecklistPanel';
import { EndedChallengePanel } from './EndedChallengePanel';
import { ProgressPill } from './ProgressPill';
import { SubmissionNotice } from './SubmissionNotice';

/** The live progress of the open world. Any other world makes no request and counts no tile. */
export function ChallengeProgress(): ReactElement | null {
  const challengeDate = useEditorStore((state) => state.session?.project.challengeDate);
  return challengeDate === undefined ? null : <ProgressControl challengeDate={challengeDate} />;
}

function ProgressControl({ challengeDate }: { challengeDate: string }): ReactElement {
  const { today, challenge, remainingMilliseconds, error, reload } = useChallenge();
  const worldMods = useWorldMods();
  const customMods = useModsStore((state) => state.customMods);
  const submission = useChallengeSubmission();
  const [isOpen, setIsOpen] = useState(false);

  // `project` changes once a stroke ends. The tiles are counted after the editor has shown it.
  const project = useDeferredValue(worldMods?.project);
  const checklist = useMemo(
    () =>
      project && challenge?.date === challengeDate
        ? createChecklist(challenge, project, customMods)
        : undefined,
    [project, challenge, challengeDate, customMods],
  );
  const hasEnded = challenge ? challenge.date !== challengeDate : challengeDate < today;

  function closeSheet(): void {
    setIsOpen(false);
    if (!submission.isPending) {
      submission.reset();
    }
  }

  function setChallengeDate(date: string | undefined): void {
    submission.reset();
    worldMods?.updateDetails(() => ({ challengeDate: date }));
  }

  function renderContent(): ReactElement {
    if (hasEnded) {
      return (
        <EndedChallengePanel
          challengeDate={challengeDate}
          onEnterToday={challenge && (() => setChallengeDate(today))}
          onLeaveChallenge={() => setChallengeDate(undefined)}
        />
      );
    }
    if (!challenge || !checklist || !project) {
      return error ? (
        <RetryBanner error={error} onRetry={() => void reload()} />
      ) : (
        <ActivityIndicator aria-label="Loading rules" color={colors.accent} />
      );
    }
    return (
      <>
        <ChecklistPanel checklist={checklist} onUseShortcut={closeSheet} />
        <SubmissionNotice submission={submission} />
        <AppText variant="caption" color="textSecondary">
          Ends in {formatCountdown(remainingMilliseconds)}. {SUBMISSION_DISCLOSURE}
        </AppText>
        <Button
          label="Submit"
          isBusy={submission.isPending}
          onPress={() => submission.mutate({ challenge, projectId: project.id })}
        />
      </>
    );
  }

  function handleOpen(): void {
    if (submission.isSuccess) {
      submission.reset();
    }
    setIsOpen(true);
  }

  const pendingText = error ? 'Challenge rules unavailable' : 'Loading challenge';
  // A failure opens the sheet again, in case it was closed during the upload.
  const isSheetVisible = submission.isError || (isOpen && !submission.isSuccess);
  return (
    <>
      <ProgressPill
        items={checklist?.items}
        statusText={hasEnded ? 'Challenge ended' : pendingText}
        onPress={handleOpen}
      />
      <Sheet title="Challenge" isVisible={isSheetVisible} onClose={closeSheet}>
        {renderContent()}
      </Sheet>
    </>
  );
}
