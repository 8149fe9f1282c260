import { useState, type ReactElement } from 'react';
import { useEditorStore, useToolStore } from '../../hooks/useAppContext';
import { listPaintsByCoverage } from '../../world/editing/mapStatistics';
import type { Paint } from '../../world/editing/paint';
import { MIRROR_MODES } from '../../world/editing/writeOptions';
import { TilePickerSheet } from '../palette/TilePickerSheet';
import { ControlGroup } from './ControlGroup';
import { ToolButton } from './ToolButton';
import { MIRROR_DISPLAYS } from './toolDisplay';

export function ModeToggles(): ReactElement {
  const mapEditor = useEditorStore((state) => state.session?.mapEditor);
  const mirror = useToolStore((state) => state.mirror);
  const isReplacing = useToolStore((state) => state.replaceTarget !== undefined);
  const isGridShown = useToolStore((state) => state.isGridShown);
  const isReliefShown = useToolStore((state) => state.isReliefShown);
  const setOptions = useToolStore((state) => state.setOptions);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [paintsOnMap, setPaintsOnMap] = useState<Paint[]>([]);

  function cycleMirror(): void {
    setOptions({ mirror: MIRROR_MODES[(MIRROR_MODES.indexOf(mirror) + 1) % MIRROR_MODES.length] });
  }

  function toggleReplace(): void {
    if (isReplacing) {
      setOptions({ replaceTarget: undefined });
    } else if (mapEditor) {
      setPaintsOnMap(listPaintsByCoverage(mapEditor.grid).map(({ paint }) => paint));
      setIsPickerVisible(true);
    }
  }

  return (
    <>
      <ControlGroup isVertical>
        <ToolButton
          {...MIRROR_DISPLAYS[mirror]}
          caption={null}
          isChecked={mirror !== 'off'}
          onPress={cycleMirror}
        />
        <ToolButton
          role="switch"
          label="Replace mode"
          caption={null}
          icon="find-replace"
          isChecked={isReplacing}
          onPress={toggleReplace}
        />
        <ToolButton
          role="switch"
          label="Chunk grid"
          caption={null}
          icon="grid"
          isChecked={isGridShown}
          onPress={() => setOptions({ isGridShown: !isGridShown })}
        />
        <ToolButton
          role="switch"
          label="Terrain view"
          caption={null}
          icon="terrain"
          isChecked={isReliefShown}
          onPress={() => setOptions({ isReliefShown: !isReliefShown })}
        />
      </ControlGroup>
      <TilePickerSheet
        title="Paint only over"
        isVisible={isPickerVisible}
        suggestions={{ title: 'On this map', paints: paintsOnMap }}
        onSelect={(replaceTarget) => setOptions({ replaceTarget })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
