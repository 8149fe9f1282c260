import {
  MAXIMUM_CUSTOM_MOD_COUNT,
  ModLimitError,
  NewerModsVersionError,
} from '../services/customModStorage';
import type { ProjectProblem } from '../services/projects/projectRepository';
import { PermissionDeniedError, StorageFullError } from '../services/serviceErrors';
import { ProjectFormatError } from '../world/project/projectFormatError';

export const PROJECT_PROBLEM_MESSAGES: Record<ProjectProblem, string> = {
  damaged: 'This world’s file and its backup are both damaged. You can delete it in My Worlds.',
  'newer-version': 'This world was saved by a newer Terraquill. Update the app to open it.',
  'read-failed': 'This world’s file could not be read just now. It may well be intact.',
};

/** Returns the cause of a failed file operation and the next step, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof StorageFullError) {
    return 'Your storage is full. Free up some space, then try again.';
  }
  if (error instanceof PermissionDeniedError) {
    return 'Allow storage access for Terraquill in Settings, then try again.';
  }
  if (error instanceof ProjectFormatError) {
    return PROJECT_PROBLEM_MESSAGES[error.problem];
  }
  if (error instanceof ModLimitError) {
    return `You have ${MAXIMUM_CUSTOM_MOD_COUNT} mods, the most that fit. Delete one, then try again.`;
  }
  if (error instanceof NewerModsVersionError) {
    return 'Your mods were saved by a newer Terraquill. Update the app.';
  }
  return 'The phone did not respond. Try again, or restart the app.';
}
