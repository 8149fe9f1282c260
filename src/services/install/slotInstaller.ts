import pLimit from 'p-limit';
import { z } from 'zod';
import type { AppServices } from '../appServices';
import { GameSaves, type GrantResult, type TakenSlot } from './gameSaves';
import { BackupFailedError, GrantRequiredError, SlotWriteError } from './installErrors';
import { SlotBackups, type SlotBackup } from './slotBackups';
import {
  areBytesEqual,
  areContentsEqual,
  isPrefixOf,
  SAVE_FILE_NAME,
  type SlotContent,
} from './slotContent';
import { SnapshotDirectory } from './snapshotDirectory';

/** `backupId` is absent for a slot that was free. */
const journalMetadataSchema = z.object({ backupId: z.string().optional() });

export interface InterruptedWrite {
  readonly slot: number;
  /** False when the slot's previous world is in its backup only. */
  readonly isSlotIntact: boolean;
}

/**
 * Replaces the game's slots without losing a world: a file is deleted only when its bytes are in a
 * backup or came from this app. Operations run one at a time, in the order of the calls.
 */
export class SlotInstaller {
  private readonly runExclusively = pLimit(1);
  private readonly gameSaves: GameSaves;
  private readonly backups: SlotBackups;
  /** Holds the new files, under the slot's number, for as long as a slot may be half written. */
  private readonly journal: SnapshotDirectory<z.infer<typeof journalMetadataSchema>>;

  constructor(services: AppServices) {
    this.gameSaves = new GameSaves(services.gameDirectoryAccess, services.keyValueStorage);
    this.backups = new SlotBackups(services);
    this.journal = new SnapshotDirectory(
      services.fileStorage,
      'install/journal',
      journalMetadataSchema,
    );
  }

  requestGrant(): Promise<GrantResult> {
    return this.runExclusively(() => this.gameSaves.requestGrant());
  }

  /** Rejects with `GrantRequiredError` without a valid grant. */
  listTakenSlots(): Promise<TakenSlot[]> {
    return this.runExclusively(() => this.gameSaves.listTakenSlots());
  }

  listBackups(): Promise<SlotBackup[]> {
    return this.runExclusively(() => this.backups.listBackups());
  }

  deleteBackup(backupId: string): Promise<void> {
    return this.runExclusively(() => this.backups.deleteBackup(backupId));
  }

  /**
   * Returns the backup of the replaced world, if there was one. Rejects with `GrantRequiredError`,
   * `BackupFailedError` or `SlotWriteError`.
   */
  installFiles(slot: number, content: SlotContent): Promise<SlotBackup | undefined> {
    return this.runExclusively(() => this.replaceSlot(slot, content));
  }

  /** Like an install, this first backs up the world that is in the slot now. */
  restoreBackup({ id, slot }: SlotBackup): Promise<SlotBackup | undefined> {
    return this.runExclusively(async () =>
      this.replaceSlot(slot, await this.backups.readBackup(id)),
    );
  }

  /** Undoes the writes that a process death or a failed rollback left unfinished. */
  recoverInterruptedWrites(): Promise<InterruptedWrite[]> {
    return this.runExclusively(async () => {
      const writes: InterruptedWrite[] = [];
      for (const slot of (await this.journal.listIds()).map(Number)) {
        if (await this.isWriteComplete(slot).catch(() => false)) {
          await this.journal.deleteSnapshot(String(slot));
        } else {
          writes.push({ slot, isSlotIntact: await this.rollBackSlot(slot).catch(() => false) });
        }
      }
      return writes;
    });
  }

  private async replaceSlot(slot: number, content: SlotContent): Promise<SlotBackup | undefined> {
    const { previousContent, backup } = await this.backUpSlot(slot);
    try {
      await this.journal.writeSnapshot(String(slot), { backupId: backup?.id }, content);
    } catch (error) {
      throw new SlotWriteError(slot, true, { cause: error });
    }
    try {
      await this.gameSaves.changeSlot(slot, [...previousContent.keys()], content);
      await this.checkSlot(slot, content);
    } catch (error) {
      const isRolledBack = await this.rollBackSlot(slot).catch(() => false);
      throw new SlotWriteError(slot, isRolledBack || !backup, { cause: error });
    }
    // The slot is complete either way, and the next recovery deletes an entry that remains.
    await this.journal.deleteSnapshot(String(slot)).catch(() => undefined);
    return backup;
  }

  private async backUpSlot(
    slot: number,
  ): Promise<{ previousContent: SlotContent; backup?: SlotBackup }> {
    try {
      const previousContent = await this.gameSaves.readSlot(slot);
      const backup =
        previousContent.size > 0 ? await this.backups.addBackup(slot, previousContent) : undefined;
      return { previousContent, backup };
    } catch (error) {
      throw error instanceof GrantRequiredError
        ? error
        : new BackupFailedError(slot, { cause: error });
    }
  }

  private async isWriteComplete(slot: number): Promise<boolean> {
    return areContentsEqual(
      await this.journal.readContent(String(slot)),
      await this.gameSaves.readSlot(slot),
    );
  }

  private async checkSlot(slot: number, expectedContent: SlotContent): Promise<void> {
    if (!(await areContentsEqual(expectedContent, await this.gameSaves.readSlot(slot)))) {
      throw new Error(`Slot ${slot} differs from the files written to it`);
    }
  }

  /** Returns false, and changes nothing, when the backup is gone or the game has saved since. */
  private async rollBackSlot(slot: number): Promise<boolean> {
    const journalId = String(slot);
    const { backupId } = await this.journal.readMetadata(journalId);
    let isRolledBack = false;
    if (backupId === undefined || (await this.backups.hasBackup(backupId))) {
      isRolledBack = await this.revertFiles(
        slot,
        await this.journal.readContent(journalId),
        backupId === undefined ? new Map() : await this.backups.readBackup(backupId),
      );
    }
    await this.journal.deleteSnapshot(journalId);
    return isRolledBack;
  }

  /** A file that is neither the previous one nor a partial write belongs to the game, and stays. */
  private async revertFiles(
    slot: number,
    attemptedContent: SlotContent,
    previousContent: SlotContent,
  ): Promise<boolean> {
    const deletedNames: string[] = [];
    const missingFiles = new Map(previousContent);
    for (const [name, bytes] of await this.gameSaves.readSlot(slot)) {
      const previousBytes = previousContent.get(name);
      if (await areBytesEqual(bytes, previousBytes)) {
        missingFiles.delete(name);
      } else if (
        (await isPrefixOf(bytes, attemptedContent.get(name))) ||
        (await isPrefixOf(bytes, previousBytes))
      ) {
        deletedNames.push(name);
      } else if (name === SAVE_FILE_NAME) {
        return false;
      } else {
        missingFiles.delete(name);
      }
    }
    if (deletedNames.length > 0 || missingFiles.size > 0) {
      await this.gameSaves.changeSlot(slot, deletedNames, missingFiles);
    }
    return true;
  }
}
