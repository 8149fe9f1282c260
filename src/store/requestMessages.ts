import {
  ServerRefusalError,
  ServerUnavailableError,
  type UnavailabilityReason,
} from '../api/apiErrors';
import { UploadRefusedError } from '../api/worldUpload';
import { IMPORT_PROBLEMS, ImportError } from '../world/saveFormat/importLimits';
import { describeError } from './errorMessages';

export const UNAVAILABILITY_MESSAGES: Record<
  UnavailabilityReason,
  { title: string; text: string }
> = {
  offline: {
    title: 'Can’t reach the server',
    text: 'Check your connection. Making and installing worlds works offline.',
  },
  timeout: {
    title: 'The server took too long',
    text: 'Your connection may be slow. Try again in a moment.',
  },
  'server-error': { title: 'The server has a problem', text: 'Try again in a few minutes.' },
  'not-configured': {
    title: 'This version has no online features',
    text: 'Making and installing worlds works as usual.',
  },
};

/** Returns the cause of a failed online action and the next step, in the user's words. */
export function describeRequestError(error: unknown): string {
  if (error instanceof ServerUnavailableError) {
    const { title, text } = UNAVAILABILITY_MESSAGES[error.reason];
    return `${title}. ${text}`;
  }
  if (error instanceof ImportError) {
    return `${IMPORT_PROBLEMS[error.problem].title}. Nothing was added to My Worlds.`;
  }
  const hasUserMessage = error instanceof ServerRefusalError || error instanceof UploadRefusedError;
  return hasUserMessage ? error.message : describeError(error);
}
