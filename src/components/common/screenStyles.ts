import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';

export const screenStyles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
});
