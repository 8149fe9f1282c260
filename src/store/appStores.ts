import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { createQueryClient } from '../api/queryClient';
import type { AppServices } from '../services/appServices';
import { createEditorStore, type EditorState } from './editorStore';
import { createImportStore, type ImportState } from './importStore';
import { createInstallStore, type InstallState } from './installStore';
import { createLikesStore, type LikesState } from './likesStore';
import { createModsStore, type ModsState } from './modsStore';
import { createProjectsStore, type ProjectsState } from './projectsStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';
import { createToolStore, type ToolState } from './toolStore';

export interface AppStores {
  readonly queryClient: QueryClient;
  readonly settingsStore: StoreApi<SettingsState>;
  readonly likesStore: StoreApi<LikesState>;
  readonly toastStore: StoreApi<ToastState>;
  readonly projectsStore: StoreApi<ProjectsState>;
  readonly toolStore: StoreApi<ToolState>;
  readonly editorStore: StoreApi<EditorState>;
  readonly modsStore: StoreApi<ModsState>;
  readonly importStore: StoreApi<ImportState>;
  readonly installStore: StoreApi<InstallState>;
}

export function createAppStores(services: AppServices): AppStores {
  const toastStore = createToastStore();
  const projectsStore = createProjectsStore(services, toastStore);
  const { library } = projectsStore.getState();
  const toolStore = createToolStore(services.keyValueStorage);
  const editorStore = createEditorStore({ library, clock: services.clock, toolStore });
  const modsStore = createModsStore({ services, projectsStore, editorStore });
  const queryClient = createQueryClient(services.apiClient);
  return {
    queryClient,
    likesStore: createLikesStore({ services, queryClient, toastStore }),
    settingsStore: createSettingsStore(services),
    toastStore,
    projectsStore,
    toolStore,
    editorStore,
    modsStore,
    importStore: createImportStore({ services, projectsStore, modsStore }),
    installStore: createInstallStore({ services, library, modsStore }),
  };
}
