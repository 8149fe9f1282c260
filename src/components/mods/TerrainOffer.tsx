import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditorStore } from '../../hooks/useAppContext';
import { useTaskAction } from '../../hooks/useTaskAction';
import { playHaptic } from '../../utils/haptics';
import { addModTerrain, hasModTerrain, type ModTerrainId } from '../../world/mods/modTerrain';
import type { WorldProject } from '../../world/project/worldProject';
import type { TileGrid } from '../../world/tileGrid';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { MapPreview } from '../map/MapPreview';

const PLURAL_NOUNS: Record<ModTerrainId, string> = { lava: 'lava fields', tumor: 'tumors' };

interface TerrainOfferProps {
  terrainId: ModTerrainId;
  project: WorldProject;
}

/** Offers to paint the terrain that a preset acts on while the map has none of it. */
export function TerrainOffer({ terrainId, project }: TerrainOfferProps): ReactElement | null {
  const replaceCells = useEditorStore((state) => state.replaceCells);
  const { isBusy, progress, errorMessage, startTask } = useTaskAction();
  const [result, setResult] = useState<TileGrid | 'no-room'>();
  const noun = PLURAL_NOUNS[terrainId];

  function applyTerrain(grid: TileGrid | undefined): void {
    if (grid) {
      replaceCells(grid);
    }
    playHaptic(grid ? 'success' : 'refusal');
    setResult(grid ?? 'no-room');
  }

  if (isBusy) {
    return <ProgressBar label={`Adding ${noun}`} progress={progress} />;
  }
  if (result === 'no-room') {
    const text = `There is no room for ${noun} away from towns. Paint more land, then come back.`;
    return <Banner tone="warning" text={text} />;
  }
  if (result) {
    return (
      <>
        <Card style={styles.preview}>
          <MapPreview label={`The map with its new ${noun}`} grid={result} />
        </Card>
        <Banner tone="success" text={`Added ${noun}. Undo in the editor takes them away.`} />
      </>
    );
  }
  return hasModTerrain(project, terrainId) ? null : (
    <Banner
      tone={errorMessage === undefined ? 'info' : 'danger'}
      text={errorMessage ?? `This map has no ${noun} yet.`}
      action={{
        label: `Add ${terrainId}`,
        onPress: () =>
          startTask(addModTerrain(project, terrainId, project.updatedAt), applyTerrain),
      }}
    />
  );
}

const styles = StyleSheet.create({ preview: { height: 200, backgroundColor: DEEP_OCEAN.color } });
