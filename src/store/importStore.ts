import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import type { ModsState } from './modsStore';
import type { ProjectsState } from './projectsStore';

export type ImportState = object;

interface ImportDependencies {
  services: AppServices;
  projectsStore: StoreApi<ProjectsState>;
  modsStore: StoreApi<ModsState>;
}

export function createImportStore(_: ImportDependencies): StoreApi<ImportState> {
  return createStore(() => ({}));
}
