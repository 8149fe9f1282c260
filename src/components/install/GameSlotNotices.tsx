import type { ReactElement } from 'react';
import { useInstallStore } from '../../hooks/useAppContext';
import { Banner } from '../common/Banner';

/** Reports unfinished writes and a game directory that could not be read. */
export function GameSlotNotices(): ReactElement {
  const interruptedWrites = useInstallStore((state) => state.interruptedWrites);
  const hasLoadFailed = useInstallStore((state) => state.gameSlots?.status === 'failed');
  const prepareInstall = useInstallStore((state) => state.prepareInstall);
  return (
    <>
      {interruptedWrites.map(({ slot, isSlotIntact }) => (
        <Banner
          key={slot}
          tone="warning"
          title={`An install into slot ${slot} did not finish`}
          text={
            isSlotIntact
              ? 'The slot is back as it was.'
              : 'Check the slot in the game. Any world that it replaced is in Backups.'
          }
        />
      ))}
      {hasLoadFailed && (
        <Banner
          tone="warning"
          title="The game’s slots could not be read"
          text="A world in the slot that you choose is still backed up first."
          action={{ label: 'Retry', onPress: () => void prepareInstall() }}
        />
      )}
    </>
  );
}
