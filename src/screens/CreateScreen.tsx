import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../components/common/AppText';
import { ColumnGrid } from '../components/common/ColumnGrid';
import { Section } from '../components/common/Section';
import { TabScreen } from '../components/common/TabScreen';
import { PictureCard } from '../components/create/PictureCard';
import { LAYOUT_IMAGES } from '../components/map/layoutImages';
import type { HomeScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { LAYOUT_IDS } from '../world/generation/genParams';
import { LAYOUTS } from '../world/generation/layouts';
import { THEMES } from '../world/generation/themes';
import { LAYOUT_EXAMPLES } from '../world/layoutExamples';

const [DEFAULT_LAYOUT_ID, ...OTHER_LAYOUT_IDS] = LAYOUT_IDS;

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
        <Section title="Or start from one of these">
          <ColumnGrid columnCount={isWide ? 3 : 2} gap={spacing.md}>
            {OTHER_LAYOUT_IDS.map((layout) => (
              <PictureCard
                key={layout}
                title={LAYOUTS[layout].name}
                caption={`${THEMES[LAYOUT_EXAMPLES[layout].theme].name} theme`}
                image={LAYOUT_IMAGES[layout]}
                aspectRatio={1.25}
                onPress={() =>
                  navigation.navigate('Generator', { layout, ...LAYOUT_EXAMPLES[layout] })
                }
              />
            ))}
          </ColumnGrid>
        </Section>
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
