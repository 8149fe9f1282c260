import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { SizeId } from '../../world/generation/genParams';
import type { ProjectDraft } from '../../world/project/worldProject';
import { loadRealMap } from '../../world/realMaps/loadRealMap';
import type { RegionId } from '../../world/realMaps/regions';
import { runTask, TaskCancelledError } from '../../world/task';

/** Returns the most recently loaded map, which stays on screen while the next one loads. */
export function useRealMapPreview(regionId: RegionId, size: SizeId): ProjectDraft | undefined {
  const [draft, setDraft] = useState<ProjectDraft>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const controller = new AbortController();
    runTask(loadRealMap(regionId, size), { signal: controller.signal }).then(
      setDraft,
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) {
          showBoundary(error);
        }
      },
    );
    return () => controller.abort();
  }, [regionId, size, showBoundary]);

  return draft;
}
