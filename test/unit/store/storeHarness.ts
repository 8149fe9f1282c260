import { ProjectRepository } from '../../../src/services/projects/projectRepository';
import { createAppStores } from '../../../src/store/appStores';
import { createFakeServices } from '../../fakes/fakeServices';
import { createDraft, formatGrid, parseGrid, SAND_PAINT } from '../../fakes/testWorlds';

/** Creates the stores with two worlds of three ocean cells, and a sand brush of size 1. */
export async function createStoreHarness() {
  const { services, device } = createFakeServices();
  const { projectsStore, editorStore, installStore, toastStore } = createAppStores(services);
  const getProjects = () => projectsStore.getState();
  const getEditor = () => editorStore.getState();

  await getProjects().loadEntries();
  const firstId = await getProjects().addProject(createDraft('First', parseGrid(['...'])));
  const secondId = await getProjects().addProject(createDraft('Second', parseGrid(['...'])));
  getEditor().selectPaint(SAND_PAINT);
  getEditor().setBrushSize(1);

  async function loadStoredProject(projectId: string) {
    return (await new ProjectRepository(services.fileStorage).loadProject(projectId)).project;
  }

  return {
    services,
    device,
    firstId,
    secondId,
    getProjects,
    getEditor,
    loadStoredProject,
    getInstall: () => installStore.getState(),
    getToast: () => toastStore.getState().toast,
    readStoredRow: async (projectId: string) => formatGrid(await loadStoredProject(projectId))[0],
    listNames: () => getProjects().entries.map((entry) => 'summary' in entry && entry.summary.name),
    paintCell: (x: number) => {
      getEditor().beginGesture({ x, y: 0 });
      getEditor().endGesture();
    },
  };
}

export type StoreHarness = Awaited<ReturnType<typeof createStoreHarness>>;
