import type { ReactElement } from 'react';
import { ServerUnavailableError } from '../../api/apiErrors';
import { describeRequestError, UNAVAILABILITY_MESSAGES } from '../../store/requestMessages';
import { Banner } from './Banner';

interface RetryBannerProps {
  /** The failure of a query or a mutation. Without one, nothing is shown. */
  error: unknown;
  onRetry?: () => void;
}

/** Says why the server was not reached, or shows its message when it refused. */
export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement | null {
  if (!error) {
    return null;
  }
  const action = onRetry && { label: 'Retry', onPress: () => onRetry() };
  if (!(error instanceof ServerUnavailableError)) {
    return <Banner tone="danger" text={describeRequestError(error)} action={action} />;
  }
  const message = UNAVAILABILITY_MESSAGES[error.reason];
  return error.reason === 'not-configured' ? (
    <Banner tone="info" {...message} />
  ) : (
    <Banner tone="warning" {...message} action={action} />
  );
}
