import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { getTemplateSize } from '../../world/templates/buildTemplate';
import { createTemplateDiplomacy } from '../../world/templates/template';
import { getTemplate } from '../../world/templates/templates';
import { AppText } from '../common/AppText';
import { screenStyles } from '../common/screenStyles';
import { StackScreen } from '../common/StackScreen';
import { TemplateActions } from './TemplateActions';
import { TemplateKingdoms, TemplateRules } from './TemplateContents';
import { TEMPLATE_IMAGES } from './templateImages';
import { TemplateMapCard } from './TemplateMapCard';
import type { TemplateScreenProps } from './templateRoutes';

export function TemplateDetail({ route }: TemplateScreenProps<'TemplateDetail'>): ReactElement {
  const { templateId } = route.params;
  const template = getTemplate(templateId);
  const diplomacy = createTemplateDiplomacy(template);
  return (
    <StackScreen title={template.name} footer={<TemplateActions template={template} />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <TemplateMapCard
          image={TEMPLATE_IMAGES[templateId]}
          mapSize={getTemplateSize(template)}
          kingdoms={diplomacy.kingdoms}
        />
        <View style={styles.introduction}>
          <AppText variant="itemTitle" color="accent">
            {template.tagline}
          </AppText>
          <AppText>{template.description}</AppText>
        </View>
        <TemplateRules template={template} />
        <TemplateKingdoms diplomacy={diplomacy} />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
