import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackScreenProps {
  title: string;
  /** A button or a short label at the right of the title. */
  headerAccessory?: ReactNode;
  /** The content of a bar at the bottom, which rises with the keyboard. */
  footer?: ReactNode;
  /** Gives a map or a gallery more of a tablet's width than a form has. */
  isWide?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  headerAccessory,
  footer,
  isWide,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, isWide && styles.wideColumn]}>
        <View style={styles.header}>
          <IconButton label="Back" icon="chevron-left" onPress={() => navigation.goBack()} />
          <AppText role="heading" variant="stackTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {headerAccessory}
        </View>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maximumContentWidth },
  wideColumn: { maxWidth: sizes.maximumWideContentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
  footer: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
