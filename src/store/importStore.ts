import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import type { ProjectDraft } from '../world/project/worldProject';
import { assertFileSize } from '../world/saveFormat/importLimits';
import {
  type ImportedWorld,
  listSaveCandidates,
  type SaveCandidate,
} from '../world/saveFormat/importWorld';
import type { TaskOptions } from '../world/task';
import {
  describeImportFailure,
  type ImportFailure,
  type ImportSlot,
  readSlot,
} from './importSlots';
import type { ModsState } from './modsStore';
import type { ProjectsState } from './projectsStore';

export type ImportStep =
  | { readonly kind: 'start' | 'choosing' }
  | { readonly kind: 'reading'; readonly progress: number }
  | { readonly kind: 'reviewing'; readonly world: ImportedWorld }
  | { readonly kind: 'failed'; readonly failure: ImportFailure };

export interface ImportState {
  step: ImportStep;
  /** The saves of the open zip, when it has several. */
  slots: ImportSlot[];
  pickFile: () => Promise<void>;
  openFile: (uri: string) => Promise<void>;
  selectSlot: (slot: ImportSlot) => Promise<void>;
  /** Stops a running read, and returns to the slots or, without any, to the start. */
  cancelStep: () => void;
  resetImport: () => void;
  /** Adds the custom mods of `world` to the user's, and returns the draft that names them. */
  adoptWorld: (world: ImportedWorld) => Promise<ProjectDraft>;
  /** Stores the world of a downloaded zip and returns the new project's id. It leaves `step` alone. */
  addCommunityWorld: (zipBytes: Uint8Array, options?: TaskOptions) => Promise<string>;
  /** Resolves with the file that the app was started with, for the first caller only. */
  takeLaunchUri: () => Promise<string | undefined>;
}

interface ImportDependencies {
  services: AppServices;
  projectsStore: StoreApi<ProjectsState>;
  modsStore: StoreApi<ModsState>;
}

export function createImportStore({
  services,
  projectsStore,
  modsStore,
}: ImportDependencies): StoreApi<ImportState> {
  const { documentSource, encodePng } = services;
  let abortController: AbortController | undefined;
  let isLaunchUriTaken = false;
  let isPickerOpen = false;

  async function readDocument(uri: string): Promise<Uint8Array> {
    const document = await documentSource.openDocument(uri);
    try {
      assertFileSize(document.byteCount);
      return await document.readBytes();
    } finally {
      document.release();
    }
  }

  return createStore((set, get) => {
    /** Cancels the earlier operation, and shows the failure of this one unless it is cancelled. */
    async function runOperation(
      state: Partial<ImportState>,
      operation: (signal: AbortSignal) => Promise<void>,
    ): Promise<void> {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      set(state);
      await operation(signal).catch((error: unknown) =>
        setStep({ kind: 'failed', failure: describeImportFailure(error) }, signal),
      );
    }

    function setStep(step: ImportStep, signal: AbortSignal): void {
      if (!signal.aborted) {
        set({ step });
      }
    }

    async function reviewWorld(candidate: SaveCandidate, signal: AbortSignal): Promise<void> {
      const world = await candidate.readWorld({
        signal,
        onProgress: (progress) => setStep({ kind: 'reading', progress }, signal),
      });
      setStep({ kind: 'reviewing', world }, signal);
    }

    /** Reads one save at a time and keeps only its preview, which bounds the memory. */
    function showSlots(slots: ImportSlot[]): Promise<void> {
      return runOperation({ step: { kind: 'choosing' }, slots }, async (signal) => {
        for (const slot of slots.filter(({ preview, failure }) => !preview && !failure)) {
          const finishedSlot = await readSlot(slot.candidate, encodePng, signal);
          if (signal.aborted) {
            return;
          }
          set({ slots: get().slots.map((other) => (other === slot ? finishedSlot : other)) });
        }
      });
    }

    return {
      step: { kind: 'start' },
      slots: [],

      async pickFile() {
        if (isPickerOpen) {
          return;
        }
        isPickerOpen = true;
        try {
          const uri = await documentSource.pickDocument().finally(() => (isPickerOpen = false));
          if (uri !== undefined) {
            await get().openFile(uri);
          }
        } catch (error) {
          get().resetImport();
          set({ step: { kind: 'failed', failure: describeImportFailure(error) } });
        }
      },

      openFile: (uri) =>
        runOperation({ step: { kind: 'reading', progress: 0 }, slots: [] }, async (signal) => {
          const candidates = await listSaveCandidates(await readDocument(uri));
          if (candidates.length === 1) {
            await reviewWorld(candidates[0], signal);
          } else if (!signal.aborted) {
            await showSlots(candidates.map((candidate) => ({ candidate })));
          }
        }),

      selectSlot: ({ candidate }) =>
        runOperation({ step: { kind: 'reading', progress: 0 } }, (signal) =>
          reviewWorld(candidate, signal),
        ),

      cancelStep() {
        const { slots, resetImport } = get();
        if (slots.length > 0) {
          void showSlots(slots);
        } else {
          resetImport();
        }
      },

      resetImport() {
        abortController?.abort();
        set({ step: { kind: 'start' }, slots: [] });
      },

      async adoptWorld({ draft, customMods }) {
        const modIds = await modsStore.getState().adoptMods(draft.modIds ?? [], customMods);
        return { ...draft, modIds };
      },

      async addCommunityWorld(zipBytes, options) {
        const [candidate] = await listSaveCandidates(zipBytes);
        const draft = await get().adoptWorld(await candidate.readWorld(options));
        return projectsStore.getState().addProject({ ...draft, source: 'community' });
      },

      async takeLaunchUri() {
        const isFirstCall = !isLaunchUriTaken;
        isLaunchUriTaken = true;
        return isFirstCall ? documentSource.getLaunchUri() : undefined;
      },
    };
  });
}
