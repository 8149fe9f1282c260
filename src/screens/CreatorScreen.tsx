import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../api/apiErrors';
import { createCreatorQuery } from '../api/communityQueries';
import { Banner } from '../components/common/Banner';
import { StackScreen } from '../components/common/StackScreen';
import { CommunityWorldList } from '../components/community/CommunityWorldList';
import { CreatorHeader } from '../components/community/CreatorHeader';
import { PendingContent } from '../components/community/PendingContent';
import { useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { sizes } from '../theme/tokens';

const CREATOR_NOT_FOUND = {
  title: 'Creator not available',
  message: 'Their account is gone, or you blocked them.',
};

export function CreatorScreen({ route }: RootScreenProps<'Creator'>): ReactElement {
  const { creatorId } = route.params;
  const query = useQuery(createCreatorQuery(useServices().apiClient, creatorId));
  const creator = query.data;

  if (!creator || hasErrorCode(query.error, 'not_found')) {
    return (
      <StackScreen isWide title="Creator">
        <PendingContent query={query} notFound={CREATOR_NOT_FOUND} />
      </StackScreen>
    );
  }
  const emptyText = creator.isMine
    ? 'Nothing here yet. Open a world’s menu in My Worlds and choose Publish or Share.'
    : `${creator.creatorName} has not published a world yet.`;
  return (
    <StackScreen isWide title={creator.isMine ? 'Your page' : 'Creator'}>
      <CommunityWorldList
        source={creator.isMine ? { kind: 'own' } : { kind: 'creator', creatorId }}
        maximumWidth={sizes.maximumWideContentWidth}
        header={<CreatorHeader creator={creator} />}
        emptyContent={<Banner tone="info" text={emptyText} />}
      />
    </StackScreen>
  );
}
