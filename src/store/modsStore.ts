import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import type { RuleMod } from '../world/mods/ruleMod';
import type { EditorState } from './editorStore';
import type { ProjectsState } from './projectsStore';

export interface ModsState {
  customMods: RuleMod[];
  /** Resolves with the custom mods once they are read. */
  loadMods: () => Promise<RuleMod[]>;
  /** Adds the custom mods of an imported world, and returns its `modIds` as local ids. */
  adoptMods: (modIds: string[], importedMods: RuleMod[]) => Promise<string[]>;
}

interface ModsDependencies {
  services: AppServices;
  projectsStore: StoreApi<ProjectsState>;
  editorStore: StoreApi<EditorState>;
}

export function createModsStore(_: ModsDependencies): StoreApi<ModsState> {
  return createStore(() => ({
    customMods: [],
    loadMods: () => Promise.resolve([]),
    adoptMods: (modIds) => Promise.resolve(modIds),
  }));
}
