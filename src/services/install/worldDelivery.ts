import type { RuleMod } from '../../world/mods/ruleMod';
import type { WorldProject } from '../../world/project/worldProject';
import { exportSlotFiles, type SlotFileOptions } from '../../world/saveFormat/slotFiles';
import { formatZipFileName } from '../../world/saveFormat/slots';
import { exportWorldZip } from '../../world/saveFormat/worldZip';
import type { TaskOptions } from '../../world/task';
import type { AppServices, PlatformInfo } from '../appServices';
import { SlotWriteError, ZipFallbackError } from './installErrors';
import type { SlotBackup } from './slotBackups';
import type { SlotInstaller } from './slotInstaller';

/** Android 11 and newer refuse a grant for a directory in Android/data. */
export const ANDROID_10_API_LEVEL = 29;

export type ZipDestination = 'downloads' | 'share-sheet';

export interface ZipDelivery {
  readonly destination: ZipDestination;
  readonly fileName: string;
  /** Present when the zip takes the place of a direct install. */
  readonly writeError?: SlotWriteError;
}

export interface SlotChange {
  readonly kind: 'installed' | 'restored';
  /** The world that was in the slot before. */
  readonly backup?: SlotBackup;
}

export interface WorldExport {
  readonly project: WorldProject;
  readonly customMods: readonly RuleMod[];
  readonly slot: number;
}

export interface DeliveryOptions extends TaskOptions {
  /** From this call on, `signal` has no effect. */
  onWriteStart?: () => void;
}

export function canInstallDirectly(platformInfo: PlatformInfo): boolean {
  return platformInfo.os === 'android' && platformInfo.apiLevel <= ANDROID_10_API_LEVEL;
}

/** Exports a project and takes it to Downloads, the share sheet or a slot of the game. */
export class WorldDelivery {
  constructor(
    private readonly services: AppServices,
    private readonly installer: SlotInstaller,
  ) {}

  async deliverZip(
    { project, customMods, slot }: WorldExport,
    destination: ZipDestination,
    options: DeliveryOptions = {},
  ): Promise<ZipDelivery> {
    const file = {
      name: formatZipFileName(project.name, slot),
      mimeType: 'application/zip',
      bytes: await exportWorldZip(project, {
        ...options,
        ...this.getFileOptions(customMods),
        slot,
      }),
    };
    if (destination === 'downloads') {
      options.onWriteStart?.();
      return { destination, fileName: await this.services.downloadsWriter.saveFile(file) };
    }
    await this.services.shareSheet.shareFile(file);
    return { destination, fileName: file.name };
  }

  /** Saves a zip to Downloads when the slot cannot be written. */
  async installDirectly(
    worldExport: WorldExport,
    options: DeliveryOptions,
  ): Promise<{ slotChange: SlotChange } | { delivery: ZipDelivery }> {
    const { project, customMods, slot } = worldExport;
    const files = await exportSlotFiles(project, {
      ...options,
      ...this.getFileOptions(customMods),
    });
    options.onWriteStart?.();
    try {
      const backup = await this.installer.installFiles(slot, new Map(Object.entries(files)));
      return { slotChange: { kind: 'installed', backup } };
    } catch (error) {
      if (!(error instanceof SlotWriteError)) {
        throw error;
      }
      return { delivery: await this.saveFallbackZip(worldExport, error) };
    }
  }

  private async saveFallbackZip(
    worldExport: WorldExport,
    writeError: SlotWriteError,
  ): Promise<ZipDelivery> {
    try {
      return { ...(await this.deliverZip(worldExport, 'downloads')), writeError };
    } catch (error) {
      throw new ZipFallbackError(writeError, { cause: error });
    }
  }

  private getFileOptions(customMods: readonly RuleMod[]): SlotFileOptions {
    const { clock, encodePng } = this.services;
    return { customMods, encodePng, exportTime: clock.getCurrentTime() };
  }
}
