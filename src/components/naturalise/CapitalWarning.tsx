import { memo, type ReactElement } from 'react';
import { findCapitalProblem } from '../../world/kingdoms/capitalRules';
import { excludeKingdom, getCapital } from '../../world/kingdoms/kingdomWorld';
import type { WorldProject } from '../../world/project/worldProject';
import type { TileGrid } from '../../world/tileGrid';
import { Banner } from '../common/Banner';

interface CapitalWarningProps {
  project: WorldProject;
  grid: TileGrid;
}

/** Names the kingdoms of `project` whose capital has no valid site on `grid`. */
export const CapitalWarning = memo(function CapitalWarning({
  project,
  grid,
}: CapitalWarningProps): ReactElement | null {
  const world = { ...project, ...grid };
  const kingdomNames = project.kingdoms
    .filter((kingdom) => findCapitalProblem(excludeKingdom(world, kingdom.id), getCapital(kingdom)))
    .map(({ name }) => name);
  if (kingdomNames.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={
        kingdomNames.length === 1
          ? 'A capital must move'
          : `${kingdomNames.length} capitals must move`
      }
      text={`This version leaves no room for ${kingdomNames.join(', ')}. Roll the dice, or apply it and fix that in Kingdoms.`}
    />
  );
});
