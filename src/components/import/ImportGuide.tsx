import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';
import { addPathBreakPoints } from '../../utils/formatting';
import { ANDROID_SAVE_DIRECTORY } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { screenStyles } from '../common/screenStyles';
import { Section } from '../common/Section';
import { PcSaveDirectories } from '../install/PcSaveDirectories';
import { MapFan } from '../worlds/MapFan';
import { DetailRow, type DetailRowProps } from './DetailRow';

const SOURCES: readonly (DetailRowProps & { os?: 'android' })[] = [
  {
    icon: 'tray-arrow-down',
    title: 'A download or a message',
    text: 'Choose the file here, or open it with Terraquill. No need to extract a zip.',
  },
  {
    os: 'android',
    icon: 'cellphone',
    title: 'The game on this phone',
    text: `In Android’s own Files app, open ${ANDROID_SAVE_DIRECTORY}. Copy map.wbox from a save folder to Downloads.`,
  },
  {
    icon: 'monitor',
    title: 'The game on a computer',
    text: 'Zip one save folder, or all of them, from the place below and send it to this phone.',
  },
];

export function ImportGuide(): ReactElement {
  const { os } = useServices().platformInfo;
  return (
    <ScrollView contentContainerStyle={screenStyles.content}>
      <View style={styles.introduction}>
        <MapFan />
        <AppText role="heading" variant="stackTitle" style={styles.centered}>
          Bring a world in
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          Choose a map.wbox, a map.wbax or a world zip. A played world keeps its people, towns and
          history.
        </AppText>
      </View>
      <Section title="Where to find one">
        <RowList>
          {SOURCES.filter((source) => (source.os ?? os) === os).map(({ icon, title, text }) => (
            <DetailRow key={title} icon={icon} title={title} text={addPathBreakPoints(text)} />
          ))}
        </RowList>
      </Section>
      <PcSaveDirectories />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
  centered: { maxWidth: 340, textAlign: 'center' },
});
