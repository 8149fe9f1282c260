import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useEditorStore } from '../../hooks/useAppContext';
import { sizes, spacing } from '../../theme/tokens';
import { getPaintName, type Paint } from '../../world/editing/paint';
import { listPaintsInGroup } from '../../world/editing/palette';
import { TILE_GROUPS } from '../../world/tiles/tileTypes';
import { ColumnGrid } from '../common/ColumnGrid';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { PaintOption } from '../palette/PaintOption';
import { TILE_GROUP_NAMES } from '../palette/tileGroupNames';

const MINIMUM_COLUMN_WIDTH = 74;

interface PaletteSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function PaletteSheet({ isVisible, onClose }: PaletteSheetProps): ReactElement {
  const selectedPaint = useEditorStore((state) => state.paint);
  const selectPaint = useEditorStore((state) => state.selectPaint);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(
    Math.min(width, sizes.maximumContentWidth) / (MINIMUM_COLUMN_WIDTH * Math.max(1, fontScale)),
  );

  function handleSelect(paint: Paint): void {
    selectPaint(paint);
    onClose();
  }

  return (
    <Sheet title="All tiles" isVisible={isVisible} onClose={onClose}>
      {TILE_GROUPS.map((group) => (
        <Section key={group} title={TILE_GROUP_NAMES[group]}>
          <ColumnGrid
            role="radiogroup"
            aria-label={TILE_GROUP_NAMES[group]}
            columnCount={columnCount}
            gap={spacing.xs}
          >
            {listPaintsInGroup(group).map((paint) => (
              <PaintOption
                key={getPaintName(paint)}
                paint={paint}
                isSelected={paint === selectedPaint}
                onSelect={handleSelect}
              />
            ))}
          </ColumnGrid>
        </Section>
      ))}
    </Sheet>
  );
}
