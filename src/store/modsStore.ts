import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import {
  MAXIMUM_CUSTOM_MOD_COUNT,
  ModLimitError,
  NewerModsVersionError,
  readCustomMods,
  writeCustomMods,
} from '../services/customModStorage';
import { localizeMod, type ModDraft } from '../world/mods/customMods';
import { resolveMods, setModEnabled } from '../world/mods/modStack';
import type { RuleMod } from '../world/mods/ruleMod';
import type { ProjectSummary } from '../world/project/worldProject';
import type { EditorState } from './editorStore';
import type { ProjectsState } from './projectsStore';

/** Each action reads the mods first if necessary, and rejects without a change when it fails. */
export interface ModsState {
  status: 'loading' | 'ready' | 'read-failed' | 'newer-version';
  customMods: RuleMod[];
  /** Resolves with the custom mods once they are read. A call after a failure reads again. */
  loadMods: () => Promise<RuleMod[]>;
  /** The custom mods for an export. A stack of presets needs no read, which could fail. */
  loadModsForStack: (modIds: string[]) => Promise<RuleMod[]>;
  /** Adds the custom mods of an imported world, and returns its `modIds` as local ids. */
  adoptMods: (modIds: string[], importedMods: RuleMod[]) => Promise<string[]>;
  /** Returns the new mod's id. */
  addMod: (draft: ModDraft) => Promise<string>;
  updateMod: (modId: string, draft: ModDraft) => Promise<void>;
  /** Removes the mod from its worlds first, so that a failed call can be repeated. */
  deleteMod: (modId: string) => Promise<void>;
  listProjectsUsingMod: (modId: string) => ProjectSummary[];
}

interface ModsDependencies {
  services: AppServices;
  projectsStore: StoreApi<ProjectsState>;
  editorStore: StoreApi<EditorState>;
}

function appendMod(customMods: RuleMod[], mod: RuleMod): RuleMod[] {
  if (customMods.length >= MAXIMUM_CUSTOM_MOD_COUNT) {
    throw new ModLimitError();
  }
  return [...customMods, mod];
}

export function createModsStore({
  services: { keyValueStorage, generateId, clock },
  projectsStore,
  editorStore,
}: ModsDependencies): StoreApi<ModsState> {
  const runExclusively = pLimit(1);

  return createStore((set, get) => {
    async function readModsOnce(): Promise<RuleMod[]> {
      if (get().status !== 'ready') {
        set({ status: 'loading' });
        try {
          set({ status: 'ready', customMods: await readCustomMods(keyValueStorage) });
        } catch (error) {
          set({ status: error instanceof NewerModsVersionError ? 'newer-version' : 'read-failed' });
          throw error;
        }
      }
      return get().customMods;
    }

    /** The state changes only after the write has succeeded. */
    function changeMods(getNextMods: (customMods: RuleMod[]) => RuleMod[]): Promise<void> {
      return runExclusively(async () => {
        const currentMods = await readModsOnce();
        const customMods = getNextMods(currentMods);
        if (customMods !== currentMods) {
          await writeCustomMods(keyValueStorage, customMods);
          set({ customMods });
        }
      });
    }

    return {
      status: 'loading',
      customMods: [],
      loadMods: () => runExclusively(readModsOnce),
      loadModsForStack: async (modIds) =>
        resolveMods(modIds, []).length === modIds.length ? [] : get().loadMods(),

      async adoptMods(modIds, importedMods) {
        const stack = resolveMods([...new Set(modIds)], importedMods);
        const foreignMods = stack.filter((mod) => importedMods.includes(mod));
        const localIdsById = new Map<string, string>();
        if (foreignMods.length > 0) {
          await changeMods((customMods) =>
            foreignMods.reduce((mods, foreignMod) => {
              const localMod = localizeMod(foreignMod, mods, generateId);
              localIdsById.set(foreignMod.id, localMod.id);
              return mods.includes(localMod) ? mods : appendMod(mods, localMod);
            }, customMods),
          );
        }
        return stack.reduce<string[]>(
          (localIds, { id }) => setModEnabled(localIds, localIdsById.get(id) ?? id, true),
          [],
        );
      },

      async addMod(draft) {
        const createdAt = clock.getCurrentTime().toISOString();
        const mod = { ...draft, id: generateId(), preset: false, createdAt };
        await changeMods((mods) => appendMod(mods, mod));
        return mod.id;
      },

      updateMod: (modId, draft) =>
        changeMods((mods) => mods.map((mod) => (mod.id === modId ? { ...mod, ...draft } : mod))),

      async deleteMod(modId) {
        await get().loadMods();
        for (const { id } of get().listProjectsUsingMod(modId)) {
          await editorStore.getState().updateProjectDetails(id, ({ modIds }) => ({
            modIds: setModEnabled(modIds, modId, false),
          }));
        }
        await changeMods((mods) => mods.filter(({ id }) => id !== modId));
      },

      listProjectsUsingMod(modId) {
        // The open project can be ahead of its stored summary.
        const openProject = editorStore.getState().session?.project;
        const closedProjects = projectsStore
          .getState()
          .entries.flatMap((entry) =>
            'summary' in entry && entry.id !== openProject?.id ? [entry.summary] : [],
          );
        return [...(openProject ? [openProject] : []), ...closedProjects].filter(({ modIds }) =>
          modIds.includes(modId),
        );
      },
    };
  });
}
