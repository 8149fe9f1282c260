import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { describeContract, START_TIME } from '../support/api.js';
import { expectError } from '../support/apiClient.js';
import { createSave, createWorldZip, WORLD_ZIP } from '../support/worldZip.js';

describeContract((startApi) => {
  describe('POST /worlds', () => {
    it('returns the world with a code, its URLs and the facts of its save', async () => {
      const creator = await (await startApi()).register();
      const file = await createWorldZip(createSave({ kingdomCount: 3 }));

      const { status, body } = await creator.sendWorld({ file, tags: '#Islands, sea,islands,' });

      expect(status).toBe(201);
      expect(body.code).toMatch(/^[A-HJ-NP-Z]{6}$/);
      expect(body).toMatchObject({
        title: 'Pirate Keys',
        tags: ['islands', 'sea'],
        creatorId: creator.id,
        isMine: true,
        likes: 0,
        width: 64,
        height: 64,
        kingdomCount: 3,
        fileByteLength: file.length,
        shareUrl: `https://terraquill.test/w/${body.code}`,
        fileUrl: `https://terraquill.test/worlds/${body.id}/file`,
        thumbUrl: `https://terraquill.test/worlds/${body.id}/thumbnail`,
        createdAt: START_TIME,
      });
    });

    it('stores the files under names of its own', async () => {
      const api = await startApi();

      const { id } = await (await api.register()).publishWorld();

      expect(await api.listFiles()).toEqual([`${id}.png`, `${id}.zip`]);
    });

    it('shares an unlisted world by its code only', async () => {
      const api = await startApi();
      const creator = await api.register();

      const world = await creator.publishWorld({
        visibility: 'unlisted',
        title: undefined,
        acceptsRules: undefined,
      });

      expect(await api.guest.call(`GET /codes/${world.code}`)).toMatchObject({ id: world.id });
      expect(await creator.listTitles('/me/worlds')).toEqual(['Shared world']);
      for (const url of ['/worlds', '/worlds?search=shared', `/creators/${creator.id}/worlds`]) {
        expect(await creator.listTitles(url)).toEqual([]);
      }
    });

    it.each([
      [{ title: 'ab' }, 'title', 'A title has 3 to 40 characters.'],
      [{ title: 'a'.repeat(41) }, 'title', 'A title has 3 to 40 characters.'],
      [{ title: undefined }, 'title', 'Give the world a title.'],
      [{ title: 'Fuck Island' }, 'title', 'That title has a word that is not allowed here.'],
      [{ tags: 'sea,shit' }, 'tags', 'That tag has a word that is not allowed here.'],
      [{ tags: 'aa,bb,cc,dd,ee,ff' }, 'tags', 'A world has at most 5 tags.'],
      [{ acceptsRules: 'false' }, 'acceptsRules', 'Accept the community rules to publish.'],
      [{ file: undefined }, 'file', 'The world file is missing.'],
      [{ thumbnail: 'thumbnail.png' }, 'thumbnail', 'The thumbnail is missing.'],
    ])('refuses %j and keeps no file', async (fields, field, message) => {
      const api = await startApi();

      const response = await (await api.register()).sendWorld(fields);

      expectError(response, 'invalid_request', { field, message });
      expect(await api.listFiles()).toEqual([]);
    });

    it('requires an idempotency key', async () => {
      const creator = await (await startApi()).register();

      expectError(await creator.sendWorld({}, ''), 'invalid_request', { field: 'idempotency-key' });
    });

    it('gives the same world to a retry', async () => {
      const api = await startApi();
      const creator = await api.register();
      const key = randomUUID();
      const first = await creator.sendWorld({}, key);

      expect((await creator.sendWorld({}, key)).body).toEqual(first.body);
      expect(await api.listFiles()).toHaveLength(2);
    });

    it('gives the same world to simultaneous retries', async () => {
      const api = await startApi();
      const creator = await api.register();
      const key = randomUUID();

      const responses = await Promise.all([1, 2, 3, 4].map(() => creator.sendWorld({}, key)));

      expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
      expect(new Set(responses.map(({ body }) => body.code)).size).toBe(1);
      expect(await api.listFiles()).toHaveLength(2);
    });

    it('keeps the keys of different creators apart', async () => {
      const api = await startApi();
      const key = randomUUID();

      for (const creator of await api.registerMany(2)) {
        expect((await creator.sendWorld({}, key)).body.creatorId).toBe(creator.id);
      }
    });

    it('draws another code when one is taken', async () => {
      const api = await startApi();
      const creator = await api.register();
      const { code } = await creator.publishWorld();
      const { worldRepository } = api.dependencies;
      const insertWorld = worldRepository.insertWorld.bind(worldRepository);
      vi.spyOn(worldRepository, 'insertWorld').mockImplementationOnce((world) =>
        insertWorld({ ...world, code }),
      );

      expect((await creator.publishWorld()).code).not.toBe(code);
    });

    it('leaves no file when the database fails, and then accepts the retry', async () => {
      const api = await startApi();
      const creator = await api.register();
      const key = randomUUID();
      vi.spyOn(api.dependencies.worldRepository, 'insertWorld').mockRejectedValueOnce(new Error());

      expectError(await creator.sendWorld({}, key), 'internal_error');
      expect(await api.listFiles()).toEqual([]);
      expect((await creator.sendWorld({}, key)).status).toBe(201);
    });

    it('leaves no row or file when the second file cannot be written', async () => {
      const api = await startApi();
      const creator = await api.register();
      const { fileStore } = api.dependencies;
      const writeFile = fileStore.writeFile.bind(fileStore);
      vi.spyOn(fileStore, 'writeFile')
        .mockImplementationOnce(writeFile)
        .mockRejectedValueOnce(new Error());

      expectError(await creator.sendWorld(), 'internal_error');
      expect(await creator.listTitles('/me/worlds')).toEqual([]);
      expect(await api.listFiles()).toEqual([]);
    });
  });

  describe('world files', () => {
    it('give a guest the zip that was uploaded', async () => {
      const api = await startApi();
      const { id, code } = await (await api.register()).publishWorld();

      const { body, headers } = await api.guest.send(`GET /worlds/${id}/file`);

      expect(body).toEqual(WORLD_ZIP);
      expect(headers.get('Content-Disposition')).toContain(`terraquill-${code}.zip`);
    });

    it('can be embedded by another origin, and are revalidated by a cache', async () => {
      const api = await startApi();
      const { id } = await (await api.register()).publishWorld();

      const { headers } = await api.guest.send(`GET /worlds/${id}/thumbnail`);
      const revalidation = await fetch(`${api.guest.baseUrl}/worlds/${id}/thumbnail`, {
        headers: { 'If-None-Match': headers.get('ETag') ?? '', 'Cache-Control': 'max-age=0' },
      });

      expect(headers.get('Cross-Origin-Resource-Policy')).toBe('cross-origin');
      expect(headers.get('Cache-Control')).toBe('no-cache');
      expect(revalidation.status).toBe(304);
    });
  });

  describe('DELETE /worlds/{id}', () => {
    it('removes the world, its code and its files', async () => {
      const api = await startApi();
      const creator = await api.register();
      const world = await creator.publishWorld();
      await creator.call(`POST /worlds/${world.id}/like`);

      await creator.call(`DELETE /worlds/${world.id}`);

      expect(await creator.getStatus(`GET /codes/${world.code}`)).toBe(404);
      expect(await creator.getStatus(`DELETE /worlds/${world.id}`)).toBe(404);
      expect(await api.listFiles()).toEqual([]);
    });

    it("refuses another creator's world", async () => {
      const api = await startApi();
      const world = await (await api.register()).publishWorld();

      expectError(await (await api.register()).send(`DELETE /worlds/${world.id}`), 'forbidden');
      expect(await api.guest.listTitles()).toEqual([world.title]);
    });
  });
});
