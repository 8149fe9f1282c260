import { ProjectRepository } from '../../../src/services/projects/projectRepository';
import { summarizeProject, type WorldProject } from '../../../src/world/project/worldProject';
import { createMemoryFileStorage } from '../../fakes/fakeServices';
import { createTestProject, parseGrid } from '../../fakes/testWorlds';

type Files = Map<string, Uint8Array>;

const [FIRST, SECOND, THIRD] = [['ss'], ['gg'], ['mm']].map((rows) =>
  createTestProject({ ...parseGrid(rows), name: rows[0] }),
);

function createRepository(files: Files) {
  return new ProjectRepository(createMemoryFileStorage(files));
}

/**
 * Runs `operation` and returns every state of the files in which the process could have died: before
 * it, after each file operation, and inside each one, with a file empty, half written, or deleted
 * ahead of the move that replaces it.
 */
async function recordFileStates(
  initialFiles: Files,
  operation: (repository: ProjectRepository) => Promise<unknown>,
) {
  const files = new Map(initialFiles);
  const storage = createMemoryFileStorage(files);
  const states = [new Map(files)];
  await operation(
    new ProjectRepository({
      ...storage,
      async writeFile(path, bytes) {
        for (const length of [0, bytes.length >> 1, bytes.length - 1, bytes.length]) {
          await storage.writeFile(path, bytes.subarray(0, length));
          states.push(new Map(files));
        }
      },
      async moveFile(sourcePath, destinationPath) {
        await storage.deleteFile(destinationPath);
        states.push(new Map(files));
        await storage.moveFile(sourcePath, destinationPath);
        states.push(new Map(files));
      },
    }),
  );
  return states;
}

async function storeProjects(...projects: WorldProject[]) {
  const files: Files = new Map();
  for (const project of projects) {
    await createRepository(files).saveProject(project);
  }
  return files;
}

/** Returns the distinct projects that a restart lists and opens, in order of first occurrence. */
async function openDistinctProjects(states: Files[]) {
  const projectsByName = new Map<string, WorldProject>();
  for (const files of states) {
    const repository = createRepository(new Map(files));
    const entries = await repository.listProjects();
    const { project } = await repository.loadProject(FIRST.id);
    expect(entries).toEqual([{ id: FIRST.id, summary: summarizeProject(project) }]);
    projectsByName.set(project.name, project);
  }
  return [...projectsByName.values()];
}

it.each([
  ['on the second save', [SECOND]],
  ['on a later save', [FIRST, SECOND]],
])('opens the old or the new world after an interruption at any point, %s', async (_, history) => {
  const states = await recordFileStates(await storeProjects(...history), (repository) =>
    repository.saveProject(THIRD),
  );
  expect(await openDistinctProjects(states)).toEqual([SECOND, THIRD]);
});

it('loses nothing when the save after an interrupted save is interrupted too', async () => {
  const firstStates = await recordFileStates(await storeProjects(FIRST), (repository) =>
    repository.saveProject(SECOND),
  );
  for (const files of firstStates) {
    const [openedProject] = await openDistinctProjects([files]);
    const states = await recordFileStates(files, async (repository) => {
      await repository.loadProject(FIRST.id);
      await repository.saveProject(THIRD);
    });
    expect(await openDistinctProjects(states)).toEqual([openedProject, THIRD]);
  }
});

it('keeps the only valid copy of a damaged project through an interrupted save', async () => {
  const files = await storeProjects(FIRST, SECOND);
  files.set('projects/project-a/project.bin', new Uint8Array(100));
  const states = await recordFileStates(files, async (repository) => {
    await repository.loadProject(FIRST.id);
    await repository.saveProject(THIRD);
  });
  const projects = await Promise.all(
    states.map(async (state) => (await createRepository(state).loadProject(FIRST.id)).project.name),
  );
  expect(new Set(projects)).toEqual(new Set([FIRST.name, THIRD.name]));
});

it('lists no damaged project after an interrupted first save', async () => {
  const states = await recordFileStates(new Map(), (repository) => repository.saveProject(FIRST));
  const entries = await Promise.all(states.map((files) => createRepository(files).listProjects()));
  expect(entries.at(-1)).toHaveLength(1);
  expect(entries.flat().filter((entry) => 'problem' in entry)).toEqual([]);
});
