import type { WorldProject } from '../../../src/world/project/worldProject';
import { describePlayedWorldLosses } from '../../../src/world/saveFormat/playedWorldLosses';
import { runTaskSync } from '../../../src/world/task';
import { createPlayedSaveFile } from '../../fakes/playedSaves';
import { exportAndRead, importProject } from './worldZipFixtures';

export const importPlayedWorld = (overrides?: object) =>
  importProject(createPlayedSaveFile(overrides));
export const listLosses = (project: WorldProject) =>
  runTaskSync(describePlayedWorldLosses(project));
export const exportDocument = async (project: WorldProject) =>
  (await exportAndRead(project)).document;
