import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { hasErrorCode } from '../../api/apiErrors';
import { createWorldQuery, type WorldAddress } from '../../api/communityQueries';
import { useServices } from '../../hooks/useAppContext';
import { IconButton } from '../common/IconButton';
import { RetryBanner } from '../common/RetryBanner';
import { screenStyles } from '../common/screenStyles';
import { Section } from '../common/Section';
import { StackScreen } from '../common/StackScreen';
import { CODE_NOT_FOUND, WORLD_NOT_FOUND } from './communityLabels';
import { PendingContent } from './PendingContent';
import { ShareCodeCard } from './ShareCodeCard';
import { useShareLink } from './useShareLink';
import { WorldActions } from './WorldActions';
import { WorldFooter } from './WorldFooter';
import { WorldOverview } from './WorldOverview';

interface WorldDetailProps {
  address: WorldAddress;
  downloadedProjectId?: string;
}

export function WorldDetail({ address, downloadedProjectId }: WorldDetailProps): ReactElement {
  const query = useQuery(createWorldQuery(useServices().apiClient, address));
  const shareLink = useShareLink();
  const world = query.data;

  if (!world || hasErrorCode(query.error, 'not_found')) {
    return (
      <StackScreen title="World">
        <PendingContent
          query={query}
          notFound={'code' in address ? CODE_NOT_FOUND : WORLD_NOT_FOUND}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="World"
      headerAccessory={
        <IconButton
          label="Send link"
          icon="share-variant-outline"
          onPress={() => shareLink(world)}
        />
      }
      footer={<WorldFooter world={world} downloadedProjectId={downloadedProjectId} />}
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        {!query.isFetching && (
          <RetryBanner error={query.error} onRetry={() => void query.refetch()} />
        )}
        <WorldOverview world={world} />
        <Section title="Code and link">
          <ShareCodeCard world={world} />
        </Section>
        <WorldActions world={world} />
      </ScrollView>
    </StackScreen>
  );
}
