import { useEffect } from 'react';
import { resolveMods } from '../world/mods/modStack';
import type { RuleMod } from '../world/mods/ruleMod';
import { computeWorldRules, type WorldRules } from '../world/mods/worldRules';
import type { ProjectDetails, WorldProject } from '../world/project/worldProject';
import { useEditorStore, useModsStore } from './useAppContext';

export interface WorldMods {
  readonly project: WorldProject;
  /** The project's mods in stacking order, without the custom ones until those are read. */
  readonly enabledMods: RuleMod[];
  readonly rules: WorldRules;
  readonly updateDetails: (getChanges: (project: WorldProject) => Partial<ProjectDetails>) => void;
}

/** Returns the mods and rules of the project that is open in the editor, and loads custom mods. */
export function useWorldMods(): WorldMods | undefined {
  const project = useEditorStore((state) => state.session?.project);
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const customMods = useModsStore((state) => state.customMods);
  const loadMods = useModsStore((state) => state.loadMods);

  useEffect(() => {
    // The store's `status` reports a failure.
    loadMods().catch(() => undefined);
  }, [loadMods]);

  if (!project) {
    return undefined;
  }
  const { playedWorld, ageCycle } = project;
  const enabledMods = resolveMods(project.modIds, customMods);
  return {
    project,
    enabledMods,
    rules: computeWorldRules({ base: playedWorld, mods: enabledMods, ageCycle }),
    updateDetails: (getChanges) => void updateProjectDetails(project.id, getChanges),
  };
}
