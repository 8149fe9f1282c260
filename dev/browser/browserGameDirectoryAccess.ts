import { ANDROID_GAME_DIRECTORY } from '../../src/world/saveFormat/installSteps';
import { createSimulatedAccess, SimulatedSharedStorage } from '../simulatedSharedStorage';

/** Set `sessionStorage.gameDirectoryFault` to one of these. It applies once. */
export type GameDirectoryFault = 'wrong-directory' | 'revoked' | 'write-error';

function consumeFault(fault: GameDirectoryFault): boolean {
  const isActive = sessionStorage.getItem('gameDirectoryFault') === fault;
  if (isActive) {
    sessionStorage.removeItem('gameDirectoryFault');
  }
  return isActive;
}

const storage = new SimulatedSharedStorage();
storage.saveGameWorld(1, 'Avalon');
storage.saveGameWorld(2, 'The Thousand Year War of Orcs and Elves');
storage.saveGameWorld(5, 'Sheep Island');

/** A game with three saved worlds, which a reload resets. The picker answers at once. */
export const browserGameDirectoryAccess = createSimulatedAccess(storage, (operation) => {
  storage.isGrantRevoked ||= consumeFault('revoked');
  if (operation === 'pickDirectory') {
    storage.pickedPath = consumeFault('wrong-directory') ? 'Download' : ANDROID_GAME_DIRECTORY;
  }
  if (operation === 'writeFile' && consumeFault('write-error')) {
    throw new Error('Simulated write error');
  }
});
