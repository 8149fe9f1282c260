import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProjectsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootNavigation } from '../../navigation/routes';
import type { DailyChallenge } from '../../services/challengeStorage';
import { playHaptic } from '../../utils/haptics';
import { createChallengeDraft } from '../../world/challenge/challengeDraft';
import { runTask } from '../../world/task';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { formatChallengeDate } from './challengeTexts';
import { RuleList } from './RuleList';

/** Today's rules while the user has no world for them. */
export function StartPanel({ challenge }: { challenge: DailyChallenge }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const addProject = useProjectsStore((state) => state.addProject);
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  async function startWorld(): Promise<void> {
    const name = `Challenge ${formatChallengeDate(challenge.date)}`;
    const projectId = await addProject(await runTask(createChallengeDraft(challenge.date, name)));
    playHaptic('success');
    if (navigation.isFocused()) {
      navigation.navigate('Editor', { projectId });
    }
  }

  return (
    <>
      <RuleList rules={challenge.rules} />
      {errorMessage !== undefined && (
        <Banner tone="danger" title="No world was made" text={errorMessage} />
      )}
      <Button label="Start" isBusy={isBusy} onPress={() => runAction(startWorld)} />
    </>
  );
}
