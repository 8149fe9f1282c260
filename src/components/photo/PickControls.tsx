import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PhotoPicker, PickProblem } from '../../hooks/usePhotoPicker';
import { colors, sizes } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

const PROBLEM_TEXTS: Record<PickProblem, { title: string; text: string }> = {
  denied: {
    title: 'The camera is not allowed',
    text: 'Give Terraquill access in Settings, or choose a picture instead.',
  },
  unreadable: {
    title: 'That file is not a readable picture',
    text: 'Choose a JPEG or PNG, or take a screenshot of it and use that.',
  },
  transparent: {
    title: 'That picture is empty',
    text: 'It is fully transparent. Choose another one.',
  },
  unavailable: {
    title: 'No picture arrived',
    text: 'The camera or gallery did not respond. Try again, or choose another picture.',
  },
};
const SETTINGS_ACTION = { label: 'Settings', onPress: () => void openSettings() };

export function PickProblemBanner({ problem }: { problem: PickProblem }): ReactElement {
  const action = problem === 'denied' ? SETTINGS_ACTION : undefined;
  return <Banner tone="danger" {...PROBLEM_TEXTS[problem]} action={action} />;
}

export function PickButtons({ picker }: { picker: PhotoPicker }): ReactElement {
  return (
    <>
      <Button
        label="Take a photo"
        variant="secondary"
        icon="camera-outline"
        isBusy={picker.busyOrigin === 'camera'}
        onPress={() => picker.pickPicture('camera')}
      />
      <Button
        label="Choose a picture"
        icon="image-outline"
        isBusy={picker.busyOrigin === 'gallery'}
        onPress={() => picker.pickPicture('gallery')}
      />
    </>
  );
}

/** Replaces the picture, from a screen's header. */
export function PickIconButtons({ picker }: { picker: PhotoPicker }): ReactElement {
  if (picker.busyOrigin) {
    return (
      <ActivityIndicator
        aria-label="Opening picture"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      <IconButton
        label="Take another photo"
        icon="camera-outline"
        onPress={() => picker.pickPicture('camera')}
      />
      <IconButton
        label="Choose another picture"
        icon="image-outline"
        onPress={() => picker.pickPicture('gallery')}
      />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
