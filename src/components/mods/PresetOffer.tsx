import type { ReactElement } from 'react';
import type { WorldMods } from '../../hooks/useWorldMods';
import { playHaptic } from '../../utils/haptics';
import { fillAgeCycle } from '../../world/mods/ages';
import { Banner } from '../common/Banner';
import { TerrainOffer } from './TerrainOffer';

function EndlessIceOffer({ world }: { world: WorldMods }): ReactElement | null {
  const { rules, updateDetails } = world;
  if (!rules.laws.age_ice || rules.ageCycle.every((ageId) => ageId === 'age_ice')) {
    return null;
  }
  function handlePress(): void {
    playHaptic('success');
    updateDetails(() => ({ ageCycle: fillAgeCycle(['age_ice']) }));
  }
  return (
    <Banner
      tone="info"
      text="The cold comes with the Age of Ice."
      action={{ label: 'Endless ice', onPress: handlePress }}
    />
  );
}

interface PresetOfferProps {
  modId: string;
  world: WorldMods;
}

/** The one-tap terrain or age without which an enabled preset has little to act on. */
export function PresetOffer({ modId, world }: PresetOfferProps): ReactElement | null {
  switch (modId) {
    case 'lava-world':
      return <TerrainOffer terrainId="lava" project={world.project} />;
    case 'tumor-outbreak':
      return <TerrainOffer terrainId="tumor" project={world.project} />;
    case 'eternal-winter':
      return <EndlessIceOffer world={world} />;
    default:
      return null;
  }
}
