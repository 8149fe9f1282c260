import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';
import { colors, radii } from '../../theme/tokens';
import type { DialogContainerProps } from '../appServices';

export function DeviceDialogContainer({ onDismiss, children }: DialogContainerProps): ReactElement {
  return (
    <Dialog.Container
      visible
      useNativeDriver
      onBackdropPress={onDismiss}
      onRequestClose={onDismiss}
      contentStyle={styles.content}
      headerStyle={styles.header}
      blurStyle={styles.blur}
    >
      {children}
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  content: {
    width: 'auto',
    padding: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    // The library avoids the keyboard on iOS only, so on Android the dialog sits above the centre.
    marginBottom: Platform.OS === 'android' ? 160 : 0,
  },
  header: { margin: 0 },
  blur: { backgroundColor: colors.surface },
});
