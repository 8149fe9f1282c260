import type { CommunityWorld } from '../../src/api/apiTypes';
import { FAKE_SERVER_URL, type FakeApiServer } from './fakeApiServer';

export function createCommunityWorld(
  id: string,
  overrides: Partial<CommunityWorld> = {},
): CommunityWorld {
  return {
    id,
    code: 'ABCDEF',
    shareUrl: `${FAKE_SERVER_URL}/w/ABCDEF`,
    title: id,
    tags: ['islands'],
    creatorId: 'coral',
    creatorName: 'Coral',
    likes: 5,
    isLiked: false,
    isMine: false,
    staffPick: false,
    hidden: false,
    visibility: 'listed',
    width: 64,
    height: 64,
    kingdomCount: 0,
    modNames: [],
    fileUrl: `${FAKE_SERVER_URL}/worlds/${id}/file`,
    fileByteLength: 1000,
    thumbUrl: `${FAKE_SERVER_URL}/worlds/${id}/thumbnail`,
    createdAt: '2027-01-05T12:00:00.000Z',
    ...overrides,
  };
}

/** Answers every list with `worlds`, and the detail, like and unlike routes of each. */
export function serveWorlds(server: FakeApiServer, worlds: CommunityWorld[]) {
  server.setRoute('GET /worlds', () => ({ worlds, nextCursor: null }));
  for (const world of worlds) {
    const { id, likes } = world;
    server.setRoute(`GET /worlds/${id}`, () => world);
    server.setRoute(`POST /worlds/${id}/like`, () => ({ likes: likes + 1, isLiked: true }));
    server.setRoute(`DELETE /worlds/${id}/like`, () => ({ likes, isLiked: false }));
  }
}
