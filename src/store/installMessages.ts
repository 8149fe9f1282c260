import {
  BackupFailedError,
  SlotWriteError,
  ZipFallbackError,
} from '../services/install/installErrors';
import { StorageFullError } from '../services/serviceErrors';
import { describeError } from './errorMessages';
import type { InstallFailure } from './installStore';

export interface FailureMessage {
  readonly title: string;
  readonly text: string;
  /** Another way to get the world out. */
  readonly alternative?: 'downloads' | 'share-sheet';
}

const FAILURE_TITLES: Record<InstallFailure['operation'], string> = {
  downloads: 'The zip was not saved',
  'share-sheet': 'The zip was not shared',
  install: 'The world was not installed',
  restore: 'The backup was not restored',
};

export function formatWorldName(worldName: string | undefined): string {
  return worldName ?? 'Unnamed world';
}

export function describeSlotState({ isSlotIntact }: SlotWriteError): string {
  return isSlotIntact ? 'The slot is as it was.' : 'The slot’s earlier world is safe in Backups.';
}

export function describeFailure({ operation, error }: InstallFailure): FailureMessage {
  const isWrapped = [BackupFailedError, SlotWriteError, ZipFallbackError].some(
    (errorClass) => error instanceof errorClass,
  );
  const cause = isWrapped ? (error as Error).cause : error;
  const causeText = describeError(cause);
  // Both alternatives write the zip to the storage first.
  const hasSpace = !(cause instanceof StorageFullError);

  if (error instanceof BackupFailedError) {
    return {
      title: 'Could not back up the slot',
      text: `Nothing was changed. ${causeText}`,
      alternative: hasSpace && operation === 'install' ? 'downloads' : undefined,
    };
  }
  if (error instanceof ZipFallbackError) {
    return {
      title: 'Could not write save, nor a zip',
      text: `${describeSlotState(error.writeError)} ${causeText}`,
      alternative: hasSpace ? 'share-sheet' : undefined,
    };
  }
  return {
    title: FAILURE_TITLES[operation],
    text: error instanceof SlotWriteError ? `${describeSlotState(error)} ${causeText}` : causeText,
    alternative: hasSpace && operation === 'downloads' ? 'share-sheet' : undefined,
  };
}
