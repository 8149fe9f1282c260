import type { ReactElement } from 'react';
import { useEditorStore, useToolStore } from '../../../hooks/useAppContext';
import {
  flipLeftRight,
  flipTopBottom,
  rotateClockwise,
} from '../../../world/editing/gridTransforms';
import type { PasteShape, PolygonShape, TextShape } from '../../../world/editing/shapes/shape';
import { MAXIMUM_TEXT_SCALE, MINIMUM_TEXT_SCALE } from '../../../world/editing/text/pixelText';
import { MINIMUM_POLYGON_POINT_COUNT } from '../../../world/editing/tools/shapeTools';
import type { TileGrid } from '../../../world/tileGrid';
import { ControlGroup } from '../ControlGroup';
import { ToolButton } from '../ToolButton';

export function FilledSwitch({ disabled }: { disabled?: boolean }): ReactElement {
  const isShapeFilled = useToolStore((state) => state.isShapeFilled);
  const setOptions = useToolStore((state) => state.setOptions);
  return (
    <ToolButton
      role="switch"
      label="Filled"
      icon={isShapeFilled ? 'checkbox-marked' : 'checkbox-blank-outline'}
      isChecked={isShapeFilled}
      disabled={disabled}
      onPress={() => setOptions({ isShapeFilled: !isShapeFilled })}
    />
  );
}

interface ShapeCommitButtonsProps {
  discardLabel: string;
  applyLabel: string;
  isApplyDisabled?: boolean;
}

function ShapeCommitButtons({
  discardLabel,
  applyLabel,
  isApplyDisabled,
}: ShapeCommitButtonsProps): ReactElement {
  const applyShape = useEditorStore((state) => state.applyShape);
  const discardShape = useEditorStore((state) => state.discardShape);
  return (
    <>
      <ToolButton label={discardLabel} icon="close" onPress={discardShape} />
      <ToolButton
        label={applyLabel}
        icon="check"
        isFilled
        disabled={isApplyDisabled}
        onPress={applyShape}
      />
    </>
  );
}

export function PolygonControls({ shape }: { shape: PolygonShape }): ReactElement {
  const undo = useEditorStore((state) => state.undo);
  return (
    <ControlGroup>
      <ToolButton label="Undo point" icon="vector-point-minus" onPress={undo} />
      <FilledSwitch />
      <ShapeCommitButtons
        discardLabel="Cancel"
        applyLabel="Apply"
        isApplyDisabled={shape.points.length < MINIMUM_POLYGON_POINT_COUNT}
      />
    </ControlGroup>
  );
}

export function TextControls({
  shape,
  onEditText,
}: {
  shape: TextShape;
  onEditText: () => void;
}): ReactElement {
  const showShape = useEditorStore((state) => state.showShape);
  const { scale } = shape;
  return (
    <ControlGroup>
      <ToolButton label="Edit text" caption="Edit" icon="pencil-outline" onPress={onEditText} />
      <ToolButton
        label="Smaller"
        icon="format-font-size-decrease"
        disabled={scale <= MINIMUM_TEXT_SCALE}
        onPress={() => showShape({ ...shape, scale: scale - 1 })}
      />
      <ToolButton
        label="Larger"
        icon="format-font-size-increase"
        disabled={scale >= MAXIMUM_TEXT_SCALE}
        onPress={() => showShape({ ...shape, scale: scale + 1 })}
      />
      <ShapeCommitButtons discardLabel="Cancel" applyLabel="Apply" />
    </ControlGroup>
  );
}

export function PasteControls({ shape }: { shape: PasteShape }): ReactElement {
  const showShape = useEditorStore((state) => state.showShape);
  const { stamp, isWaterSkipped } = shape;
  const showStamp = (nextStamp: TileGrid): void => showShape({ ...shape, stamp: nextStamp });
  return (
    <ControlGroup>
      <ToolButton
        label="Flip left-right"
        caption="Flip"
        icon="swap-horizontal"
        onPress={() => showStamp(flipLeftRight(stamp))}
      />
      <ToolButton
        label="Flip top-bottom"
        caption="Flip"
        icon="swap-vertical"
        onPress={() => showStamp(flipTopBottom(stamp))}
      />
      <ToolButton
        label="Rotate"
        icon="rotate-right"
        onPress={() => showStamp(rotateClockwise(stamp))}
      />
      <ToolButton
        role="switch"
        label="No water"
        icon="water-off-outline"
        isChecked={isWaterSkipped}
        onPress={() => showShape({ ...shape, isWaterSkipped: !isWaterSkipped })}
      />
      <ShapeCommitButtons discardLabel="Close" applyLabel="Stamp" />
    </ControlGroup>
  );
}
