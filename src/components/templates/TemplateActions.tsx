import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartProject } from '../../hooks/useStartProject';
import { useTaskAction } from '../../hooks/useTaskAction';
import { sizes, spacing } from '../../theme/tokens';
import { buildTemplate } from '../../world/templates/buildTemplate';
import type { Template } from '../../world/templates/template';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

/** Builds `template` and stores it as a new project. Leaving the screen cancels the build. */
export function TemplateActions({ template }: { template: Template }): ReactElement {
  const openInEditor = useStartProject();
  const openInInstall = useStartProject('Install');
  const { isBusy, progress, errorMessage, startTask, cancelTask } = useTaskAction();
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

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
        <IconButton label="Cancel" icon="close" disabled={progress === 1} onPress={cancelTask} />
      </View>
    );
  }
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title="The world was not created" text={errorMessage} />
      )}
      <ButtonRow>
        <Button
          label="Edit"
          variant="secondary"
          icon="pencil-outline"
          onPress={() => startTask(buildTemplate(template), openInEditor)}
        />
        <Button
          label="Install"
          icon="tray-arrow-down"
          onPress={() => startTask(buildTemplate(template), openInInstall)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.sm },
});
