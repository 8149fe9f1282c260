import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import type { DialogContainerProps } from '../../src/services/appServices';
import { colors } from '../../src/theme/tokens';

/** Stands in for react-native-dialog, which needs `PlatformColor`. */
export function BrowserDialogContainer({
  onDismiss,
  children,
}: DialogContainerProps): ReactElement {
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.container}>
        <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
