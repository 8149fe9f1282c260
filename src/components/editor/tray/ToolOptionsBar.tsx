import type { ReactElement } from 'react';
import { useEditorStore, useToolStore } from '../../../hooks/useAppContext';
import type { ToolId } from '../../../world/editing/tools/toolTypes';
import { Badge } from '../../common/Badge';
import { ControlGroup } from '../ControlGroup';
import { ToolButton } from '../ToolButton';
import { HEIGHT_TOOLS, SHAPE_TOOLS, TOOL_DISPLAYS } from '../toolDisplay';
import {
  FilledSwitch,
  PasteControls,
  PolygonControls,
  TextControls,
} from './FloatingShapeControls';

const INSTRUCTIONS: Readonly<Partial<Record<ToolId, string>>> = {
  picker: 'Touch a tile to paint with it',
  copy: 'Drag over the area to copy',
  move: 'Drag to move the map',
};

/** The controls that belong to the floating shape, or else to the selected tool. */
export function ToolOptionsBar({ onEditText }: { onEditText: () => void }): ReactElement | null {
  const shape = useEditorStore((state) => state.floatingShape);
  const tool = useToolStore((state) => state.tool);
  const selectTool = useToolStore((state) => state.selectTool);

  switch (shape?.kind) {
    case 'polygon':
      return <PolygonControls shape={shape} />;
    case 'text':
      return <TextControls shape={shape} onEditText={onEditText} />;
    case 'paste':
      return <PasteControls shape={shape} />;
  }
  const variants = [SHAPE_TOOLS, HEIGHT_TOOLS].find((tools) => tools.includes(tool));
  if (variants) {
    return (
      <ControlGroup>
        {variants.map((variant) => (
          <ToolButton
            key={variant}
            role="radio"
            {...TOOL_DISPLAYS[variant]}
            isChecked={variant === tool}
            onPress={() => selectTool(variant)}
          />
        ))}
        {variants === SHAPE_TOOLS && <FilledSwitch disabled={tool === 'line'} />}
      </ControlGroup>
    );
  }
  const instruction = INSTRUCTIONS[tool];
  return instruction ? <Badge text={instruction} /> : null;
}
