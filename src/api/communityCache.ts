import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { CommunityWorld } from './apiTypes';
import { CREATOR_KEY, WORLD_KEY, WORLD_LIST_KEY, type WorldPages } from './communityQueries';
import { COMMUNITY_QUERY_KEY, invalidateAfterBlockChange } from './queryClient';

function updateLists(
  queryClient: QueryClient,
  update: (worlds: CommunityWorld[]) => CommunityWorld[],
): void {
  queryClient.setQueriesData<WorldPages>(
    { queryKey: WORLD_LIST_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, worlds: update(page.worlds) })),
      },
    // Without this, the write would make a list that is due for a reload count as fresh.
    { updatedAt: 0 },
  );
}

/** Stores `world` as stale, so that its screen shows at once and then reloads. */
export function cacheWorld(queryClient: QueryClient, world: CommunityWorld): void {
  queryClient.setQueryData([...WORLD_KEY, { worldId: world.id }], world, { updatedAt: 0 });
}

export function updateCachedWorld(
  queryClient: QueryClient,
  worldId: string,
  changes: Partial<CommunityWorld>,
): void {
  const update = (world: CommunityWorld): CommunityWorld =>
    world.id === worldId ? { ...world, ...changes } : world;
  updateLists(queryClient, (worlds) => worlds.map(update));
  queryClient.setQueriesData<CommunityWorld>({ queryKey: WORLD_KEY }, (world) =>
    world?.id === worldId ? update(world) : undefined,
  );
  void queryClient.invalidateQueries({ queryKey: CREATOR_KEY });
}

/** Takes worlds out of the cache at once, so that they stay gone even if a reload fails. */
async function removeWorlds(
  queryClient: QueryClient,
  isRemoved: (world: CommunityWorld) => boolean,
): Promise<void> {
  // A response that is on its way could bring them back.
  await queryClient.cancelQueries({ queryKey: COMMUNITY_QUERY_KEY });
  updateLists(queryClient, (worlds) => worlds.filter((world) => !isRemoved(world)));
  void queryClient.resetQueries({
    queryKey: WORLD_KEY,
    predicate: ({ state }) => state.data !== undefined && isRemoved(state.data as CommunityWorld),
  });
}

export function reloadCommunity(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
}

export async function removeCachedWorld(queryClient: QueryClient, worldId: string): Promise<void> {
  await removeWorlds(queryClient, (world) => world.id === worldId);
  reloadCommunity(queryClient);
}

export async function removeCachedCreator(
  queryClient: QueryClient,
  creatorId: string,
): Promise<void> {
  await removeWorlds(queryClient, (world) => world.creatorId === creatorId);
  void queryClient.resetQueries({ queryKey: [...CREATOR_KEY, creatorId] });
  void invalidateAfterBlockChange(queryClient);
}

/** A reload fetches every cached page, so a pull to refresh drops all but the first. */
export function keepFirstPage(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryData<WorldPages>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
