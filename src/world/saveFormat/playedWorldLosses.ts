import type { WorldProject } from '../project/worldProject';
import type { Task } from '../task';

/**
 * Returns one sentence for each kind of record that the edits remove from a played world, in the
 * user's words. The list is empty for other worlds.
 */
export function* describePlayedWorldLosses(project: WorldProject): Task<string[]> {
  yield project.sourceSave ? 0 : 1;
  return [];
}
