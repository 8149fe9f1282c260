import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { PhotoSettings } from '../../world/photo/photoSettings';
import { screenStyles } from '../common/screenStyles';
import { Section } from '../common/Section';
import { Toggle } from '../common/Toggle';
import { FramingControls } from './FramingControls';
import { ModeControls } from './ModeControls';

interface PhotoControlsProps {
  settings: PhotoSettings;
  isNewWorld: boolean;
  onChange: (changes: Partial<PhotoSettings>) => void;
}

export function PhotoControls({ isNewWorld, ...controlProps }: PhotoControlsProps): ReactElement {
  const { settings, onChange } = controlProps;
  const framingControls = <FramingControls isNewWorld={isNewWorld} {...controlProps} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.controls}
      contentContainerStyle={screenStyles.content}
    >
      {!isNewWorld && framingControls}
      <ModeControls {...controlProps} />
      {isNewWorld && framingControls}
      <Section title="Finish">
        <Toggle
          title="Clean up"
          caption="Removes lone tiles"
          isOn={settings.isCleanedUp}
          onChange={(isCleanedUp) => onChange({ isCleanedUp })}
        />
        <Toggle
          title="Dither"
          caption="Mixes tiles to show more shades"
          isOn={settings.isDithered}
          onChange={(isDithered) => onChange({ isDithered })}
        />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1.15, marginTop: spacing.md },
});
