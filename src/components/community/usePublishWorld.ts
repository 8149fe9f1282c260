import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ServerRefusalError } from '../../api/apiErrors';
import type { CommunityWorld } from '../../api/apiTypes';
import { reloadCommunity } from '../../api/communityCache';
import { createUploadOptions } from '../../api/worldUpload';
import { useEditorStore, useServices, useToastStore } from '../../hooks/useAppContext';
import { useWorldUpload } from '../../hooks/useWorldUpload';
import { describeRequestError } from '../../store/requestMessages';
import { playHaptic } from '../../utils/haptics';

type WorldFields =
  | { visibility: 'listed'; title: string; tags: string; acceptsRules: 'true' }
  | { visibility: 'unlisted'; title?: string };

export type Publication = UseMutationResult<CommunityWorld, Error, WorldFields> & {
  /** The export's progress from 0 to 1. The request that follows reports none. */
  progress: number;
};

export function findRefusedField(error: unknown): 'title' | 'tags' | undefined {
  const field = error instanceof ServerRefusalError ? error.field : undefined;
  return field === 'title' || field === 'tags' ? field : undefined;
}

/** Uploads a project as a listed or an unlisted world. */
export function usePublishWorld(projectId: string): Publication {
  const { apiClient } = useServices();
  const navigation = useNavigation();
  const showToast = useToastStore((state) => state.showToast);
  const queryClient = useQueryClient();
  const exportUpload = useWorldUpload();
  const updateProjectDetails = useEditorStore((state) => state.updateProjectDetails);
  const [progress, setProgress] = useState(0);

  async function postWorld(fields: WorldFields): Promise<CommunityWorld> {
    setProgress(0);
    const upload = await exportUpload(projectId, { name: fields.title, onProgress: setProgress });
    setProgress(1);
    // The key depends only on the revision, so a retry after a restart also gives the same world.
    const header = { 'idempotency-key': `${fields.visibility}:${upload.revisionKey}` };
    return apiClient.callSignedIn((client) =>
      client.POST('/worlds', { params: { header }, ...createUploadOptions(upload, fields) }),
    );
  }

  async function uploadWorld(fields: WorldFields): Promise<CommunityWorld> {
    try {
      return await postWorld(fields);
    } catch (error) {
      // Sharing has no form, so a name that is not allowed as a title gives way to the default.
      if (fields.visibility === 'unlisted' && findRefusedField(error) === 'title') {
        return postWorld({ visibility: 'unlisted' });
      }
      throw error;
    }
  }

  /** A large upload takes minutes and outlives its screen, which otherwise shows the result. */
  function showToastIfClosed(tone: 'success' | 'danger', text: string): void {
    if (!navigation.isFocused()) {
      showToast({ tone, text });
    }
  }

  const mutation = useMutation({
    mutationFn: uploadWorld,
    onError(error) {
      playHaptic('refusal');
      showToastIfClosed('danger', `Your world was not uploaded. ${describeRequestError(error)}`);
    },
    async onSuccess(world) {
      playHaptic('success');
      showToastIfClosed('success', `${world.title} is on your creator page`);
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
