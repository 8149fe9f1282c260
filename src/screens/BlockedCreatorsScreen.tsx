import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BLOCKS_QUERY_KEY } from '../api/queryClient';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { RetryBanner } from '../components/common/RetryBanner';
import { RowList } from '../components/common/RowList';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { Skeleton } from '../components/common/Skeleton';
import { StackScreen } from '../components/common/StackScreen';
import { StateSymbol } from '../components/common/StateSymbol';
import { BlockedCreatorRow } from '../components/settings/BlockedCreatorRow';
import { useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { radii } from '../theme/tokens';

export function BlockedCreatorsScreen({
  navigation,
}: RootScreenProps<'BlockedCreators'>): ReactElement {
  const { apiClient } = useServices();
  const { data, error, isPending, isFetching, refetch } = useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: () => apiClient.callIfSignedIn((client) => client.GET('/blocks')),
  });

  return (
    <StackScreen title="Blocked creators">
      {data === null || data?.creators.length === 0 ? (
        <EmptyState
          illustration={<StateSymbol icon="account-check-outline" color="info" />}
          title="Nobody is blocked"
          message="Block a creator from one of their worlds to hide everything they publish."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <ScrollColumn onRefresh={refetch}>
          {!isFetching && <RetryBanner error={error} onRetry={() => void refetch()} />}
          {isPending && <Skeleton style={styles.skeleton} />}
          {data && (
            <>
              <AppText color="textSecondary">
                You don’t see their worlds or scores. They aren’t told.
              </AppText>
              <RowList>
                {data.creators.map((creator) => (
                  <BlockedCreatorRow key={creator.id} creator={creator} />
                ))}
              </RowList>
            </>
          )}
        </ScrollColumn>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 160, borderRadius: radii.card } });
