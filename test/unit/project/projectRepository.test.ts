import { ProjectRepository } from '../../../src/services/projects/projectRepository';
import { encodeContainer } from '../../../src/world/project/projectContainer';
import { createMemoryFileStorage } from '../../fakes/fakeServices';
import { createTestProject } from '../../fakes/testWorlds';

const CURRENT_PATH = 'projects/project-a/project.bin';
const PREVIOUS_PATH = 'projects/project-a/project.previous.bin';

async function createRepositoryWithTwoRevisions() {
  const files = new Map<string, Uint8Array>();
  const storage = createMemoryFileStorage(files);
  const repository = new ProjectRepository(storage);
  await repository.saveProject(createTestProject({ name: 'Old' }));
  await repository.saveProject(createTestProject({ name: 'New' }));
  return { files, storage, repository };
}

it('loads the latest revision', async () => {
  const { repository } = await createRepositoryWithTwoRevisions();
  expect(await repository.loadProject('project-a')).toEqual({
    project: createTestProject({ name: 'New' }),
    isPreviousCopy: false,
  });
});

it('falls back to the previous copy of a damaged project', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  files.get(CURRENT_PATH)?.fill(7, -10);
  expect(await repository.loadProject('project-a')).toEqual({
    project: createTestProject({ name: 'Old' }),
    isPreviousCopy: true,
  });
});

it('recovers a project that was saved only once', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  await repository.saveProject(createTestProject({ id: 'project-b' }));
  files.set('projects/project-b/project.bin', new Uint8Array(3));
  expect((await repository.loadProject('project-b')).project.name).toBe('Gaia');
});

it('recovers a project that is damaged again after a recovery', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  files.set(CURRENT_PATH, new Uint8Array(3));
  await repository.loadProject('project-a');
  files.set(CURRENT_PATH, new Uint8Array(3));
  expect((await repository.loadProject('project-a')).project.name).toBe('Old');
});

it('leaves no file behind when a first save fails', async () => {
  const files = new Map<string, Uint8Array>();
  const storage = {
    ...createMemoryFileStorage(files),
    moveFile: () => Promise.reject(new Error('EIO')),
  };
  await expect(new ProjectRepository(storage).saveProject(createTestProject())).rejects.toThrow(
    'EIO',
  );
  expect(files.size).toBe(0);
});

it('lists the other projects beside one whose copies are all damaged', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  await repository.saveProject(createTestProject({ id: 'project-b' }));
  files.set(CURRENT_PATH, new Uint8Array(3)).set(PREVIOUS_PATH, new Uint8Array(3));
  expect(await repository.listProjects()).toMatchObject([
    { id: 'project-a', problem: 'damaged' },
    { id: 'project-b', summary: { name: 'Gaia' } },
  ]);
});

it('does not replace a file of a newer release with the previous copy', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  const newerBytes = encodeContainer({ formatVersion: 2 }, []);
  files.set(CURRENT_PATH, newerBytes);
  await expect(repository.loadProject('project-a')).rejects.toMatchObject({
    problem: 'newer-version',
  });
  expect(files.get(CURRENT_PATH)).toBe(newerBytes);
});

it('keeps the latest copy after a temporary read error', async () => {
  const { storage, repository } = await createRepositoryWithTwoRevisions();
  jest.spyOn(storage, 'readFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(repository.loadProject('project-a')).rejects.toThrow('EIO');
  expect((await repository.loadProject('project-a')).project.name).toBe('New');
});

it('lists projects without reading a whole file', async () => {
  const { storage, repository } = await createRepositoryWithTwoRevisions();
  jest.spyOn(storage, 'readFile').mockRejectedValue(new Error('Unexpected whole-file read'));
  expect(await repository.listProjects()).toMatchObject([{ summary: { name: 'New' } }]);
});

it('deletes every file of a project', async () => {
  const { files, repository } = await createRepositoryWithTwoRevisions();
  await repository.deleteProject('project-a');
  expect(files.size).toBe(0);
});

describe('a project with a source save', () => {
  const project = createTestProject({ sourceSave: Uint8Array.of(1, 2, 3) });

  it('comes back with it', async () => {
    const repository = new ProjectRepository(createMemoryFileStorage(new Map()));
    await repository.saveProject(project);
    expect((await repository.loadProject(project.id)).project).toEqual(project);
  });

  it('writes it once', async () => {
    const storage = createMemoryFileStorage(new Map());
    const writeFile = jest.spyOn(storage, 'writeFile');
    await new ProjectRepository(storage).saveProject(project);
    await new ProjectRepository(storage).saveProject(project);
    expect(writeFile.mock.calls.filter(([, bytes]) => bytes === project.sourceSave)).toHaveLength(
      1,
    );
  });
});
