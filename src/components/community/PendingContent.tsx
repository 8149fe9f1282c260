import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/apiErrors';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ErrorState } from '../common/ErrorState';
import { RetryBanner } from '../common/RetryBanner';
import { Skeleton } from '../common/Skeleton';

interface PendingContentProps {
  query: UseQueryResult;
  /** What to say when the server has no such thing. */
  notFound: { title: string; message: string };
}

/** Fills a screen whose query is loading, has failed, or has found nothing. */
export function PendingContent({ query, notFound }: PendingContentProps): ReactElement {
  const navigation = useNavigation();
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ErrorState {...notFound} action={{ label: 'Go back', onPress: () => navigation.goBack() }} />
    );
  }
  if (query.error) {
    return (
      <View style={styles.content}>
        <RetryBanner error={query.error} onRetry={() => void query.refetch()} />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.content}>
      <Skeleton style={styles.picture} />
      <Skeleton style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin },
  picture: { width: '100%', aspectRatio: 1, borderRadius: radii.card },
  line: { width: '70%', height: spacing.xl, borderRadius: radii.badge },
});
