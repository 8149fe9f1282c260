import type { Task } from '../task';
import { DEFAULT_PLAYER_NAME } from './mapStats';
import { joinMembers, splitMembers } from './rawJson';
import type { EncodedSave } from './saveMetadata';

/** Replaces the two texts that the game lets a player type about a world and that the app never shows. */
export function* anonymizeSave(save: EncodedSave): Task<EncodedSave> {
  const mapStatsJson = joinMembers(yield* splitMembers(save.mapStatsJson), {
    description: '',
    player_name: DEFAULT_PLAYER_NAME,
  });
  const jsonBytes = joinMembers(yield* splitMembers(save.jsonBytes), { mapStats: mapStatsJson });
  return { ...save, mapStatsJson, jsonBytes };
}
