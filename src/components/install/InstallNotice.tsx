import type { ReactElement } from 'react';
import { useInstallStore } from '../../hooks/useAppContext';
import type { SlotBackup } from '../../services/install/slotBackups';
import { findTakenSlot } from '../../store/gameSlotsSlice';
import { describeFailure, describeSlotState, formatWorldName } from '../../store/installMessages';
import { Banner } from '../common/Banner';

const ALTERNATIVE_LABELS = { downloads: 'Save zip', 'share-sheet': 'Send zip' };

function describeBackup(backup: SlotBackup | undefined): string {
  return backup
    ? `“${formatWorldName(backup.worldName)}” is kept in Backups.`
    : 'Your world is ready to play.';
}

/** The outcome of the last operation, or else what an install would replace. */
export function InstallNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { slot, gameSlots, backups, failure, delivery, slotChange, deliverZip, restoreBackup } =
    useInstallStore((state) => state);
  const takenSlot = findTakenSlot(gameSlots, slot);

  if (failure) {
    const { title, text, alternative } = describeFailure(failure);
    const action = alternative && {
      label: ALTERNATIVE_LABELS[alternative],
      onPress: () => void deliverZip(projectId, alternative),
    };
    return <Banner tone="danger" title={title} text={text} action={action} />;
  }
  if (delivery?.writeError) {
    return (
      <Banner
        tone="warning"
        title="Could not write save; saved a zip instead"
        text={describeSlotState(delivery.writeError)}
      />
    );
  }
  if (slotChange) {
    const { kind } = slotChange;
    const backup = backups.find(({ id }) => id === slotChange.backup?.id);
    const action =
      kind === 'installed' && backup
        ? { label: 'Restore', onPress: () => void restoreBackup(backup) }
        : undefined;
    return (
      <Banner
        tone="success"
        title={`Load slot ${slot} in WorldBox`}
        text={describeBackup(backup)}
        action={action}
      />
    );
  }
  if (takenSlot && delivery?.destination !== 'downloads') {
    return (
      <Banner
        tone="warning"
        title={`Slot ${slot} holds “${formatWorldName(takenSlot.worldName)}”`}
        text="Close the game first. Install backs this world up, then replaces it."
      />
    );
  }
  return null;
}
