import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { deleteAbandonedFiles } from '../../src/files/cleanup.js';
import { createTemporaryFileName } from '../../src/uploads/temporaryFiles.js';
import { describeContract, type TestApi } from '../support/api.js';
import { expectError } from '../support/apiClient.js';

/** Runs `step` when the next world's files are written and its row is not. */
function runBeforeInsertion(
  { dependencies: { worldRepository } }: TestApi,
  step: () => Promise<void>,
) {
  const insertWorld = worldRepository.insertWorld.bind(worldRepository);
  vi.spyOn(worldRepository, 'insertWorld').mockImplementationOnce(async (world) => {
    await step();
    return insertWorld(world);
  });
}

describeContract((startApi) => {
  describe('the cleanup', () => {
    it("deletes a deleted account's files that could not be deleted at once", async () => {
      const api = await startApi();
      const { id } = await (await api.register()).publishWorld();
      const creator = await api.register();
      await creator.publishWorld();
      vi.spyOn(api.dependencies.fileStore, 'deleteFile').mockRejectedValueOnce(new Error());
      await creator.call('DELETE /me');

      await api.deleteAbandonedFilesLater();

      expect(await api.listFiles()).toEqual([`${id}.png`, `${id}.zip`]);
    });

    it('keeps the files of an upload in progress', async () => {
      const api = await startApi();
      runBeforeInsertion(api, () => deleteAbandonedFiles(api.dependencies));

      const { id } = await (await api.register()).publishWorld();

      expect(await api.listFiles()).toEqual([`${id}.png`, `${id}.zip`]);
    });

    it('makes an upload fail whose reservation has expired, rather than lose its files', async () => {
      const api = await startApi();
      runBeforeInsertion(api, api.deleteAbandonedFilesLater);

      expectError(await (await api.register()).sendWorld(), 'internal_error');
      expect(await api.guest.listTitles()).toEqual([]);
      expect(await api.listFiles()).toEqual([]);
    });

    it('deletes old temporary uploads and no other temporary file', async () => {
      const api = await startApi();
      const recentName = createTemporaryFileName();
      for (const name of ['other', recentName, recentName.replace(/\d+/, '1000')]) {
        await writeFile(path.join(api.directory, name), '');
      }

      await deleteAbandonedFiles(api.dependencies);

      expect(await api.listFiles()).toEqual(['other', recentName]);
    });
  });
});
