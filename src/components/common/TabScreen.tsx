import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { RootNavigation } from '../../navigation/routes';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabScreenProps {
  overline: string;
  title: string;
  /** Icon buttons at the left of the settings button. */
  headerAccessory?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  overline,
  title,
  headerAccessory,
  children,
}: TabScreenProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="label" color="textSecondary">
            {overline}
          </AppText>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
        </View>
        {headerAccessory}
        <IconButton
          label="Settings"
          icon="cog-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
