import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme/tokens';
import { formatGridSize, formatShare } from '../../../utils/formatting';
import { listPaintsByCoverage, type PaintCoverage } from '../../../world/editing/mapStatistics';
import { getPaintName, getPaintTiles } from '../../../world/editing/paint';
import { getPaintGroup } from '../../../world/editing/palette';
import { computeLandShare } from '../../../world/landShare';
import type { TileGrid } from '../../../world/tileGrid';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { RowList } from '../../common/RowList';
import { Section } from '../../common/Section';
import { Sheet } from '../../common/Sheet';
import { PaintSwatch } from '../../palette/PaintSwatch';

function CoverageList({
  title,
  entries,
}: {
  title: string;
  entries: PaintCoverage[];
}): ReactElement | null {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowList>
        {entries.map(({ paint, share }) => (
          <View
            key={getPaintName(paint)}
            accessible
            aria-label={`${getPaintName(paint)}, ${formatShare(share)}`}
            style={styles.row}
          >
            <PaintSwatch paint={paint} width={28} height={22} />
            <AppText style={styles.name}>{getPaintName(paint)}</AppText>
            <AppText variant="number">{formatShare(share)}</AppText>
          </View>
        ))}
      </RowList>
    </Section>
  );
}

export function StatisticsSheet({
  grid,
  onClose,
}: {
  grid: TileGrid;
  onClose: () => void;
}): ReactElement {
  const coverage = useMemo(() => listPaintsByCoverage(grid), [grid]);
  const landShare = useMemo(() => computeLandShare(grid), [grid]);
  const biomes = coverage.filter(({ paint }) => getPaintGroup(paint) === 'biome');
  const water = coverage.filter(({ paint }) => getPaintGroup(paint) === 'water');
  const otherGround = coverage.filter((entry) => !biomes.includes(entry) && !water.includes(entry));

  return (
    <Sheet title="Statistics" isVisible onClose={onClose}>
      <Card style={styles.summary}>
        <View style={styles.row}>
          <AppText variant="screenTitle" color="accent" style={styles.name}>
            {formatShare(landShare)} land
          </AppText>
          <AppText variant="code" color="textSecondary">
            {formatGridSize(grid)}
          </AppText>
        </View>
        <View aria-hidden style={styles.bar}>
          {[...biomes, ...otherGround, ...water].map(({ paint, share }) => (
            <View
              key={getPaintName(paint)}
              style={{ flexGrow: share, backgroundColor: getPaintTiles(paint)[0].color }}
            />
          ))}
        </View>
      </Card>
      <CoverageList title="Biomes, as a share of the map" entries={biomes} />
      <CoverageList title="Other ground" entries={otherGround} />
      <CoverageList title="Water" entries={water} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.lg },
  bar: { height: spacing.xl, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.badge },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
