import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useChallengeSubmission } from '../../hooks/useChallengeSubmission';
import { useChecklistLoader } from '../../hooks/useChecklistLoader';
import type { RootNavigation } from '../../navigation/routes';
import type { DailyChallenge } from '../../services/challengeStorage';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SUBMISSION_DISCLOSURE } from './challengeTexts';
import { RuleList } from './RuleList';
import { SubmissionNotice } from './SubmissionNotice';

interface EntryPanelProps {
  challenge: DailyChallenge;
  projectId: string;
}

/** Today's rules with the progress of the user's world. */
export function EntryPanel({ challenge, projectId }: EntryPanelProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const loadChecklist = useChecklistLoader();
  const submission = useChallengeSubmission();
  // The world is judged again whenever the screen regains focus. Continue reports an unreadable one.
  const { data: checklist } = useQuery({
    queryKey: ['challenge', 'checklist', challenge.date, projectId],
    queryFn: () => loadChecklist(challenge, projectId),
    staleTime: 0,
    subscribed: useIsFocused(),
  });

  const isComplete = checklist?.isComplete ?? false;
  return (
    <>
      <RuleList rules={challenge.rules} checklist={checklist} />
      <SubmissionNotice submission={submission} />
      <ButtonRow>
        <Button
          label="Continue"
          variant={isComplete ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Editor', { projectId })}
        />
        <Button
          label="Submit"
          variant={isComplete ? 'primary' : 'secondary'}
          isBusy={submission.isPending}
          onPress={() => submission.mutate({ challenge, projectId })}
        />
      </ButtonRow>
      {isComplete && (
        <AppText variant="caption" color="textSecondary">
          {SUBMISSION_DISCLOSURE}
        </AppText>
      )}
    </>
  );
}
