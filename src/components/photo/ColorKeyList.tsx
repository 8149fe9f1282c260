import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import tinycolor from 'tinycolor2';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { getPaintName, type Paint } from '../../world/editing/paint';
import type { ColorKeyEntry } from '../../world/photo/photoSettings';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { ColumnGrid } from '../common/ColumnGrid';
import { Icon } from '../common/Icon';
import { PaintSwatch } from '../palette/PaintSwatch';
import { TilePickerSheet } from '../palette/TilePickerSheet';

const SWATCH_SIZE = { width: 28, height: 28 };

interface ColorKeyListProps {
  colorKey: readonly ColorKeyEntry[];
  onChange: (colorKey: ColorKeyEntry[]) => void;
}

function formatWholePercentage(share: number): string {
  return share < 0.01 ? '<1%' : `${Math.round(share * 100)}%`;
}

export function ColorKeyList({ colorKey, onChange }: ColorKeyListProps): ReactElement {
  const [editedEntry, setEditedEntry] = useState<ColorKeyEntry>();

  function handleSelect(paint: Paint): void {
    onChange(colorKey.map((entry) => (entry === editedEntry ? { ...entry, paint } : entry)));
  }

  return (
    <View>
      <ColumnGrid columnCount={2} gap={spacing.sm}>
        {colorKey.map((entry) => {
          const hexColor = tinycolor({ ...entry.color }).toHexString();
          const paintName = getPaintName(entry.paint);
          return (
            <TouchableCard
              key={hexColor}
              label={`Colour ${hexColor}, ${formatWholePercentage(entry.share)}, ${paintName}`}
              onPress={() => setEditedEntry(entry)}
              style={styles.entry}
            >
              <View style={styles.swatches}>
                <View style={[styles.color, { backgroundColor: hexColor }]} />
                <Icon name="arrow-right" color="textSecondary" size={16} />
                <PaintSwatch paint={entry.paint} {...SWATCH_SIZE} />
                <AppText variant="label" color="textSecondary" style={styles.share}>
                  {formatWholePercentage(entry.share)}
                </AppText>
              </View>
              <AppText variant="caption">{paintName}</AppText>
            </TouchableCard>
          );
        })}
      </ColumnGrid>
      <TilePickerSheet
        title="Tile for this colour"
        isVisible={editedEntry !== undefined}
        selectedPaint={editedEntry?.paint}
        onSelect={handleSelect}
        onClose={() => setEditedEntry(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, minHeight: sizes.touchTarget, gap: spacing.xs, padding: spacing.sm },
  swatches: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  color: {
    ...SWATCH_SIZE,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
  },
  share: { flex: 1, textAlign: 'right' },
});
