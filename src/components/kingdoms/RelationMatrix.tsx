import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, opacities, radii, sizes, spacing } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { decodeBanner } from '../../world/kingdoms/banner';
import type { Kingdom, Relation } from '../../world/kingdoms/kingdom';
import {
  createRelationMatrix,
  setUnalliedRelations,
  type Diplomacy,
  type KingdomPair,
} from '../../world/kingdoms/relations';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { KingdomBanner } from './KingdomBanner';
import { RACE_NAMES, RELATION_STYLES } from './kingdomLabels';
import { RelationSheet } from './RelationSheet';

const CELL_SIZE = sizes.touchTarget;
const NAME_COLUMN_WIDTH = 116;
/** From this many rows the header can scroll out of view, so it is repeated below them. */
const REPEATED_HEADER_ROW_COUNT = 7;
/** Two lines of text stay within a row's fixed height up to this font scale. */
const MAXIMUM_FONT_SCALE = 1.2;

interface RelationMatrixProps {
  diplomacy: Diplomacy;
  onChange: (relations: Relation[]) => void;
}

function renderBannerCell(kingdom: Kingdom, opacity = 1): ReactElement {
  return (
    <View key={kingdom.id} style={[styles.cell, { opacity }]}>
      <KingdomBanner design={decodeBanner(kingdom.bannerId)} />
    </View>
  );
}

/** The names stay in view while the columns scroll. The diagonal repeats each column's banner. */
export function RelationMatrix({ diplomacy, onChange }: RelationMatrixProps): ReactElement {
  const { kingdoms } = diplomacy;
  const [selectedPair, setSelectedPair] = useState<KingdomPair>();
  const [columnsSize, handleColumnsLayout] = useLayoutSize();
  const matrix = createRelationMatrix(diplomacy);
  const hasHiddenColumns =
    kingdoms.length * (CELL_SIZE + spacing.xs) > (columnsSize?.width ?? Infinity);
  const bannerRow = (
    <View style={styles.row}>{kingdoms.map((kingdom) => renderBannerCell(kingdom))}</View>
  );

  function changeAllPairs(state: 'neutral' | 'war'): void {
    playHaptic('selection');
    onChange(setUnalliedRelations(diplomacy, state));
  }

  function renderRelationCell(rowIndex: number, columnIndex: number): ReactElement {
    const pair = [kingdoms[rowIndex], kingdoms[columnIndex]] as const;
    if (rowIndex === columnIndex) {
      return renderBannerCell(pair[0], opacities.pressed);
    }
    const { label, icon, color, fill } = RELATION_STYLES[matrix[rowIndex][columnIndex]];
    return (
      <Touchable
        key={pair[1].id}
        label={`${pair[0].name} and ${pair[1].name}, ${label}`}
        onPress={() => setSelectedPair(pair)}
        style={[styles.cell, { backgroundColor: colors[fill] }]}
      >
        <Icon name={icon} color={color} size={20} />
      </Touchable>
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.names}>
          <View style={styles.name}>
            {hasHiddenColumns && (
              <AppText variant="caption" color="info" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                Swipe sideways for more
              </AppText>
            )}
          </View>
          {kingdoms.map(({ id, name, race }) => (
            <View key={id} style={styles.name}>
              <AppText
                variant="bodyStrong"
                numberOfLines={1}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              >
                {name}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              >
                {RACE_NAMES[race]}
              </AppText>
            </View>
          ))}
        </View>
        <ScrollView
          horizontal
          persistentScrollbar
          onLayout={handleColumnsLayout}
          style={styles.columns}
        >
          <View style={styles.rows}>
            {bannerRow}
            {kingdoms.map(({ id }, rowIndex) => (
              <View key={id} style={styles.row}>
                {kingdoms.map((_, columnIndex) => renderRelationCell(rowIndex, columnIndex))}
              </View>
            ))}
            {kingdoms.length >= REPEATED_HEADER_ROW_COUNT && bannerRow}
          </View>
        </ScrollView>
      </Card>
      <View style={styles.legend}>
        {Object.values(RELATION_STYLES).map(({ label, icon, color }) => (
          <View key={label} style={styles.legendItem}>
            <Icon name={icon} color={color} size={16} />
            <AppText variant="caption" color={color}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <ButtonRow>
        <Button
          label="End all wars"
          icon="peace"
          variant="secondary"
          isCompact
          onPress={() => changeAllPairs('neutral')}
        />
        <Button
          label="Total war"
          icon="sword-cross"
          variant="secondary"
          isCompact
          onPress={() => changeAllPairs('war')}
        />
      </ButtonRow>
      {selectedPair && (
        <RelationSheet
          diplomacy={diplomacy}
          pair={selectedPair}
          onChange={onChange}
          onClose={() => setSelectedPair(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingTop: spacing.xs },
  names: {
    flexGrow: 1,
    flexBasis: NAME_COLUMN_WIDTH,
    maxWidth: 2 * NAME_COLUMN_WIDTH,
    minWidth: 0,
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  name: { height: CELL_SIZE, justifyContent: 'center' },
  columns: { flexGrow: 0, flexShrink: 1 },
  rows: { gap: spacing.xs, paddingRight: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
