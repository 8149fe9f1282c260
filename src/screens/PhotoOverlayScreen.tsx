import type { ReactElement } from 'react';
import { PhotoWorkspace } from '../components/photo/PhotoWorkspace';
import { useEditorStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { playHaptic } from '../utils/haptics';
import type { TileGrid } from '../world/tileGrid';

const INTRODUCTION = {
  title: 'Picture on your world',
  message:
    'Place a photo, flag or logo on this map. Transparent parts change nothing, and Undo takes it all back.',
};

export function PhotoOverlayScreen({
  navigation,
}: RootScreenProps<'PhotoOverlay'>): ReactElement | null {
  const project = useEditorStore((state) => state.session?.project);
  const replaceCells = useEditorStore((state) => state.replaceCells);

  function handleConfirm(grid: TileGrid): void {
    // The user may have gone back while the map was computed.
    if (navigation.isFocused()) {
      replaceCells(grid);
      playHaptic('success');
      navigation.goBack();
    }
  }

  return project ? (
    <PhotoWorkspace
      title="Add a photo"
      introduction={INTRODUCTION}
      world={project}
      confirmLabel="Apply"
      failureTitle="The picture was not added"
      onConfirm={handleConfirm}
    />
  ) : null;
}
