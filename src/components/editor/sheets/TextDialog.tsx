import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolStore } from '../../../hooks/useAppContext';
import { spacing } from '../../../theme/tokens';
import { playHaptic } from '../../../utils/haptics';
import { PAINTS } from '../../../world/editing/palette';
import { mapTextSchema, MAXIMUM_TEXT_LENGTH } from '../../../world/editing/text/foldText';
import { AppText } from '../../common/AppText';
import { Dialog } from '../../common/Dialog';
import { TextField } from '../../common/TextField';
import { PaintRow } from '../tray/PaintRow';

interface TextDialogProps {
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextDialog({ onSubmit, onClose }: TextDialogProps): ReactElement {
  const previousText = useToolStore((state) => state.mapText);
  const previousPaint = useToolStore((state) => state.paint);
  const setOptions = useToolStore((state) => state.setOptions);
  const selectPaint = useToolStore((state) => state.selectPaint);
  const [text, setText] = useState(previousText);
  const [paint, setPaint] = useState(previousPaint);
  const parsedText = mapTextSchema.safeParse(text);

  function handleSubmit(): void {
    if (!parsedText.success) {
      playHaptic('refusal');
      return;
    }
    setOptions({ mapText: parsedText.data });
    selectPaint(paint);
    onSubmit(parsedText.data);
    onClose();
  }

  return (
    <Dialog
      title="Write on the map"
      confirmButton={{ label: 'Place', onPress: handleSubmit, disabled: !parsedText.success }}
      hasUnsavedInput={text !== previousText}
      onCancel={onClose}
    >
      <TextField
        label="Text"
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        errorMessage={text === '' ? undefined : parsedText.error?.issues[0].message}
        trailingControl={
          <AppText variant="label" color="textSecondary" style={styles.counter}>
            {text.length}/{MAXIMUM_TEXT_LENGTH}
          </AppText>
        }
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
      />
      <View>
        <PaintRow
          label="Tile"
          paints={[...new Set([previousPaint, ...PAINTS])]}
          selectedPaint={paint}
          onSelect={setPaint}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ counter: { paddingRight: spacing.md } });
