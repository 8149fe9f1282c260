import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { TabScreen } from '../components/common/TabScreen';
import { PictureCard } from '../components/create/PictureCard';
import { LAYOUT_IMAGES } from '../components/map/layoutImages';
import type { HomeScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { LAYOUT_IDS } from '../world/generation/genParams';

const [DEFAULT_LAYOUT_ID] = LAYOUT_IDS;

export function CreateScreen({ navigation }: HomeScreenProps<'Create'>): ReactElement {
  const isWide = useWindowDimensions().width > sizes.maximumContentWidth;
  return (
    <TabScreen overline="Start a world" title="Create">
      <ScrollView contentContainerStyle={styles.content}>
        <PictureCard
          title="Generate"
          caption="Seven layouts, seven themes, any seed"
          icon="dice-multiple-outline"
          image={LAYOUT_IMAGES[DEFAULT_LAYOUT_ID]}
          aspectRatio={isWide ? 2.6 : 1.9}
          onPress={() => navigation.navigate('Generator')}
        />
        <Button
          label="Real Map, The whole planet or one continent"
          onPress={() => navigation.navigate('RealMap')}
        />
        <Button label="Template, Ready to play" onPress={() => navigation.navigate('Templates')} />
        <Button label="Photo, Picture to land" onPress={() => navigation.navigate('Photo')} />
        <Button label="Import file" onPress={() => navigation.navigate('Import')} />
        <AppText variant="caption" color="textSecondary" style={styles.notice}>
          Terraquill is fan-made. It is not tied to or approved by the makers of WorldBox.
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  notice: { textAlign: 'center' },
});
