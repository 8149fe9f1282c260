import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, ExportedFile } from '../services/appServices';
import type { ProjectLibrary } from '../services/projects/projectLibrary';
import { formatZipFileName } from '../world/saveFormat/slots';
import { exportWorldZip } from '../world/saveFormat/worldZip';
import type { EditorState } from './editorStore';
import type { ModsState } from './modsStore';

export type ZipDestination = 'downloads' | 'share-sheet';

export interface ZipDelivery {
  readonly destination: ZipDestination;
  readonly fileName: string;
}

export interface ZipFailure {
  readonly destination: ZipDestination;
  readonly error: unknown;
}

export interface InstallState {
  slot: number;
  /** From 0 to 1 while a zip is being built or delivered. */
  progress?: number;
  /** Where the zip for `slot` went. A copy in Downloads takes precedence over a later share. */
  delivery?: ZipDelivery;
  failure?: ZipFailure;
  selectSlot: (slot: number) => void;
  deliverZip: (projectId: string, destination: ZipDestination) => Promise<void>;
  /** Cancels a running export and clears the last result. */
  resetInstall: () => void;
}

interface InstallDependencies {
  services: AppServices;
  library: ProjectLibrary;
  editorStore: StoreApi<EditorState>;
  modsStore: StoreApi<ModsState>;
}

export function createInstallStore({
  services,
  library,
}: InstallDependencies): StoreApi<InstallState> {
  const { clock, encodePng, downloadsWriter, shareSheet } = services;
  let abortController: AbortController | undefined;

  async function sendFile(file: ExportedFile, destination: ZipDestination): Promise<ZipDelivery> {
    if (destination === 'downloads') {
      return { destination, fileName: await downloadsWriter.saveFile(file) };
    }
    await shareSheet.shareFile(file);
    return { destination, fileName: file.name };
  }

  return createStore((set, get) => ({
    slot: 1,

    selectSlot(slot) {
      if (slot !== get().slot) {
        get().resetInstall();
        set({ slot });
      }
    },

    async deliverZip(projectId, destination) {
      abortController?.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      const { slot, delivery: previousDelivery } = get();
      const setUnlessAborted = (state: Partial<InstallState>): void => {
        if (!signal.aborted) {
          set(state);
        }
      };

      set({ progress: 0, failure: undefined });
      try {
        const project = await library.openProject(projectId);
        const bytes = await exportWorldZip(project, {
          slot,
          encodePng,
          signal,
          exportTime: clock.getCurrentTime(),
          onProgress: (progress) => setUnlessAborted({ progress }),
        });
        const file = {
          name: formatZipFileName(project.name, slot),
          mimeType: 'application/zip',
          bytes,
        };
        const delivery = await sendFile(file, destination);
        const isExtraCopy = destination === 'share-sheet' && previousDelivery !== undefined;
        setUnlessAborted({
          progress: undefined,
          delivery: isExtraCopy ? previousDelivery : delivery,
        });
      } catch (error) {
        setUnlessAborted({ progress: undefined, failure: { destination, error } });
      }
    },

    resetInstall() {
      abortController?.abort();
      set({ progress: undefined, delivery: undefined, failure: undefined });
    },
  }));
}
