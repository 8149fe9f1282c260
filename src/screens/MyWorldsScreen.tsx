import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { TabScreen } from '../components/common/TabScreen';
import { DeleteDialog } from '../components/worlds/DeleteDialog';
import { MapFan } from '../components/worlds/MapFan';
import { RenameDialog } from '../components/worlds/RenameDialog';
import { SaveFailureBanners } from '../components/worlds/SaveFailureBanners';
import { getEntryName } from '../components/worlds/WorldCard';
import { WorldGrid, WorldGridSkeleton } from '../components/worlds/WorldGrid';
import type { WorldAction } from '../components/worlds/WorldMenu';
import { useProjectsStore, useToastStore } from '../hooks/useAppContext';
import type { HomeScreenProps } from '../navigation/routes';
import type { ProjectEntry } from '../services/projects/projectRepository';
import { describeError } from '../store/errorMessages';
import { sizes, spacing } from '../theme/tokens';
import { formatCount } from '../utils/formatting';

interface OpenDialog {
  readonly action: 'rename' | 'delete';
  readonly entry: ProjectEntry;
}

export function MyWorldsScreen({ navigation }: HomeScreenProps<'MyWorlds'>): ReactElement {
  const status = useProjectsStore((state) => state.status);
  const entries = useProjectsStore((state) => state.entries);
  const loadEntries = useProjectsStore((state) => state.loadEntries);
  const duplicateProject = useProjectsStore((state) => state.duplicateProject);
  const showToast = useToastStore((state) => state.showToast);
  const [openDialog, setOpenDialog] = useState<OpenDialog>();

  function handleOpen(entry: ProjectEntry): void {
    if ('problem' in entry && entry.problem === 'read-failed') {
      void loadEntries();
    } else {
      navigation.navigate('Editor', { projectId: entry.id });
    }
  }

  function handleAction(action: WorldAction, entry: ProjectEntry): void {
    if (action !== 'duplicate') {
      setOpenDialog({ action, entry });
      return;
    }
    duplicateProject(entry.id).then(
      () => showToast({ tone: 'success', text: 'World duplicated' }),
      (error: unknown) =>
        showToast({ tone: 'danger', text: `No copy was made. ${describeError(error)}` }),
    );
  }

  function renderContent(): ReactElement {
    if (status === 'loading') {
      return <WorldGridSkeleton />;
    }
    if (status === 'failed') {
      return (
        <ErrorState
          title="Can’t load worlds"
          message="The phone’s storage did not respond. Nothing was changed."
          action={{ label: 'Try again', onPress: () => void loadEntries() }}
        />
      );
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          illustration={<MapFan />}
          title="No worlds yet"
          message="Start from a real continent, a seed or a photo. Everything works offline."
          action={{ label: 'Create', onPress: () => navigation.navigate('Create') }}
        />
      );
    }
    return <WorldGrid entries={entries} onOpen={handleOpen} onAction={handleAction} />;
  }

  function renderDialog({ action, entry }: OpenDialog): ReactElement {
    const dialogProps = {
      projectId: entry.id,
      projectName: getEntryName(entry),
      onClose: () => setOpenDialog(undefined),
    };
    return action === 'rename' ? (
      <RenameDialog {...dialogProps} />
    ) : (
      <DeleteDialog {...dialogProps} problem={'problem' in entry ? entry.problem : undefined} />
    );
  }

  const overline =
    entries.length > 0 ? `Terraquill · ${formatCount(entries.length, 'world')}` : 'Terraquill';
  return (
    <TabScreen overline={overline} title="My Worlds">
      <SaveFailureBanners style={styles.banners} />
      {renderContent()}
      {openDialog && renderDialog(openDialog)}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banners: { marginHorizontal: sizes.screenMargin, marginBottom: spacing.md },
});
