import type { WorldProject } from '../../src/world/project/worldProject';
import { createPlayedSaveFile } from './playedSaves';
import { createKingdom, createLandProject, createPlayedWorld, fillArea } from './testKingdoms';

/** A played world whose bottom is now ocean, over the game's town and the capital of Atlantis. */
export function createFloodedProject(): WorldProject {
  const project = createLandProject({
    width: 128,
    height: 128,
    sourceSave: createPlayedSaveFile(),
    playedWorld: createPlayedWorld(),
    kingdoms: [createKingdom('Atlantis', 60, 120)],
    modIds: ['eternal-winter'],
  });
  return fillArea(project, { x: 0, y: 100, width: 128, height: 28 }, 'deep_ocean');
}
