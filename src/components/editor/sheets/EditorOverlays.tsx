import type { ReactElement, RefObject } from 'react';
import { useEditorStore, useToolStore } from '../../../hooks/useAppContext';
import { getRectangleCenter } from '../../../world/editing/mapPoint';
import { fitTextScale } from '../../../world/editing/text/pixelText';
import { TilePickerSheet } from '../../palette/TilePickerSheet';
import type { EditorCanvasHandle } from '../canvas/EditorCanvas';
import { EditorMenu } from './EditorMenu';
import type { OverlayId } from './overlayId';
import { ResizeSheet } from './ResizeSheet';
import { StatisticsSheet } from './StatisticsSheet';
import { TextDialog } from './TextDialog';

/** A new text starts at most this fraction of the visible map wide. */
const TEXT_WIDTH_FRACTION = 0.7;

interface EditorOverlaysProps {
  overlay?: OverlayId;
  canvasRef: RefObject<EditorCanvasHandle | null>;
  onChangeOverlay: (overlay: OverlayId | undefined) => void;
}

/** The editor's sheets and dialogs, of which one at most is open. */
export function EditorOverlays({
  overlay,
  canvasRef,
  onChangeOverlay,
}: EditorOverlaysProps): ReactElement | null {
  const project = useEditorStore((state) => overlay && state.session?.project);
  const floatingShape = useEditorStore((state) => state.floatingShape);
  const showShape = useEditorStore((state) => state.showShape);
  const paint = useToolStore((state) => state.paint);
  const recentPaints = useToolStore((state) => state.recentPaints);
  const clipboard = useToolStore((state) => state.clipboard);
  const selectPaint = useToolStore((state) => state.selectPaint);
  const closeOverlay = (): void => onChangeOverlay(undefined);

  function startPaste(): void {
    const area = canvasRef.current?.getVisibleRectangle();
    if (area && clipboard) {
      showShape({
        kind: 'paste',
        stamp: clipboard,
        isWaterSkipped: false,
        center: getRectangleCenter(area),
      });
    }
  }

  function showText(text: string): void {
    const area = canvasRef.current?.getVisibleRectangle();
    if (floatingShape?.kind === 'text') {
      showShape({ ...floatingShape, text });
    } else if (area) {
      const scale = fitTextScale(text, area.width * TEXT_WIDTH_FRACTION);
      showShape({ kind: 'text', text, scale, center: getRectangleCenter(area) });
    }
  }

  if (!overlay || !project) {
    return null;
  }
  switch (overlay) {
    case 'menu':
      return (
        <EditorMenu
          project={project}
          onPaste={clipboard && startPaste}
          onChangeOverlay={onChangeOverlay}
        />
      );
    case 'tiles':
      return (
        <TilePickerSheet
          title="All tiles"
          isVisible
          selectedPaint={paint}
          suggestions={{ title: 'Recent', paints: recentPaints }}
          onSelect={selectPaint}
          onClose={closeOverlay}
        />
      );
    case 'text':
      return <TextDialog onSubmit={showText} onClose={closeOverlay} />;
    case 'resize':
      return <ResizeSheet project={project} onClose={closeOverlay} />;
    case 'statistics':
      return <StatisticsSheet grid={project} onClose={closeOverlay} />;
  }
}
