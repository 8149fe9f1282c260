import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { CommunityWorld } from '../../api/apiTypes';
import { cacheWorld } from '../../api/communityCache';
import type { RootNavigation } from '../../navigation/routes';

export function useOpenWorld(): (world: CommunityWorld) => void {
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  return (world) => {
    cacheWorld(queryClient, world);
    navigation.navigate('CommunityWorld', { worldId: world.id });
  };
}
