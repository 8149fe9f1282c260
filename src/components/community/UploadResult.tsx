import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { cacheWorld } from '../../api/communityCache';
import type { RootNavigation } from '../../navigation/routes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { screenStyles } from '../common/screenStyles';
import { Section } from '../common/Section';
import { StackScreen } from '../common/StackScreen';
import { ShareCodeCard } from './ShareCodeCard';
import { useShareLink } from './useShareLink';
import { WorldPicture } from './WorldPicture';

export function UploadResult({ world }: { world: CommunityWorld }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const shareLink = useShareLink();
  const isListed = world.visibility === 'listed';

  function showWorld(): void {
    cacheWorld(queryClient, world);
    navigation.replace('CommunityWorld', { worldId: world.id });
  }

  const footer = (
    <ButtonRow>
      <Button label="View world" variant="secondary" onPress={showWorld} />
      <Button label="Send link" icon="share-variant-outline" onPress={() => shareLink(world)} />
    </ButtonRow>
  );

  return (
    <StackScreen title={isListed ? 'Published' : 'Ready to share'} footer={footer}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Card>
          <WorldPicture world={world} aspectRatio={1.7} hasBadge />
        </Card>
        <Banner
          tone="success"
          title={world.title}
          text={
            isListed
              ? 'It is in Community now, under New.'
              : 'Only people with the code can open it.'
          }
        />
        <Section title="Code and link">
          <ShareCodeCard world={world} />
        </Section>
      </ScrollView>
    </StackScreen>
  );
}
