import type { TakenSlot } from '../services/install/gameSaves';
import { GrantRequiredError } from '../services/install/installErrors';
import type { SlotBackup } from '../services/install/slotBackups';
import type { InterruptedWrite, SlotInstaller } from '../services/install/slotInstaller';

export type GameSlots =
  | { readonly status: 'loading' | 'failed' | GrantRequiredError['reason'] }
  | { readonly status: 'ready'; readonly takenSlots: TakenSlot[] };

export interface GameSlotsSlice {
  /** Absent on a system where the app cannot reach the game's directory. */
  gameSlots?: GameSlots;
  /** Newest first. */
  backups: SlotBackup[];
  interruptedWrites: InterruptedWrite[];
  /** Undoes unfinished writes, then reads the slots and the backups. It requests no grant. */
  loadGameSlots: () => Promise<void>;
  deleteBackup: (backupId: string) => Promise<void>;
}

export function findTakenSlot(
  gameSlots: GameSlots | undefined,
  slot: number,
): TakenSlot | undefined {
  return gameSlots?.status === 'ready'
    ? gameSlots.takenSlots.find((takenSlot) => takenSlot.slot === slot)
    : undefined;
}

export function createGameSlotsSlice(
  set: (state: Partial<GameSlotsSlice>) => void,
  get: () => GameSlotsSlice,
  installer: SlotInstaller,
  isSupported: boolean,
): GameSlotsSlice {
  async function recoverWrites(): Promise<void> {
    const newWrites = await installer.recoverInterruptedWrites();
    const earlierWrites = get().interruptedWrites.filter(
      ({ slot }) => !newWrites.some((write) => write.slot === slot),
    );
    set({ interruptedWrites: [...earlierWrites, ...newWrites] });
  }

  if (isSupported) {
    // A half-written slot is put back when the app starts. `loadGameSlots` retries after a failure.
    recoverWrites().catch(() => undefined);
  }

  return {
    gameSlots: isSupported ? { status: 'loading' } : undefined,
    backups: [],
    interruptedWrites: [],

    async loadGameSlots() {
      if (!isSupported) {
        return;
      }
      try {
        await recoverWrites();
        set({ backups: await installer.listBackups() });
        set({ gameSlots: { status: 'ready', takenSlots: await installer.listTakenSlots() } });
      } catch (error) {
        set({
          gameSlots: { status: error instanceof GrantRequiredError ? error.reason : 'failed' },
        });
      }
    },

    async deleteBackup(backupId) {
      await installer.deleteBackup(backupId);
      set({ backups: get().backups.filter(({ id }) => id !== backupId) });
    },
  };
}
