import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import type { Template } from '../../world/templates/template';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { useTemplateStart } from './useTemplateStart';

export function TemplateActions({ template }: { template: Template }): ReactElement {
  const { isBusy, progress, errorMessage, editTemplate, installTemplate, cancelBuild } =
    useTemplateStart(template);

  if (isBusy) {
    // A wide Cancel button would take the second tap of a double tap on Edit or Install.
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <AppText variant="caption" color="textSecondary">
            {progress < 1 ? 'Building the world…' : 'Saving to My Worlds…'}
          </AppText>
          <ProgressBar label="Building the world" progress={progress} />
        </View>
        <IconButton label="Cancel" icon="close" disabled={progress === 1} onPress={cancelBuild} />
      </View>
    );
  }
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not created" text={errorMessage} />
      )}
      <View style={styles.row}>
        <Button
          label="Edit"
          variant="secondary"
          icon="pencil-outline"
          onPress={editTemplate}
          style={styles.button}
        />
        <Button label="Install" onPress={installTemplate} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
  button: { flex: 1 },
});
