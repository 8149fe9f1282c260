import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Keeps the height constant while the content is filtered. */
  isFullHeight?: boolean;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel at the bottom of its parent, over a backdrop that closes it. */
export function SheetPanel({
  title,
  onClose,
  isFullHeight,
  header,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, isFullHeight && styles.fullHeightPanel]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="stackTitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" color="textSecondary" onPress={onClose} />
        </View>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    maxHeight: '86%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeightPanel: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: sizes.screenMargin,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  footer: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
