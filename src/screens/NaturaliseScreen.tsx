import { useState, type ReactElement } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { StackScreen } from '../components/common/StackScreen';
import { NaturaliseWorkspace } from '../components/naturalise/NaturaliseWorkspace';
import { MapFan } from '../components/worlds/MapFan';
import { useEditorStore, useToastStore } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { playHaptic } from '../utils/haptics';
import { hasDrawnLand } from '../world/generation/sketch/sketchCoverage';
import type { TileGrid } from '../world/tileGrid';

export function NaturaliseScreen({ navigation }: RootScreenProps<'Naturalise'>): ReactElement {
  const project = useEditorStore((state) => state.session?.project);
  const replaceCells = useEditorStore((state) => state.replaceCells);
  const showToast = useToastStore((state) => state.showToast);
  // Read once, so that Apply does not start another preview while the screen closes.
  const [sketch] = useState(() => (project && hasDrawnLand(project) ? project : undefined));

  function handleApply(grid: TileGrid): void {
    if (navigation.isFocused()) {
      replaceCells(grid);
      playHaptic('success');
      showToast({ tone: 'success', text: 'Naturalised. Undo brings your sketch back.' });
      navigation.goBack();
    }
  }

  if (sketch) {
    return <NaturaliseWorkspace project={sketch} onApply={handleApply} />;
  }
  return (
    <StackScreen title="Naturalise">
      <EmptyState
        illustration={<MapFan />}
        title="Draw some land first"
        message="Paint rough shapes and lines of mountains. Naturalise turns them into coasts, ranges, rivers and biomes."
        action={{ label: 'Back to the editor', onPress: () => navigation.goBack() }}
      />
    </StackScreen>
  );
}
