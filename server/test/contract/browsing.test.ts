import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { WorldPage } from '../../src/worlds/worldSchema.js';
import { describeContract, type TestApi } from '../support/api.js';
import { expectError, type ApiClient } from '../support/apiClient.js';

/** Publishes One to Five in this order. Two has two likes, and Four has one. */
async function publishFiveWorlds(api: TestApi) {
  const [creator, fan] = [await api.register(), await api.register()];
  const ids: Record<string, string> = {};
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    ids[title] = (await creator.publishWorld({ title })).id;
  }
  const getId = (title: string) => ids[title] ?? '';
  await creator.call(`POST /worlds/${getId('Two')}/like`);
  await fan.call(`POST /worlds/${getId('Two')}/like`);
  await fan.call(`POST /worlds/${getId('Four')}/like`);
  return { creator, getId };
}

async function listPages(client: ApiClient, url: string): Promise<string[]> {
  const pages: string[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: WorldPage = await client.call(`GET ${url}&cursor=${cursor}`);
    pages.push(page.worlds.map(({ title }) => title).join(' '));
    cursor = page.nextCursor;
  }
  return pages;
}

describeContract((startApi) => {
  describe('GET /worlds', () => {
    it.each([
      ['new', ['Five Four', 'Three Two', 'One']],
      ['top', ['Two Four', 'Five Three', 'One']],
      ['staff', ['One Five', 'Two Three']],
    ])('pages the %s tab', async (tab, expectedPages) => {
      const api = await startApi();
      const { getId } = await publishFiveWorlds(api);
      for (const title of ['Three', 'Two', 'Five', 'One']) {
        await api.moderate('pick', getId(title));
      }

      expect(await listPages(api.guest, `/worlds?tab=${tab}&limit=2`)).toEqual(expectedPages);
    });

    it('continues a page after worlds were added and removed', async () => {
      const api = await startApi();
      const { creator, getId } = await publishFiveWorlds(api);
      const { nextCursor } = await api.guest.call<WorldPage>('GET /worlds?limit=2');
      await creator.publishWorld({ title: 'Six' });
      await creator.call(`DELETE /worlds/${getId('Four')}`);

      expect(await api.guest.listTitles(`/worlds?cursor=${String(nextCursor)}`)).toEqual([
        'Three',
        'Two',
        'One',
      ]);
    });

    it('searches titles and tags for every word, literally, in any case and without accents', async () => {
      const api = await startApi();
      const creator = await api.register();
      await creator.publishWorld({ title: 'Île Perdue', tags: 'ocean' });
      await creator.publishWorld({ title: '100% Ocean' });
      await creator.publishWorld({ title: '日本の島々' });
      const search = (text: string) =>
        api.guest.listTitles(`/worlds?search=${encodeURIComponent(text)}`);

      expect(await search('#OCEAN')).toEqual(['100% Ocean', 'Île Perdue']);
      expect(await search(' cean  ile\0')).toEqual(['Île Perdue']);
      expect(await search('il pe')).toEqual(['Île Perdue']);
      expect(await search('島')).toEqual(['日本の島々']);
      expect(await search('島々 日本')).toEqual(['日本の島々']);
      expect(await search('%')).toEqual(['100% Ocean']);
      for (const text of ['_', '\\', "' OR 1=1 --"]) {
        expect(await search(text)).toEqual([]);
      }
    });

    it.each([
      ['new', ['Five', 'Four']],
      ['top', ['Four', 'Five']],
    ])('pages a search in the %s tab', async (tab, expectedPages) => {
      const api = await startApi();
      await publishFiveWorlds(api);

      expect(await listPages(api.guest, `/worlds?tab=${tab}&search=f&limit=1`)).toEqual(
        expectedPages,
      );
    });

    it.each(['tab=old', 'cursor=abc', 'limit=51', 'tab=new&tab=top'])(
      'refuses %s',
      async (query) => {
        const { guest } = await startApi();

        expectError(await guest.send(`GET /worlds?${query}`), 'invalid_request');
      },
    );
  });

  describe('GET /creators/{id}', () => {
    it('counts the listed worlds and their likes', async () => {
      const api = await startApi();
      const { creator, getId } = await publishFiveWorlds(api);
      await creator.publishWorld({ visibility: 'unlisted' });
      await api.moderate('hide', getId('Four'));

      expect(await api.guest.call(`GET /creators/${creator.id}`)).toMatchObject({
        worldCount: 4,
        likes: 2,
        isMine: false,
      });
    });

    it("pages that creator's worlds only", async () => {
      const api = await startApi();
      const { creator } = await publishFiveWorlds(api);
      await (await api.register()).publishWorld();

      expect(await listPages(api.guest, `/creators/${creator.id}/worlds?limit=3`)).toEqual([
        'Five Four Three',
        'Two One',
      ]);
    });
  });

  it.each([randomUUID(), 'not-an-id', '%zz'])('answers not_found for the id %s', async (id) => {
    const client = await (await startApi()).register();
    const getPaths = [
      `worlds/${id}`,
      `worlds/${id}/file`,
      `creators/${id}`,
      `creators/${id}/worlds`,
    ];

    for (const request of [...getPaths.map((path) => `GET /${path}`), `POST /worlds/${id}/like`]) {
      expectError(await client.send(request), 'not_found');
    }
  });

  describe('likes', () => {
    it('count each creator once, also when they arrive at once', async () => {
      const api = await startApi();
      const { id } = await (await api.register()).publishWorld();
      const fans = await api.registerMany(6);

      await Promise.all([...fans, ...fans].map((fan) => fan.call(`POST /worlds/${id}/like`)));

      expect(await api.guest.call(`GET /worlds/${id}`)).toMatchObject({ likes: 6, isLiked: false });
      expect(await fans[0]?.call(`GET /worlds/${id}`)).toMatchObject({ likes: 6, isLiked: true });
    });

    it('are withdrawn once, however often that is asked', async () => {
      const api = await startApi();
      const [owner, fan] = [await api.register(), await api.register()];
      const path = `/worlds/${(await owner.publishWorld()).id}/like`;
      await owner.call(`POST ${path}`);

      expect(await fan.call(`POST ${path}`)).toEqual({ likes: 2, isLiked: true });
      expect(await fan.call(`DELETE ${path}`)).toEqual({ likes: 1, isLiked: false });
      expect(await fan.call(`DELETE ${path}`)).toEqual({ likes: 1, isLiked: false });
    });
  });

  describe('share codes', () => {
    it('are found in lower case, with spaces, and inside a link', async () => {
      const api = await startApi();
      const { id, code, shareUrl } = await (await api.register()).publishWorld();

      for (const text of [
        code.toLowerCase(),
        ` ${code.slice(0, 3)} ${code.slice(3)} `,
        `See ${shareUrl}!`,
      ]) {
        expect(await api.guest.call(`GET /codes/${encodeURIComponent(text)}`)).toMatchObject({
          id,
        });
      }
    });

    it.each(['ABCDEF', 'nonsense'])('give "Code not found" for %s', async (code) => {
      const { guest } = await startApi();

      expectError(await guest.send(`GET /codes/${code}`), 'not_found', {
        message: 'Code not found',
      });
    });

    it('have a page with the thumbnail and a link to the app', async () => {
      const api = await startApi();
      const { code, thumbUrl } = await (await api.register()).publishWorld();

      const page = String(await api.guest.call<Buffer>(`GET /w/${code.toLowerCase()}`));

      expect(page).toContain(`<img src="${thumbUrl}"`);
      expect(page).toContain(`<a href="terraquill://w/${code}">Open in app</a>`);
    });

    it("keep users' text as text in the page", async () => {
      const api = await startApi();
      const creator = await api.register();
      await creator.call('PATCH /me', { displayName: '<script>' });
      const { code } = await creator.publishWorld({ title: '"><script>alert(1)' });

      const page = String(await api.guest.call<Buffer>(`GET /w/${code}`));

      expect(page).toContain('&quot;&gt;&lt;script&gt;alert(1)');
      expect(page).not.toContain('<script');
    });

    it('have a page that says when a code is unknown', async () => {
      const { status, body } = await (await startApi()).guest.send<Buffer>('GET /w/ABCDEF');

      expect(status).toBe(404);
      expect(String(body)).toContain('<h1>Code not found</h1>');
    });
  });
});
