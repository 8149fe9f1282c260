import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInstallStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SlotBackup } from '../../services/install/slotBackups';
import { formatWorldName } from '../../store/installMessages';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';

interface DeleteBackupDialogProps {
  backup: SlotBackup;
  onClose: () => void;
}

function DeleteBackupDialog({ backup, onClose }: DeleteBackupDialogProps): ReactElement {
  const deleteBackup = useInstallStore((state) => state.deleteBackup);
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const handleDelete = (): void => runAction(() => deleteBackup(backup.id).then(onClose));
  return (
    <Dialog
      title="Delete backup?"
      message={`This may be the only copy of “${formatWorldName(backup.worldName)}”. It will be gone for good.`}
      confirmButton={{ label: 'Delete', variant: 'danger', onPress: handleDelete, isBusy }}
      onCancel={onClose}
    >
      {errorMessage !== undefined && <Banner tone="danger" text={errorMessage} />}
    </Dialog>
  );
}

interface BackupRowProps {
  backup: SlotBackup;
  onRestore: () => void;
  onDelete: () => void;
}

function BackupRow({ backup, onRestore, onDelete }: BackupRowProps): ReactElement {
  const worldName = formatWorldName(backup.worldName);
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {worldName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Slot {backup.slot} · {format(new Date(backup.createdAt), 'd MMM yyyy, HH:mm')}
        </AppText>
      </View>
      <Button label="Restore" variant="secondary" isCompact onPress={onRestore} />
      <IconButton
        label={`Delete the backup of ${worldName}`}
        icon="trash-can-outline"
        color="textSecondary"
        onPress={onDelete}
      />
    </View>
  );
}

/** Opens the list of replaced worlds. It appears with the first backup. */
export function BackupsButton(): ReactElement | null {
  const { backups, progress, isWriting, restoreBackup } = useInstallStore((state) => state);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [backupToDelete, setBackupToDelete] = useState<SlotBackup>();
  if (backups.length === 0 && !isSheetVisible) {
    return null;
  }

  function handleRestore(backup: SlotBackup): void {
    setIsSheetVisible(false);
    void restoreBackup(backup);
  }

  return (
    <>
      <IconButton
        label="Backups"
        icon="history"
        disabled={isWriting || progress !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title="Backups" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <AppText color="textSecondary">
          {backups.length > 0
            ? 'Restore first backs up the world that is in the slot. Uninstalling Terraquill deletes these backups.'
            : 'No backups left. Each world that Install replaces is kept here.'}
        </AppText>
        {backups.length > 0 && (
          <RowList>
            {backups.map((backup) => (
              <BackupRow
                key={backup.id}
                backup={backup}
                onRestore={() => handleRestore(backup)}
                onDelete={() => setBackupToDelete(backup)}
              />
            ))}
          </RowList>
        )}
        {backupToDelete && (
          <DeleteBackupDialog
            backup={backupToDelete}
            onClose={() => setBackupToDelete(undefined)}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  text: { flex: 1, marginRight: spacing.sm },
});
