import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { BannerDesign } from '../../world/kingdoms/banner';
import { AppText } from '../common/AppText';
import { KingdomBanner } from './KingdomBanner';

interface KingdomRowProps {
  design: BannerDesign;
  title: string;
  caption: string;
  accessory?: ReactNode;
}

export function KingdomRow({ design, title, caption, accessory }: KingdomRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <KingdomBanner design={design} width={36} />
      <View style={styles.text}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
