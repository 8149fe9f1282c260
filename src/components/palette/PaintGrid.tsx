import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { getPaintName, type Paint } from '../../world/editing/paint';
import { ColumnGrid } from '../common/ColumnGrid';
import { Section } from '../common/Section';
import { PaintOption } from './PaintOption';

const MINIMUM_COLUMN_WIDTH = 74;

interface PaintGridProps {
  title: string;
  paints: readonly Paint[];
  selectedPaint?: Paint;
  onSelect: (paint: Paint) => void;
  /** Controls between the title and the paints. */
  children?: ReactNode;
}

/** A titled group of paints. It renders nothing when `paints` is empty. */
export function PaintGrid({
  title,
  paints,
  selectedPaint,
  onSelect,
  children,
}: PaintGridProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(
    Math.min(width, sizes.maximumContentWidth) / (MINIMUM_COLUMN_WIDTH * Math.max(1, fontScale)),
  );
  if (paints.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {children}
      <ColumnGrid role="radiogroup" aria-label={title} columnCount={columnCount} gap={spacing.xs}>
        {paints.map((paint) => (
          <PaintOption
            key={getPaintName(paint)}
            paint={paint}
            isSelected={paint === selectedPaint}
            onSelect={onSelect}
          />
        ))}
      </ColumnGrid>
    </Section>
  );
}
