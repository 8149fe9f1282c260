import { useMemo, type ReactElement } from 'react';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/StackScreen';
import { GeneratorPreviewCard } from '../components/generator/GeneratorPreviewCard';
import { GeneratorSettings } from '../components/generator/GeneratorSettings';
import { SeedField } from '../components/generator/SeedField';
import { SeedLinkBanner } from '../components/generator/SeedLinkBanner';
import { SettingsScrollView } from '../components/generator/SettingsScrollView';
import { ShareSeedButton } from '../components/generator/ShareSeedButton';
import { useGeneratorInput } from '../components/generator/useGeneratorInput';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useTaskPreview } from '../hooks/useTaskPreview';
import { useStartProject } from '../hooks/useStartProject';
import type { RootScreenProps } from '../navigation/routes';
import { createGeneratedDraft } from '../world/generation/generatedDraft';
import { generateWorld } from '../world/generation/generateWorld';
import { seedSchema } from '../world/generation/genParams';
import { runTask } from '../world/task';

export function GeneratorScreen({ route }: RootScreenProps<'Generator'>): ReactElement {
  const input = useGeneratorInput(route.params);
  const { params, linkProblem } = input;
  const { data: seed, error: seedError } = seedSchema.safeParse(input.seedText);
  const preview = useTaskPreview(
    useMemo(
      () => (seed === undefined ? undefined : () => generateWorld(seed, params)),
      [seed, params],
    ),
  );
  const startProject = useStartProject();
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  async function createWorld(validSeed: string): Promise<void> {
    const grid = preview.currentResult ?? (await runTask(generateWorld(validSeed, params)));
    await startProject(createGeneratedDraft(validSeed, params, grid));
  }

  const footer = (
    <>
      {linkProblem && <SeedLinkBanner problem={linkProblem} onDismiss={input.dismissLinkProblem} />}
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not created" text={errorMessage} />
      )}
      <Button
        label="Create"
        isBusy={isBusy}
        disabled={seed === undefined}
        onPress={() => seed && runAction(() => createWorld(seed))}
      />
    </>
  );

  return (
    <StackScreen
      isWide
      title="Generate"
      headerAccessory={<ShareSeedButton seed={seed} params={params} />}
      footer={footer}
    >
      <GeneratorPreviewCard grid={preview.result} progress={preview.progress} />
      {/* A link remounts the controls, which scrolls its seed, layout and theme into view. */}
      <SettingsScrollView key={input.appliedLinkCount}>
        <SeedField
          value={input.seedText}
          errorMessage={seedError?.issues[0].message}
          onChange={input.setSeedText}
        />
        <GeneratorSettings params={params} onChange={input.changeParams} />
      </SettingsScrollView>
    </StackScreen>
  );
}
