import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json';
import appIcon from '../../assets/icon.png';
import { AppText } from '../components/common/AppText';
import { ParagraphSection } from '../components/common/ParagraphSection';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';
import { CommunityRules } from '../components/community/CommunityRules';
import {
  LICENCE_PARAGRAPHS,
  PRIVACY_PARAGRAPHS,
  UNOFFICIAL_NOTICE,
} from '../components/settings/aboutTexts';
import { ContactSection } from '../components/settings/ContactSection';
import { radii, spacing } from '../theme/tokens';
import { REAL_MAP_CREDITS } from '../world/realMaps/credits';

export function AboutScreen(): ReactElement {
  const { name, version } = appConfig.expo;
  return (
    <StackScreen title="About">
      <ScrollColumn>
        <View style={styles.header}>
          <Image source={appIcon} alt="" style={styles.icon} />
          <AppText variant="screenTitle">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            Version {version}
          </AppText>
          <AppText style={styles.notice}>{UNOFFICIAL_NOTICE}</AppText>
        </View>
        <ContactSection />
        <Section title="Community rules">
          <CommunityRules />
        </Section>
        <ParagraphSection title="Privacy" paragraphs={PRIVACY_PARAGRAPHS} />
        <ParagraphSection title="Map data" paragraphs={REAL_MAP_CREDITS} />
        <ParagraphSection title="Fonts and icons" paragraphs={LICENCE_PARAGRAPHS} />
      </ScrollColumn>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  icon: { width: 88, height: 88, borderRadius: radii.sheet },
  notice: { marginTop: spacing.sm, textAlign: 'center' },
});
