import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ProjectSummary } from '../world/project/worldProject';
import { useProjectsStore } from './useAppContext';

export type Thumbnail = { status: 'loading' | 'failed' } | { status: 'ready'; uri: string };

/** Loads only on the focused screen, so that autosaves in the editor draw no thumbnails. */
export function useThumbnail(summary: ProjectSummary): Thumbnail {
  const library = useProjectsStore((state) => state.library);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<{ projectId: string; thumbnail: Thumbnail }>();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const abortController = new AbortController();
    function storeThumbnail(thumbnail: Thumbnail): void {
      if (!abortController.signal.aborted) {
        setResult({ projectId: summary.id, thumbnail });
      }
    }
    library.getThumbnailUri(summary, abortController.signal).then(
      (uri) => storeThumbnail({ status: 'ready', uri }),
      () => storeThumbnail({ status: 'failed' }),
    );
    return () => abortController.abort();
  }, [library, summary, isFocused]);

  // A list recycles its cells, so the last result can belong to another project.
  return result?.projectId === summary.id ? result.thumbnail : { status: 'loading' };
}
