import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { radii, sizes, spacing } from '../../theme/tokens';
import { TEMPLATE_GROUPS } from '../../world/templates/templates';
import { DEEP_OCEAN } from '../../world/tiles/tileCatalog';
import { AppText } from '../common/AppText';
import { TouchableCard } from '../common/Card';
import { ColumnGrid } from '../common/ColumnGrid';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { StackScreen } from '../common/StackScreen';
import { PictureCard } from '../create/PictureCard';
import { BLANK_OCEAN_NAME, BlankOceanDialog } from './BlankOceanDialog';
import { TEMPLATE_IMAGES } from './templateImages';
import type { TemplateScreenProps } from './templateRoutes';

const BLANK_OCEAN_CAPTION = 'Any size, yours to paint';
const MINIMUM_COLUMN_WIDTH = 190;

export function TemplateGallery({
  navigation,
}: TemplateScreenProps<'TemplateGallery'>): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const columnCount = useColumnCount(MINIMUM_COLUMN_WIDTH, sizes.maximumWideContentWidth);
  return (
    <StackScreen isWide title="Templates">
      <ScrollView contentContainerStyle={styles.content}>
        <TouchableCard
          label={`${BLANK_OCEAN_NAME}, ${BLANK_OCEAN_CAPTION}`}
          onPress={() => setIsDialogVisible(true)}
          style={styles.oceanCard}
        >
          <View style={styles.ocean}>
            <Icon name="waves" color="textPrimary" />
          </View>
          <View style={styles.oceanText}>
            <AppText variant="itemTitle">{BLANK_OCEAN_NAME}</AppText>
            <AppText variant="caption" color="textSecondary">
              {BLANK_OCEAN_CAPTION}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </TouchableCard>
        {TEMPLATE_GROUPS.map(({ title, templates }) => (
          <Section key={title} title={title}>
            <ColumnGrid columnCount={columnCount} gap={spacing.md}>
              {templates.map((template) => (
                <PictureCard
                  key={template.id}
                  title={template.name}
                  caption={template.tagline}
                  image={TEMPLATE_IMAGES[template.id]}
                  aspectRatio={1}
                  kingdomCount={'kingdoms' in template ? template.kingdoms.length : 0}
                  onPress={() => navigation.navigate('TemplateDetail', { templateId: template.id })}
                />
              ))}
            </ColumnGrid>
          </Section>
        ))}
      </ScrollView>
      {isDialogVisible && <BlankOceanDialog onClose={() => setIsDialogVisible(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  oceanCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  ocean: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: DEEP_OCEAN.color,
  },
  oceanText: { flex: 1 },
});
