import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { formatChallengeDate } from './challengeTexts';

interface EndedChallengePanelProps {
  challengeDate: string;
  /** Absent while today's rules are unknown. */
  onEnterToday?: () => void;
  onLeaveChallenge: () => void;
}

export function EndedChallengePanel({
  challengeDate,
  onEnterToday,
  onLeaveChallenge,
}: EndedChallengePanelProps): ReactElement {
  return (
    <>
      <AppText color="textSecondary">
        The challenge of {formatChallengeDate(challengeDate)} has ended. The world is still yours to
        edit and install.
      </AppText>
      <Button label="Keep as a normal world" variant="secondary" onPress={onLeaveChallenge} />
      {onEnterToday && <Button label="Use it for today" onPress={onEnterToday} />}
    </>
  );
}
