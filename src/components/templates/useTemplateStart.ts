import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStartProject } from '../../hooks/useStartProject';
import type { ProjectDraft } from '../../world/project/worldProject';
import { runTask, TaskCancelledError } from '../../world/task';
import { buildTemplate } from '../../world/templates/buildTemplate';
import type { Template } from '../../world/templates/template';

interface TemplateStart {
  readonly isBusy: boolean;
  /** From 0 to 1 while the world is built. At 1 it is being stored, which cannot be cancelled. */
  readonly progress: number;
  readonly errorMessage?: string;
  readonly editTemplate: () => void;
  readonly installTemplate: () => void;
  readonly cancelBuild: () => void;
}

/** Builds `template` and stores it as a new project. Leaving the screen cancels the build. */
export function useTemplateStart(template: Template): TemplateStart {
  const startProject = useStartProject();
  const startInstall = useStartProject('Install');
  const { isBusy, errorMessage, runAction } = useAsyncAction();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(undefined);
  const cancelBuild = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelBuild, [cancelBuild]));

  async function buildAndOpen(openDraft: (draft: ProjectDraft) => Promise<void>): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      const draft = await runTask(buildTemplate(template), { signal, onProgress: setProgress });
      setProgress(1);
      await openDraft(draft);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) {
        throw error;
      }
    }
  }

  return {
    isBusy,
    progress,
    errorMessage,
    editTemplate: () => runAction(() => buildAndOpen(startProject)),
    installTemplate: () => runAction(() => buildAndOpen(startInstall)),
    cancelBuild,
  };
}
