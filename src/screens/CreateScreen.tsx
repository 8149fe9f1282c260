import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import photoImage from '../../assets/create/photo.png';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ColumnGrid } from '../components/common/ColumnGrid';
import { TabScreen } from '../components/common/TabScreen';
import { PictureCard } from '../components/create/PictureCard';
import { LAYOUT_IMAGES } from '../components/map/layoutImages';
import { REAL_MAP_IMAGES } from '../components/realMaps/realMapImages';
import { TEMPLATE_IMAGES } from '../components/templates/templateImages';
import type { HomeScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';

const PHONE_ASPECT_RATIOS = { realMap: 2.65, generate: 3.9, halfWidth: 1.65 };
const SHORT_PHONE_ASPECT_RATIOS = { realMap: 3.9, generate: 6, halfWidth: 2.3 };
const TABLET_ASPECT_RATIOS = { realMap: 1.3, generate: 1.3, halfWidth: 1.3 };

export function CreateScreen({ navigation }: HomeScreenProps<'Create'>): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width > sizes.maximumContentWidth;
  const phoneAspectRatios =
    height > sizes.shortWindowHeight ? PHONE_ASPECT_RATIOS : SHORT_PHONE_ASPECT_RATIOS;
  const aspectRatios = isWide ? TABLET_ASPECT_RATIOS : phoneAspectRatios;
  return (
    <TabScreen overline="Start a world" title="Create">
      <ScrollView contentContainerStyle={styles.content}>
        <ColumnGrid columnCount={isWide ? 2 : 1} gap={spacing.md}>
          <PictureCard
            title="Real Map"
            caption="The whole planet or one continent"
            icon="earth"
            image={REAL_MAP_IMAGES[isWide ? 'europe' : 'planet']}
            aspectRatio={aspectRatios.realMap}
            onPress={() => navigation.navigate('RealMap')}
          />
          <PictureCard
            title="Generate"
            caption="Seven layouts, seven themes, any seed"
            icon="dice-multiple-outline"
            image={LAYOUT_IMAGES.continents}
            aspectRatio={aspectRatios.generate}
            onPress={() => navigation.navigate('Generator')}
          />
        </ColumnGrid>
        <ColumnGrid columnCount={2} gap={spacing.md}>
          <PictureCard
            title="Template"
            caption="Ready to play"
            icon="view-grid-outline"
            image={TEMPLATE_IMAGES['mount-cinder']}
            aspectRatio={aspectRatios.halfWidth}
            onPress={() => navigation.navigate('Templates')}
          />
          <PictureCard
            title="Photo"
            caption="Picture to land"
            icon="camera-outline"
            image={photoImage}
            aspectRatio={aspectRatios.halfWidth}
            onPress={() => navigation.navigate('Photo')}
          />
        </ColumnGrid>
        <ColumnGrid columnCount={2} gap={spacing.md}>
          <Button
            label="Import file"
            variant="secondary"
            icon="file-import-outline"
            onPress={() => navigation.navigate('Import')}
            style={styles.button}
          />
          <Button
            label="Enter code"
            variant="secondary"
            icon="form-textbox"
            onPress={() => navigation.navigate('EnterCode')}
            style={styles.button}
          />
        </ColumnGrid>
        <AppText variant="caption" color="textSecondary" style={styles.notice}>
          Terraquill is fan-made. It is not tied to or approved by the makers of WorldBox.
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
  notice: { textAlign: 'center' },
});
