import { ProjectRepository } from '../../../src/services/projects/projectRepository';
import { createAppStores } from '../../../src/store/appStores';
import { createFakeServices } from '../../fakes/fakeServices';
import { createDraft, formatGrid, parseGrid, SAND_PAINT } from '../../fakes/testWorlds';

/** Creates the stores with two worlds of three ocean cells, and a sand brush of size 1. */
export async function createStoreHarness() {
  const { services, device } = createFakeServices();
  const { projectsStore, toolStore, editorStore, installStore, toastStore } =
    createAppStores(services);
  const getProjectsState = () => projectsStore.getState();
  const getToolState = () => toolStore.getState();
  const getEditorState = () => editorStore.getState();

  await getProjectsState().loadEntries();
  const firstId = await getProjectsState().addProject(createDraft('First', parseGrid(['...'])));
  const secondId = await getProjectsState().addProject(createDraft('Second', parseGrid(['...'])));
  getToolState().selectPaint(SAND_PAINT);
  getToolState().setOptions({ brushSize: 1 });

  async function loadStoredProject(projectId: string) {
    return (await new ProjectRepository(services.fileStorage).loadProject(projectId)).project;
  }

  return {
    services,
    device,
    firstId,
    secondId,
    getProjectsState,
    getToolState,
    getEditorState,
    loadStoredProject,
    getInstallState: () => installStore.getState(),
    getToast: () => toastStore.getState().toast,
    readStoredRow: async (projectId: string) => formatGrid(await loadStoredProject(projectId))[0],
    listNames: () =>
      getProjectsState().entries.map((entry) => 'summary' in entry && entry.summary.name),
    paintCell: (x: number) => {
      getEditorState().beginGesture({ x, y: 0 });
      getEditorState().finishEdit();
    },
  };
}

export type StoreHarness = Awaited<ReturnType<typeof createStoreHarness>>;
