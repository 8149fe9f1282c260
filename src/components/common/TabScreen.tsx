import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface TabScreenProps {
  overline: string;
  title: string;
  children: ReactNode;
}

export function TabScreen({ overline, title, children }: TabScreenProps): ReactElement {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary">
          {overline}
        </AppText>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
