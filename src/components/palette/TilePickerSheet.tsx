import { useState, type ReactElement } from 'react';
import type { Paint } from '../../world/editing/paint';
import { getPaintAtLevel, getPaintGroup, searchPaints } from '../../world/editing/palette';
import { TILE_GROUPS, type TileLevel } from '../../world/tiles/tileTypes';
import { AppText } from '../common/AppText';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { PaintGrid } from './PaintGrid';
import { TILE_GROUP_NAMES } from './tileGroupNames';

const LEVEL_OPTIONS = [
  { value: 'both', label: 'Any level' },
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
] as const;

interface TilePickerSheetProps {
  title: string;
  isVisible: boolean;
  selectedPaint?: Paint;
  /** A group above the palette, such as the recent paints. */
  suggestions?: { title: string; paints: readonly Paint[] };
  /** The sheet calls `onClose` after it. */
  onSelect: (paint: Paint) => void;
  onClose: () => void;
}

/** The whole palette with a search field. A biome can be chosen whole or at one level. */
export function TilePickerSheet({
  title,
  isVisible,
  selectedPaint,
  suggestions,
  onSelect,
  onClose,
}: TilePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<TileLevel | 'both'>('both');
  const paints = searchPaints(query).map((paint) =>
    level === 'both' ? paint : getPaintAtLevel(paint, level),
  );

  function handleClose(): void {
    setQuery('');
    onClose();
  }

  function handleSelect(paint: Paint): void {
    onSelect(paint);
    handleClose();
  }

  const gridProps = { selectedPaint, onSelect: handleSelect };
  return (
    <Sheet
      title={title}
      isVisible={isVisible}
      isFullHeight
      header={<SearchField placeholder="Lava, snow, wall…" value={query} onChangeText={setQuery} />}
      onClose={handleClose}
    >
      {suggestions && query === '' && <PaintGrid {...suggestions} {...gridProps} />}
      {TILE_GROUPS.map((group) => (
        <PaintGrid
          key={group}
          title={TILE_GROUP_NAMES[group]}
          paints={paints.filter((paint) => getPaintGroup(paint) === group)}
          {...gridProps}
        >
          {group === 'biome' && (
            <SegmentedControl
              label="Biome level"
              options={LEVEL_OPTIONS}
              value={level}
              onChange={setLevel}
            />
          )}
        </PaintGrid>
      ))}
      {paints.length === 0 && (
        <AppText color="textSecondary">No tile has that name. Try a shorter word.</AppText>
      )}
    </Sheet>
  );
}
