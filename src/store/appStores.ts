import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { createEditorStore, type EditorState } from './editorStore';
import { createInstallStore, type InstallState } from './installStore';
import { createProjectsStore, type ProjectsState } from './projectsStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStores {
  readonly toastStore: StoreApi<ToastState>;
  readonly projectsStore: StoreApi<ProjectsState>;
  readonly editorStore: StoreApi<EditorState>;
  readonly installStore: StoreApi<InstallState>;
}

export function createAppStores(services: AppServices): AppStores {
  const toastStore = createToastStore();
  const projectsStore = createProjectsStore(services, toastStore);
  const { library } = projectsStore.getState();
  return {
    toastStore,
    projectsStore,
    editorStore: createEditorStore(library, services.clock),
    installStore: createInstallStore(services, library),
  };
}
