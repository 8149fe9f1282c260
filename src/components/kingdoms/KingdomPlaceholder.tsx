import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { KingdomBanner } from './KingdomBanner';

const SAMPLE_DESIGNS = [
  { colorId: 1, iconId: 1, backgroundId: 1 },
  { colorId: 0, iconId: 0, backgroundId: 0 },
  { colorId: 5, iconId: 2, backgroundId: 6 },
];

/** An empty state whose actions are the buttons of the screen's footer. */
export function KingdomPlaceholder({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.banners}>
        {SAMPLE_DESIGNS.map((design, index) => (
          <KingdomBanner key={design.colorId} design={design} width={index === 1 ? 36 : 24} />
        ))}
      </View>
      <AppText role="heading" variant="stackTitle">
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  banners: { flexDirection: 'row', gap: spacing.sm },
  message: { maxWidth: 320, textAlign: 'center' },
});
