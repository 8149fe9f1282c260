import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImportStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStartProject } from '../../hooks/useStartProject';
import { spacing } from '../../theme/tokens';
import type { ImportedWorld } from '../../world/saveFormat/importWorld';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function ReviewActions({ world }: { world: ImportedWorld }): ReactElement {
  const { slots, adoptWorld, cancelStep } = useImportStore((state) => state);
  const startProject = useStartProject();
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not imported" text={errorMessage} />
      )}
      <View style={styles.buttons}>
        <Button
          label={slots.length > 0 ? 'Other worlds' : 'Cancel'}
          variant="secondary"
          disabled={isBusy}
          onPress={cancelStep}
          style={styles.button}
        />
        <Button
          label="Import"
          isBusy={isBusy}
          onPress={() => runAction(async () => startProject(await adoptWorld(world)))}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
