import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ServerRefusalError } from '../../api/apiErrors';
import type { CommunityWorld } from '../../api/apiTypes';
import { reloadCommunity } from '../../api/communityCache';
import { createUploadOptions, type WorldUpload } from '../../api/worldUpload';
import { useEditorStore, useServices } from '../../hooks/useAppContext';
import { useWorldUpload } from '../../hooks/useWorldUpload';
import { playHaptic } from '../../utils/haptics';

type WorldFields =
  | { visibility: 'listed'; title: string; tags: string; acceptsRules: 'true' }
  | { visibility: 'unlisted'; title?: string };

export type Publication = UseMutationResult<CommunityWorld, Error, WorldFields> & {
  /** The export's progress from 0 to 1. The request that follows reports none. */
  progress: number;
};

/** Uploads a project as a listed or an unlisted world. */
export function usePublishWorld(projectId: string): Publication {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const exportUpload = useWorldUpload();
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const [progress, setProgress] = useState(0);

  function postWorld(upload: WorldUpload, fields: WorldFields): Promise<CommunityWorld> {
    // The key depends only on the revision, so a retry after a restart also gives the same world.
    const header = { 'idempotency-key': `${fields.visibility}:${upload.revisionKey}` };
    return apiClient.callSignedIn((client) =>
      client.POST('/worlds', { params: { header }, ...createUploadOptions(upload, fields) }),
    );
  }

  async function uploadWorld(fields: WorldFields): Promise<CommunityWorld> {
    setProgress(0);
    const upload = await exportUpload(projectId, { name: fields.title, onProgress: setProgress });
    setProgress(1);
    try {
      return await postWorld(upload, fields);
    } catch (error) {
      // Sharing has no form, so a name that is not allowed as a title gives way to the default.
      const isTitleRefused = error instanceof ServerRefusalError && error.field === 'title';
      if (isTitleRefused && fields.visibility === 'unlisted') {
        return postWorld(upload, { visibility: 'unlisted' });
      }
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: uploadWorld,
    onError: () => playHaptic('refusal'),
    async onSuccess(world) {
      playHaptic('success');
      reloadCommunity(queryClient);
      if (world.visibility === 'listed') {
        await updateProjectDetails(projectId, () => ({ publishedId: world.id }))
          // The world is published, even when full storage keeps the project from recording it.
          .catch(() => undefined);
      }
    },
  });
  return { ...mutation, progress };
}
