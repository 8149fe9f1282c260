import { countTiles } from '../editing/mapStatistics';
import { countKingdoms } from '../kingdoms/kingdomWorld';
import { resolveMods } from '../mods/modStack';
import type { RuleMod } from '../mods/ruleMod';
import { computeWorldRules } from '../mods/worldRules';
import type { WorldProject } from '../project/worldProject';
import { getPaddedSize } from '../saveFormat/chunks';
import { DEEP_OCEAN, TILES } from '../tiles/tileCatalog';

/** The facts of a save that a challenge is judged by. */
export interface SaveSummary {
  /** By catalog key, with the padding. */
  readonly tileCounts: ReadonlyMap<string, number>;
  readonly kingdomCount: number;
  readonly laws: Readonly<Record<string, boolean>>;
}

/** Returns what the server would read from the export of `project`, without exporting it. */
export function summarizeSave(project: WorldProject, customMods: readonly RuleMod[]): SaveSummary {
  const { playedWorld, ageCycle } = project;
  const counts = countTiles(project);
  const paddedSize = getPaddedSize(project);
  counts[DEEP_OCEAN.index] += paddedSize.width * paddedSize.height - project.tiles.length;
  const mods = resolveMods(project.modIds, customMods);
  const { laws, changedLaws } = computeWorldRules({ base: playedWorld, mods, ageCycle });
  return {
    tileCounts: new Map(TILES.map(({ key, index }) => [key, counts[index]])),
    kingdomCount: countKingdoms(project),
    // A played world's save gains only the laws that changed, so it can lack the others.
    laws: playedWorld ? { ...playedWorld.laws, ...changedLaws } : laws,
  };
}
