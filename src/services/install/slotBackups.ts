import { z } from 'zod';
import { slotSchema } from '../../world/saveFormat/slots';
import type { AppServices } from '../appServices';
import { areContentsEqual, findWorldName, SAVE_FILE_NAME, type SlotContent } from './slotContent';
import { SnapshotDirectory } from './snapshotDirectory';

const slotBackupSchema = z.object({
  id: z.string(),
  slot: slotSchema,
  worldName: z.string().optional(),
  byteCount: z.int(),
  createdAt: z.iso.datetime(),
});

export type SlotBackup = z.infer<typeof slotBackupSchema>;

type BackupServices = Pick<AppServices, 'fileStorage' | 'clock' | 'generateId'>;

/** Every world that was replaced in a slot. A backup never changes, and only the user deletes it. */
export class SlotBackups {
  private readonly snapshots: SnapshotDirectory<SlotBackup>;

  constructor(private readonly services: BackupServices) {
    this.snapshots = new SnapshotDirectory(
      services.fileStorage,
      'install/backups',
      slotBackupSchema,
    );
  }

  /** Newest first. An unreadable backup is left out, and its file is kept. */
  async listBackups(): Promise<SlotBackup[]> {
    const ids = await this.snapshots.listIds();
    const backups = await Promise.all(
      ids.map((id) => this.snapshots.readMetadata(id).catch(() => undefined)),
    );
    return backups
      .filter((backup) => backup !== undefined)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  }

  /** Returns an existing backup of `slot` when it has the same bytes. */
  async addBackup(slot: number, content: SlotContent): Promise<SlotBackup> {
    const byteCount = [...content.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    for (const backup of await this.listBackups()) {
      const isCandidate = backup.slot === slot && backup.byteCount === byteCount;
      if (isCandidate && (await this.hasContent(backup.id, content))) {
        return backup;
      }
    }
    const backup = {
      id: this.services.generateId(),
      slot,
      worldName: findWorldName(content.get(SAVE_FILE_NAME)),
      byteCount,
      createdAt: this.services.clock.getCurrentTime().toISOString(),
    };
    await this.snapshots.writeSnapshot(backup.id, backup, content);
    return backup;
  }

  readBackup(backupId: string): Promise<SlotContent> {
    return this.snapshots.readContent(backupId);
  }

  async hasBackup(backupId: string): Promise<boolean> {
    return (await this.snapshots.listIds()).includes(backupId);
  }

  deleteBackup(backupId: string): Promise<void> {
    return this.snapshots.deleteSnapshot(backupId);
  }

  private hasContent(backupId: string, content: SlotContent): Promise<boolean> {
    return this.readBackup(backupId).then(
      (backupContent) => areContentsEqual(backupContent, content),
      () => false,
    );
  }
}
