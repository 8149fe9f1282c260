import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { spacing } from '../../theme/tokens';
import { createSideLengthSchema } from '../../world/editing/resize';
import type { GridSize } from '../../world/tileGrid';
import { TextField } from '../common/TextField';

interface MapSizeFieldsProps {
  initialSize: GridSize;
  /** Receives `undefined` while either field is invalid. */
  onChange: (size: GridSize | undefined) => void;
}

const SIDES = [
  { side: 'width', label: 'Width' },
  { side: 'height', label: 'Height' },
] as const;

export function MapSizeFields({ initialSize, onChange }: MapSizeFieldsProps): ReactElement {
  const [texts, setTexts] = useState({
    width: String(initialSize.width),
    height: String(initialSize.height),
  });
  const schemas = {
    width: createSideLengthSchema(initialSize.width),
    height: createSideLengthSchema(initialSize.height),
  };

  function handleChange(nextTexts: typeof texts): void {
    setTexts(nextTexts);
    onChange(z.object(schemas).safeParse(nextTexts).data);
  }

  return (
    <View style={styles.row}>
      {SIDES.map(({ side, label }) => (
        <View key={side} style={styles.field}>
          <TextField
            label={label}
            variant="number"
            inputMode="numeric"
            selectTextOnFocus
            value={texts[side]}
            errorMessage={schemas[side].safeParse(texts[side]).error?.issues[0].message}
            onChangeText={(text) => handleChange({ ...texts, [side]: text })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The basis fits the label and four digits at a font scale of 1.3.
  field: { flexGrow: 1, flexBasis: 156 },
});
