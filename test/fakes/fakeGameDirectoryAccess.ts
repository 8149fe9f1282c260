import { createSimulatedAccess, SimulatedSharedStorage } from '../../dev/simulatedSharedStorage';
import { ANDROID_SAVE_DIRECTORY } from '../../src/world/saveFormat/installSteps';

/** The game is installed and has never saved. Set up its slots through `storage`. */
export function createFakeGameDirectoryAccess(storage = new SimulatedSharedStorage()) {
  return { ...createSimulatedAccess(storage), storage };
}

/** Returns the files of a slot by name, read without the app's code. */
export function readSlotFiles(storage: SimulatedSharedStorage, slot: number) {
  const prefix = `${ANDROID_SAVE_DIRECTORY}/save${slot}/`;
  return new Map(
    [...storage.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, bytes]) => [path.slice(prefix.length), bytes]),
  );
}
