import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { GrantRequiredError } from '../services/install/installErrors';
import type { SlotBackup } from '../services/install/slotBackups';
import { SlotInstaller } from '../services/install/slotInstaller';
import {
  canInstallDirectly,
  WorldDelivery,
  type DeliveryOptions,
  type SlotChange,
  type WorldExport,
  type ZipDelivery,
  type ZipDestination,
} from '../services/install/worldDelivery';
import type { ProjectLibrary } from '../services/projects/projectLibrary';
import { SLOTS } from '../world/saveFormat/slots';
import { createGameSlotsSlice, findTakenSlot, type GameSlotsSlice } from './gameSlotsSlice';
import type { ModsState } from './modsStore';

export interface InstallFailure {
  readonly operation: ZipDestination | 'install' | 'restore';
  readonly error: unknown;
}

export type GrantPrompt = GrantRequiredError['reason'] | 'wrong-directory' | 'picker-failed';

export interface InstallState extends GameSlotsSlice {
  slot: number;
  /** From 0 to 1 while the save is being built, which can be cancelled. */
  progress?: number;
  /** Set while files are being written, which cannot be cancelled. */
  isWriting: boolean;
  /** Where the zip for `slot` went. A copy in Downloads takes precedence over a later share. */
  delivery?: ZipDelivery;
  slotChange?: SlotChange;
  failure?: InstallFailure;
  /** Why the user is being asked for the game's directory. */
  grantPrompt?: GrantPrompt;
  /** Loads the game's slots, and moves the selection off a taken slot. */
  prepareInstall: () => Promise<void>;
  selectSlot: (slot: number) => void;
  deliverZip: (projectId: string, destination: ZipDestination) => Promise<void>;
  installDirectly: (projectId: string) => Promise<void>;
  restoreBackup: (backup: SlotBackup) => Promise<void>;
  /** Opens the picker, then resumes the operation that needed the grant. */
  requestGrant: () => Promise<void>;
  dismissGrantPrompt: () => void;
  cancelExport: () => void;
  /** Cancels a running export and clears the last result. */
  resetInstall: () => void;
}

interface InstallDependencies {
  services: AppServices;
  library: ProjectLibrary;
  modsStore: StoreApi<ModsState>;
}

const NO_RESULT = { delivery: undefined, slotChange: undefined, failure: undefined };
const IDLE = { progress: undefined, isWriting: false };

export function createInstallStore({
  services,
  library,
  modsStore,
}: InstallDependencies): StoreApi<InstallState> {
  const installer = new SlotInstaller(services);
  const worldDelivery = new WorldDelivery(services, installer);
  let abortController: AbortController | undefined;
  let resumeAfterGrant: (() => Promise<void>) | undefined;

  return createStore((set, get) => {
    const isSlotTaken = (slot: number): boolean =>
      findTakenSlot(get().gameSlots, slot) !== undefined;

    async function loadWorldExport(projectId: string): Promise<WorldExport> {
      const { slot } = get();
      const project = await library.openProject(projectId);
      return {
        slot,
        project,
        customMods: await modsStore.getState().loadModsForStack(project.modIds),
      };
    }

    /** Runs one operation at a time, and stores its result unless it was cancelled. */
    async function runOperation(
      operation: InstallFailure['operation'],
      run: (options: Required<DeliveryOptions>) => Promise<Partial<InstallState>>,
    ): Promise<void> {
      if (get().progress !== undefined || get().isWriting) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      const setUnlessAborted = (state: Partial<InstallState>): void => {
        if (!signal.aborted) {
          set(state);
        }
      };

      set({ progress: 0, failure: undefined, grantPrompt: undefined });
      const result = await run({
        signal,
        onProgress: (progress) => setUnlessAborted({ progress }),
        onWriteStart: () => setUnlessAborted({ progress: undefined, isWriting: true }),
      }).catch((error: unknown) =>
        error instanceof GrantRequiredError
          ? { grantPrompt: error.reason }
          : { failure: { operation, error } },
      );
      setUnlessAborted({ ...IDLE, ...result });
    }

    return {
      ...createGameSlotsSlice(set, get, installer, canInstallDirectly(services.platformInfo)),
      ...IDLE,
      slot: 1,

      async prepareInstall() {
        set({ gameSlots: get().gameSlots && { status: 'loading' } });
        await get().loadGameSlots();
        if (isSlotTaken(get().slot)) {
          get().selectSlot(SLOTS.find((slot) => !isSlotTaken(slot)) ?? get().slot);
        }
      },

      selectSlot(slot) {
        if (slot !== get().slot && !get().isWriting) {
          get().cancelExport();
          set({ ...NO_RESULT, slot });
        }
      },

      deliverZip: (projectId, destination) =>
        runOperation(destination, async (options) => {
          const worldExport = await loadWorldExport(projectId);
          const delivery = await worldDelivery.deliverZip(worldExport, destination, options);
          const hasEarlierResult = (get().delivery ?? get().slotChange) !== undefined;
          return destination === 'share-sheet' && hasEarlierResult
            ? {}
            : { ...NO_RESULT, delivery };
        }),

      async installDirectly(projectId) {
        // The user has not yet seen which slots are taken, so only a free one is written at once.
        resumeAfterGrant = async () => {
          if (get().gameSlots?.status === 'ready' && !isSlotTaken(get().slot)) {
            await get().installDirectly(projectId);
          }
        };
        const status = get().gameSlots?.status;
        if (status === 'never-granted' || status === 'revoked') {
          set({ grantPrompt: status });
          return;
        }
        await runOperation('install', async (options) => {
          set({ ...NO_RESULT, interruptedWrites: [] });
          return worldDelivery.installDirectly(await loadWorldExport(projectId), options);
        });
        await get().loadGameSlots();
      },

      async restoreBackup(backup) {
        resumeAfterGrant = () => get().restoreBackup(backup);
        await runOperation('restore', async ({ onWriteStart }) => {
          onWriteStart();
          set({ ...NO_RESULT, interruptedWrites: [], slot: backup.slot });
          return {
            slotChange: { kind: 'restored', backup: await installer.restoreBackup(backup) },
          };
        });
        await get().loadGameSlots();
      },

      async requestGrant() {
        const result = await installer.requestGrant().catch(() => 'picker-failed' as const);
        if (result === 'granted') {
          set({ grantPrompt: undefined, gameSlots: { status: 'loading' } });
          await get().loadGameSlots();
          await resumeAfterGrant?.();
        } else if (result !== 'cancelled') {
          set({ grantPrompt: result });
        }
      },

      dismissGrantPrompt: () => set({ grantPrompt: undefined }),

      cancelExport() {
        if (!get().isWriting) {
          abortController?.abort();
          set(IDLE);
        }
      },

      resetInstall() {
        abortController?.abort();
        resumeAfterGrant = undefined;
        set({ ...IDLE, ...NO_RESULT, grantPrompt: undefined, interruptedWrites: [] });
      },
    };
  });
}
