import { useState, type ReactElement } from 'react';
import { useInstallStore, useServices } from '../../hooks/useAppContext';
import { formatZipFileName } from '../../world/saveFormat/slots';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ShareButton } from './ShareButton';
import { StepsSheet } from './StepsSheet';

interface InstallButtonsProps {
  projectId: string;
  worldName: string;
  isCheckPassed: boolean;
}

export function InstallButtons({
  projectId,
  worldName,
  isCheckPassed,
}: InstallButtonsProps): ReactElement {
  const { os } = useServices().platformInfo;
  const state = useInstallStore((installState) => installState);
  const { slot, gameSlots, delivery, slotChange } = state;
  const [isPcSheetVisible, setIsPcSheetVisible] = useState(false);

  const isExporting = state.progress !== undefined;
  const isInDownloads = delivery?.destination === 'downloads';
  const isInstallNext = os === 'android' && !isInDownloads && slotChange?.kind !== 'installed';
  const isBusy = isExporting || state.isWriting;
  const saveZip = (): Promise<void> => state.deliverZip(projectId, 'downloads');

  return (
    <>
      <ButtonRow>
        <Button
          label={isExporting ? 'Cancel' : 'On a PC'}
          variant="secondary"
          icon={isExporting ? 'close' : 'monitor'}
          onPress={isExporting ? state.cancelExport : () => setIsPcSheetVisible(true)}
        />
        {isInstallNext ? (
          <Button
            label="Install"
            icon="tray-arrow-down"
            isBusy={isBusy}
            disabled={!isCheckPassed || gameSlots?.status === 'loading'}
            onPress={() => void (gameSlots ? state.installDirectly(projectId) : saveZip())}
          />
        ) : (
          <ShareButton projectId={projectId} isBusy={isBusy} disabled={!isCheckPassed} />
        )}
      </ButtonRow>
      <StepsSheet
        target="pc"
        slot={slot}
        zipFileName={delivery?.fileName ?? formatZipFileName(worldName, slot)}
        isVisible={isPcSheetVisible}
        onClose={() => setIsPcSheetVisible(false)}
      >
        {os === 'android' && !isInDownloads && (
          <Button
            label="Save the zip to Downloads"
            variant="secondary"
            icon="tray-arrow-down"
            isBusy={isBusy}
            disabled={!isCheckPassed}
            onPress={() => {
              setIsPcSheetVisible(false);
              void saveZip();
            }}
          />
        )}
      </StepsSheet>
    </>
  );
}
