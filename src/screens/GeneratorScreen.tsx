import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { StackScreen } from '../components/common/StackScreen';
import { TextField } from '../components/common/TextField';
import { GeneratorPreviewCard } from '../components/generator/GeneratorPreviewCard';
import { GeneratorSettings } from '../components/generator/GeneratorSettings';
import { useProjectsStore } from '../hooks/useAppContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useGeneratorPreview } from '../hooks/useGeneratorPreview';
import type { RootScreenProps } from '../navigation/routes';
import { sizes, spacing } from '../theme/tokens';
import { playHaptic } from '../utils/haptics';
import { createGeneratedDraft } from '../world/generation/generatedDraft';
import { generateWorld } from '../world/generation/generateWorld';
import { DEFAULT_GEN_PARAMS, seedSchema } from '../world/generation/genParams';
import { createRandomSeed } from '../world/generation/worldNames';
import { runTask } from '../world/task';

export function GeneratorScreen({ navigation, route }: RootScreenProps<'Generator'>): ReactElement {
  const addProject = useProjectsStore((state) => state.addProject);
  const { seed: initialSeed, ...initialParams } = route.params ?? { seed: undefined };
  const [seedText, setSeedText] = useState(() => initialSeed ?? createRandomSeed(Math.random));
  const [params, setParams] = useState({ ...DEFAULT_GEN_PARAMS, ...initialParams });
  const { data: seed, error: seedError } = seedSchema.safeParse(seedText);
  const preview = useGeneratorPreview(seed, params);
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  async function createWorld(validSeed: string): Promise<void> {
    const grid =
      preview.isCurrent && preview.grid
        ? preview.grid
        : await runTask(generateWorld(validSeed, params));
    const projectId = await addProject(createGeneratedDraft(validSeed, params, grid));
    playHaptic('success');
    if (navigation.isFocused()) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Editor', params: { projectId } }],
      });
    }
  }

  function handleRollSeed(): void {
    playHaptic('selection');
    setSeedText(createRandomSeed(Math.random));
  }

  const footer = (
    <>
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
    <StackScreen title="Generate" footer={footer}>
      <GeneratorPreviewCard
        grid={preview.grid}
        isUpdating={seed !== undefined && !preview.isCurrent}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
      >
        <TextField
          label="Seed"
          variant="number"
          value={seedText}
          onChangeText={setSeedText}
          errorMessage={seedError?.issues[0].message}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          trailingControl={
            <IconButton
              label="Random seed"
              icon="dice-5-outline"
              color="accent"
              onPress={handleRollSeed}
            />
          }
        />
        <GeneratorSettings
          params={params}
          onChange={(changedParams) => setParams((current) => ({ ...current, ...changedParams }))}
        />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1.15, marginTop: spacing.md },
  controlsContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
