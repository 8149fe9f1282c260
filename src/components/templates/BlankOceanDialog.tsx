import { useState, type ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStartProject } from '../../hooks/useStartProject';
import { MAXIMUM_SIDE_LENGTH, MINIMUM_SIDE_LENGTH } from '../../world/editing/resize';
import { SIDE_LENGTH_BY_SIZE } from '../../world/generation/genParams';
import { createTileGrid, type GridSize } from '../../world/tileGrid';
import { Banner } from '../common/Banner';
import { Dialog } from '../common/Dialog';
import { MapSizeFields } from '../map/MapSizeFields';

export const BLANK_OCEAN_NAME = 'Blank Ocean';
const DEFAULT_SIZE = { width: SIDE_LENGTH_BY_SIZE.small, height: SIDE_LENGTH_BY_SIZE.small };

export function BlankOceanDialog({ onClose }: { onClose: () => void }): ReactElement {
  const startProject = useStartProject();
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const [size, setSize] = useState<GridSize | undefined>(DEFAULT_SIZE);

  async function createOcean({ width, height }: GridSize): Promise<void> {
    await startProject({
      ...createTileGrid(width, height),
      name: BLANK_OCEAN_NAME,
      source: 'template',
    });
  }

  return (
    <Dialog
      title={BLANK_OCEAN_NAME}
      message={`Each side can have ${MINIMUM_SIDE_LENGTH} to ${MAXIMUM_SIDE_LENGTH} tiles. The game’s largest standard map has ${SIDE_LENGTH_BY_SIZE.large}.`}
      confirmButton={{
        label: 'Create',
        isBusy,
        disabled: !size,
        onPress: () => size && runAction(() => createOcean(size)),
      }}
      onCancel={onClose}
    >
      <MapSizeFields initialSize={DEFAULT_SIZE} onChange={setSize} />
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not created" text={errorMessage} />
      )}
    </Dialog>
  );
}
