import { useCallback, useState, type ReactElement } from 'react';
import { useTaskPreview } from '../../hooks/useTaskPreview';
import { playHaptic } from '../../utils/haptics';
import {
  DEFAULT_NATURALISE_PARAMS,
  NATURALISE_SLIDER_IDS,
  type NaturaliseParams,
} from '../../world/generation/sketch/naturaliseParams';
import { createRandomSeed } from '../../world/generation/worldNames';
import { naturaliseProject } from '../../world/naturaliseProject';
import type { WorldProject } from '../../world/project/worldProject';
import type { TileGrid } from '../../world/tileGrid';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { StackScreen } from '../common/StackScreen';
import { GeneratorPreviewCard } from '../generator/GeneratorPreviewCard';
import { SettingSliders } from '../generator/SettingSliders';
import { SettingsScrollView } from '../generator/SettingsScrollView';
import { ThemeChips } from '../generator/ThemeChips';
import { CapitalWarning } from './CapitalWarning';

const VIEW_OPTIONS = [
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
] as const;

interface NaturaliseWorkspaceProps {
  project: WorldProject;
  onApply: (grid: TileGrid) => void;
}

export function NaturaliseWorkspace({ project, onApply }: NaturaliseWorkspaceProps): ReactElement {
  const [seed, setSeed] = useState(() => createRandomSeed(Math.random));
  const [params, setParams] = useState<NaturaliseParams>({
    ...DEFAULT_NATURALISE_PARAMS,
    theme: project.genParams?.theme ?? DEFAULT_NATURALISE_PARAMS.theme,
  });
  const [view, setView] = useState<'before' | 'after'>('after');
  const {
    result: grid,
    currentResult: currentGrid,
    progress,
  } = useTaskPreview(
    useCallback(() => naturaliseProject(project, seed, params), [project, seed, params]),
  );
  const visibleResult = view === 'after' ? grid : undefined;

  function changeParams(changedParams: Partial<NaturaliseParams>): void {
    setParams((current) => ({ ...current, ...changedParams }));
    setView('after');
  }

  function handleRoll(): void {
    playHaptic('selection');
    setSeed(createRandomSeed(Math.random));
    setView('after');
  }

  return (
    <StackScreen
      isWide
      title="Naturalise"
      headerAccessory={
        <IconButton
          label="Try another version"
          icon="dice-5-outline"
          color="accent"
          onPress={handleRoll}
        />
      }
      footer={
        <Button
          label="Apply"
          disabled={!currentGrid}
          onPress={() => currentGrid && onApply(currentGrid)}
        />
      }
    >
      <GeneratorPreviewCard
        label={visibleResult ? 'World preview' : 'Your sketch'}
        grid={visibleResult ?? project}
        progress={progress}
      />
      <SettingsScrollView>
        <SegmentedControl label="Compare" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {grid && <CapitalWarning project={project} grid={grid} />}
        <ThemeChips value={params.theme} onChange={(theme) => changeParams({ theme })} />
        <SettingSliders
          ids={NATURALISE_SLIDER_IDS}
          values={params}
          onChange={(id, value) => changeParams({ [id]: value })}
        />
        <AppText variant="caption" color="textSecondary">
          {project.playedWorld?.hasRecords
            ? 'Only the land that you added is repainted, so the game’s towns and people are safe.'
            : 'Your land, lakes and mountains stay, and everything else is repainted.'}{' '}
          Coasts sets how ragged the shores get, and Mountains adds ranges to yours.
        </AppText>
      </SettingsScrollView>
    </StackScreen>
  );
}
