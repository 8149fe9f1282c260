import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** A count for the `headerAccessory` of a `StackScreen`. */
export function HeaderCount({
  text,
  isAtLimit,
}: {
  text: string;
  isAtLimit?: boolean;
}): ReactElement {
  return (
    <AppText variant="label" color={isAtLimit ? 'accent' : 'textSecondary'} style={styles.count}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ count: { marginHorizontal: spacing.md } });
