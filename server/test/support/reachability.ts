import type { CommunityWorld } from '../../src/worlds/worldSchema.js';
import type { TestApi } from './api.js';
import type { ApiClient } from './apiClient.js';

/** The routes that take the caller's blocks into account. */
const PERSONAL_ROUTES = [
  'new',
  'top',
  'staff',
  'search',
  'creatorWorlds',
  'detail',
  'code',
  'like',
];
export const PUBLIC_ROUTES = ['sharePage', 'file', 'thumbnail'];
export const ALL_ROUTES = [...PERSONAL_ROUTES, ...PUBLIC_ROUTES];

export async function publishStaffPick(api: TestApi) {
  const owner = await api.register();
  const world = await owner.publishWorld();
  await api.moderate('pick', world.code);
  return { owner, world };
}

/** Returns the names of the routes through which `client` reaches a staff pick. */
export async function listReachingRoutes(client: ApiClient, world: CommunityWorld) {
  const { id, code, creatorId } = world;
  const listUrls = {
    new: '/worlds?tab=new',
    top: '/worlds?tab=top',
    staff: '/worlds?tab=staff',
    search: '/worlds?search=pirate',
    creatorWorlds: `/creators/${creatorId}/worlds`,
  };
  const requests = {
    detail: `GET /worlds/${id}`,
    code: `GET /codes/${code}`,
    like: `POST /worlds/${id}/like`,
    sharePage: `GET /w/${code}`,
    file: `GET /worlds/${id}/file`,
    thumbnail: `GET /worlds/${id}/thumbnail`,
  };

  const routeNames: string[] = [];
  for (const [name, url] of Object.entries(listUrls)) {
    if (JSON.stringify((await client.send(`GET ${url}`)).body).includes(id)) {
      routeNames.push(name);
    }
  }
  for (const [name, request] of Object.entries(requests)) {
    if ((await client.getStatus(request)) !== 404) {
      routeNames.push(name);
    }
  }
  return routeNames;
}
