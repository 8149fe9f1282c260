import type { InfiniteData, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from './apiClient';
import type { TransferOption } from './apiTransport';
import type { ApiSchemas, CommunityWorld, Creator, WorldFile } from './apiTypes';
import { COMMUNITY_QUERY_KEY } from './queryClient';

export const WORLD_LIST_KEY = [...COMMUNITY_QUERY_KEY, 'worldList'];
export const WORLD_KEY = [...COMMUNITY_QUERY_KEY, 'world'];
export const CREATOR_KEY = [...COMMUNITY_QUERY_KEY, 'creator'];

export type WorldTab = 'staff' | 'new' | 'top';
export type WorldListSource =
  | { readonly kind: 'tab'; readonly tab: WorldTab; readonly search: string }
  | { readonly kind: 'creator'; readonly creatorId: string }
  | { readonly kind: 'own' };
/** A `code` is sent as the user gave it: the server finds it in any case, or inside a link. */
export type WorldAddress = { readonly worldId: string } | { readonly code: string };

type WorldPage = ApiSchemas['WorldPage'];
export type WorldPages = InfiniteData<WorldPage, string>;

async function fetchWorldPage(
  apiClient: ApiClient,
  source: WorldListSource,
  cursor: string,
): Promise<WorldPage> {
  switch (source.kind) {
    case 'tab': {
      const query = { cursor, tab: source.tab, search: source.search || undefined };
      return apiClient.callPublic((client) => client.GET('/worlds', { params: { query } }));
    }
    case 'creator': {
      const params = { path: { id: source.creatorId }, query: { cursor } };
      return apiClient.callPublic((client) => client.GET('/creators/{id}/worlds', { params }));
    }
    case 'own': {
      const page = await apiClient.callIfSignedIn((client) =>
        client.GET('/me/worlds', { params: { query: { cursor } } }),
      );
      return page ?? { worlds: [], nextCursor: null };
    }
  }
}

/** A world whose like count changed between two pages of Top can be in both. */
function listDistinctWorlds({ pages }: WorldPages): CommunityWorld[] {
  const worlds = pages.flatMap((page) => page.worlds);
  return [...new Map(worlds.map((world) => [world.id, world])).values()];
}

export function createWorldListQuery(
  apiClient: ApiClient,
  source: WorldListSource,
): UseInfiniteQueryOptions<WorldPage, Error, CommunityWorld[], unknown[], string> {
  return {
    queryKey: [...WORLD_LIST_KEY, source],
    queryFn: ({ pageParam }) => fetchWorldPage(apiClient, source, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: listDistinctWorlds,
  };
}

export function fetchWorld(apiClient: ApiClient, address: WorldAddress): Promise<CommunityWorld> {
  return apiClient.callPublic((client) =>
    'code' in address
      ? client.GET('/codes/{code}', { params: { path: { code: address.code } } })
      : client.GET('/worlds/{id}', { params: { path: { id: address.worldId } } }),
  );
}

export function createWorldQuery(
  apiClient: ApiClient,
  address: WorldAddress,
): UseQueryOptions<CommunityWorld> {
  return { queryKey: [...WORLD_KEY, address], queryFn: () => fetchWorld(apiClient, address) };
}

export function createCreatorQuery(apiClient: ApiClient, id: string): UseQueryOptions<Creator> {
  return {
    queryKey: [...CREATOR_KEY, id],
    queryFn: () =>
      apiClient.callPublic((client) => client.GET('/creators/{id}', { params: { path: { id } } })),
  };
}

export async function fetchWorldZip(
  apiClient: ApiClient,
  { id, fileByteLength }: WorldFile,
): Promise<Uint8Array> {
  const buffer = await apiClient.callAnonymous(async (client) => {
    const result = await client.GET('/worlds/{id}/file', {
      params: { path: { id } },
      parseAs: 'arrayBuffer',
      ...({ transferByteCount: fileByteLength } satisfies TransferOption),
    });
    // On Android, Expo's `fetch` resolves an interrupted body with the bytes that have arrived.
    if (result.response.ok && result.data?.byteLength !== fileByteLength) {
      throw new Error(`Expected ${fileByteLength} bytes, received ${result.data?.byteLength ?? 0}`);
    }
    return result;
  });
  return new Uint8Array(buffer);
}
