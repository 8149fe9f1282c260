import type { ReactElement } from 'react';
import { ServerUnavailableError } from '../../api/apiErrors';
import { RulesFailedError, type ChallengeSubmission } from '../../hooks/useChallengeSubmission';
import { formatCount } from '../../utils/formatting';
import { Banner } from '../common/Banner';
import { RetryBanner } from '../common/RetryBanner';

/** Says why the last submission was not accepted. */
export function SubmissionNotice({
  submission,
}: {
  submission: ChallengeSubmission;
}): ReactElement | null {
  if (!submission.isError) {
    return null;
  }
  const { error, variables, mutate } = submission;
  if (error instanceof RulesFailedError) {
    const lines = error.failedItems.map(
      ({ rule, valueText }) => `${rule.text} (yours: ${valueText})`,
    );
    const title = `Not submitted: ${formatCount(lines.length, 'rule')} to go`;
    return <Banner tone="danger" title={title} text={lines.join('\n')} />;
  }
  const handleRetry = error instanceof ServerUnavailableError ? () => mutate(variables) : undefined;
  return <RetryBanner error={error} onRetry={handleRetry} />;
}
