import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from '../../../server/src/app.js';
import { createDailyRules } from '../../../server/src/challenge/dailyRules.js';
import { getUtcDate } from '../../../server/src/challenge/dates.js';
import type { AppDependencies } from '../../../server/src/dependencies.js';
import { createLogger } from '../../../server/src/logger.js';
import { UNREACHABLE_RATE_LIMITS } from '../rateLimits';
import { createChallengeDraft, createSeedDraft } from './seedDrafts';
import { SEED_WORLDS } from './seedWorlds';
import { CREATOR_NAMES, getTestDeviceId, MODERATOR_NAME } from './testLogins';
import { createUploadForm } from './uploadForm';

const FAN_COUNT = Math.max(...SEED_WORLDS.map(({ likes }) => likes));

interface Session {
  token: string;
  me: { id: string };
}

class SeedClient {
  constructor(private readonly baseUrl: string) {}

  async sendRequest(
    method: string,
    path: string,
    body: object,
    headers: Record<string, string> = {},
  ): Promise<unknown> {
    const response = await fetch(
      `${this.baseUrl}${path}`,
      body instanceof FormData
        ? { method, headers, body }
        : {
            method,
            headers: { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
          },
    );
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  async registerCreator(displayName: string): Promise<Session> {
    const deviceId = getTestDeviceId(displayName);
    const session = (await this.sendRequest('POST', '/auth/device', { deviceId })) as Session;
    await this.sendRequest('PATCH', '/me', { displayName }, getHeaders(session));
    return session;
  }
}

function getHeaders({ token }: Session): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

async function sendSeedData(client: SeedClient, dependencies: AppDependencies): Promise<void> {
  const { moderationRepository, worldRepository, getCurrentTime } = dependencies;
  const moderator = await client.registerCreator(MODERATOR_NAME);
  await moderationRepository.setModerator(moderator.me.id, true);
  const creators = await Promise.all(CREATOR_NAMES.map((name) => client.registerCreator(name)));
  const fans: Session[] = [];
  while (fans.length < FAN_COUNT) {
    fans.push(await client.registerCreator(`Fan ${fans.length + 1}`));
  }

  for (const [index, world] of SEED_WORLDS.entries()) {
    const { title, tags, likes, isStaffPick = false } = world;
    const fields = { title, tags, visibility: 'listed', acceptsRules: 'true' };
    const form = await createUploadForm(createSeedDraft(world), fields);
    const { id } = (await client.sendRequest('POST', '/worlds', form, {
      ...getHeaders(creators[index % creators.length]),
      'Idempotency-Key': `seed-world-${index}`,
    })) as { id: string };
    await moderationRepository.setStaffPick(id, isStaffPick);
    for (const fan of fans.slice(0, likes)) {
      await worldRepository.setLike(id, fan.me.id, true);
    }
  }

  const rules = createDailyRules(getUtcDate(getCurrentTime()));
  for (const [index, creator] of creators.entries()) {
    const draft = createChallengeDraft(rules, CREATOR_NAMES[index], index);
    const form = await createUploadForm(draft);
    await client.sendRequest('POST', '/challenge/submit', form, getHeaders(creator));
  }
}

/**
 * Publishes the seed worlds and enters today's challenge through a private instance of the API, so
 * that the data passes every check. A second run adds no duplicates.
 */
export async function seedCommunity(dependencies: AppDependencies): Promise<void> {
  const config = { ...dependencies.config, hourlyRateLimits: UNREACHABLE_RATE_LIMITS };
  const app = createApp({ ...dependencies, config, logger: createLogger('error') });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    const { port } = server.address() as AddressInfo;
    await sendSeedData(new SeedClient(`http://127.0.0.1:${port}`), dependencies);
  } finally {
    server.close();
  }
}
