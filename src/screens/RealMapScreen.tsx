import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { SizeControl } from '../components/common/SizeControl';
import { StackScreen } from '../components/common/StackScreen';
import { RealMapCredits } from '../components/realMaps/RealMapCredits';
import { RealMapPreview } from '../components/realMaps/RealMapPreview';
import { RegionPicker } from '../components/realMaps/RegionPicker';
import { useRealMapPreview } from '../components/realMaps/useRealMapPreview';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useStartProject } from '../hooks/useStartProject';
import { sizes, spacing } from '../theme/tokens';
import type { SizeId } from '../world/generation/genParams';
import { loadRealMap } from '../world/realMaps/loadRealMap';
import { getRealMapSize, type RegionId } from '../world/realMaps/regions';
import { runTask } from '../world/task';

export function RealMapScreen(): ReactElement {
  const [regionId, setRegionId] = useState<RegionId>('europe');
  const [size, setSize] = useState<SizeId>('medium');
  const previewDraft = useRealMapPreview(regionId, size);
  const startProject = useStartProject();
  const { isBusy, errorMessage, runAction } = useAsyncAction();

  async function createWorld(): Promise<void> {
    await startProject(await runTask(loadRealMap(regionId, size)));
  }

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not created" text={errorMessage} />
      )}
      <Button label="Create" isBusy={isBusy} onPress={() => runAction(createWorld)} />
    </>
  );

  return (
    <StackScreen title="Real Map" footer={footer}>
      <RealMapPreview draft={previewDraft} />
      <ScrollView style={styles.controls} contentContainerStyle={styles.controlsContent}>
        <RegionPicker value={regionId} onChange={setRegionId} />
        <SizeControl
          value={size}
          onChange={setSize}
          getGridSize={(sizeId) => getRealMapSize(regionId, sizeId)}
        />
        <RealMapCredits />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, marginTop: spacing.sm },
  controlsContent: { paddingHorizontal: sizes.screenMargin },
});
