import { useState, type ReactElement } from 'react';
import type { Paint } from '../../world/editing/paint';
import { getPaintAtLevel, getPaintGroup, searchPaints } from '../../world/editing/palette';
import { TILE_GROUPS, type TileLevel } from '../../world/tiles/tileTypes';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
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
  recentPaints?: readonly Paint[];
  /** The sheet calls `onClose` after it. */
  onSelect: (paint: Paint) => void;
  onClose: () => void;
}

/** The whole palette with a search field. A biome can be chosen whole or at one level. */
export function TilePickerSheet({
  title,
  isVisible,
  selectedPaint,
  recentPaints = [],
  onSelect,
  onClose,
}: TilePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<TileLevel | 'both'>('both');
  const paints = searchPaints(query).map((paint) =>
    level === 'both' ? paint : getPaintAtLevel(paint, level),
  );
  const listPaints = (group: string): Paint[] =>
    paints.filter((paint) => getPaintGroup(paint) === group);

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
      header={<TextField label="Search" value={query} onChangeText={setQuery} />}
      onClose={handleClose}
    >
      {query === '' && <PaintGrid title="Recent" paints={recentPaints} {...gridProps} />}
      {TILE_GROUPS.map((group) => (
        <PaintGrid
          key={group}
          title={TILE_GROUP_NAMES[group]}
          paints={listPaints(group)}
          {...gridProps}
        />
      ))}
      {listPaints('biome').length > 0 && (
        <SegmentedControl
          label="Biome level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={setLevel}
        />
      )}
      {paints.length === 0 && (
        <AppText color="textSecondary">No tile matches. Try “lava”, “snow” or “wall”.</AppText>
      )}
    </Sheet>
  );
}
