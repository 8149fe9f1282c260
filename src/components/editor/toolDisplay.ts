import type { ToolId } from '../../world/editing/tools/toolTypes';
import type { MirrorMode } from '../../world/editing/writeOptions';
import type { IconName } from '../common/Icon';

export interface Display {
  readonly label: string;
  readonly icon: IconName;
}

export const TOOL_DISPLAYS: Readonly<Record<ToolId, Display>> = {
  brush: { label: 'Brush', icon: 'brush' },
  eraser: { label: 'Eraser', icon: 'eraser' },
  fill: { label: 'Fill', icon: 'format-color-fill' },
  line: { label: 'Line', icon: 'vector-line' },
  box: { label: 'Box', icon: 'square-outline' },
  ellipse: { label: 'Ellipse', icon: 'ellipse-outline' },
  polygon: { label: 'Polygon', icon: 'vector-polygon' },
  raise: { label: 'Raise', icon: 'arrow-collapse-up' },
  lower: { label: 'Lower', icon: 'arrow-collapse-down' },
  picker: { label: 'Picker', icon: 'eyedropper' },
  text: { label: 'Text', icon: 'format-text' },
  copy: { label: 'Copy', icon: 'content-copy' },
  paste: { label: 'Paste', icon: 'content-paste' },
  move: { label: 'Move', icon: 'cursor-move' },
};

export const SHAPE_TOOLS: readonly ToolId[] = ['line', 'box', 'ellipse', 'polygon'];
export const HEIGHT_TOOLS: readonly ToolId[] = ['raise', 'lower'];
export const MENU_TOOLS: readonly ToolId[] = ['text', 'copy', 'paste', 'move'];

export const MIRROR_DISPLAYS: Readonly<Record<MirrorMode, Display>> = {
  off: { label: 'Mirror off', icon: 'flip-horizontal' },
  'left-right': { label: 'Mirror left-right', icon: 'flip-horizontal' },
  'top-bottom': { label: 'Mirror top-bottom', icon: 'flip-vertical' },
  both: { label: 'Mirror both ways', icon: 'border-inside' },
};
