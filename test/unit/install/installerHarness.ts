import { SimulatedSharedStorage } from '../../../dev/simulatedSharedStorage';
import type { AppServices } from '../../../src/services/appServices';
import { SlotBackups } from '../../../src/services/install/slotBackups';
import type { SlotContent } from '../../../src/services/install/slotContent';
import { SlotInstaller } from '../../../src/services/install/slotInstaller';
import { readSlotFiles } from '../../fakes/fakeGameDirectoryAccess';
import { createFakeServices, FIXED_TIME } from '../../fakes/fakeServices';

export const SLOT = 3;

/** Returns the files that the app would install for a world named `worldName`. */
export function createContent(worldName: string): SlotContent {
  const storage = new SimulatedSharedStorage();
  storage.saveGameWorld(1, worldName);
  const content = readSlotFiles(storage, 1);
  content.delete('map_stats.s3db');
  return content.set('preview_small.png', Uint8Array.of(1, 2, 3, worldName.length));
}

/** A phone whose game directory is granted. Each `startApp` call is a new process. */
export async function createInstallerHarness() {
  const { services: fakeServices, device } = createFakeServices();
  const { storage } = device.gameDirectoryAccess;
  let tickCount = 0;
  const services: AppServices = {
    ...fakeServices,
    clock: { getCurrentTime: () => new Date(FIXED_TIME.getTime() + ++tickCount) },
  };
  const startApp = () => new SlotInstaller(services);
  await startApp().requestGrant();

  async function readBackups() {
    const slotBackups = new SlotBackups(services);
    const backups = await slotBackups.listBackups();
    return Promise.all(backups.map(({ id }) => slotBackups.readBackup(id)));
  }

  return {
    services,
    device,
    storage,
    startApp,
    readBackups,
    readSlot: (slot = SLOT) => readSlotFiles(storage, slot),
  };
}

export type InstallerHarness = Awaited<ReturnType<typeof createInstallerHarness>>;
