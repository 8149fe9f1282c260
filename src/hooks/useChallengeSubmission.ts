import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '../api/apiErrors';
import type { ApiSchemas } from '../api/apiTypes';
import { createUploadOptions } from '../api/worldUpload';
import type { RootNavigation } from '../navigation/routes';
import type { DailyChallenge } from '../services/challengeStorage';
import { cacheSubmissionResult, CHALLENGE_QUERY_KEY } from '../store/challengeQueries';
import { playHaptic } from '../utils/haptics';
import type { ChecklistItem } from '../world/challenge/checklist';
import { useServices } from './useAppContext';
import { useChecklistLoader } from './useChecklistLoader';
import { useWorldUpload } from './useWorldUpload';

export class RulesFailedError extends Error {
  constructor(readonly failedItems: readonly ChecklistItem[]) {
    super(`The project fails ${failedItems.length} challenge rules`);
  }
}

interface ChallengeEntry {
  readonly challenge: DailyChallenge;
  readonly projectId: string;
}

export type ChallengeSubmission = UseMutationResult<
  ApiSchemas['ChallengeResult'],
  Error,
  ChallengeEntry
>;

/** Uploads a project that meets every rule, then opens the leaderboard. Nothing is queued. */
export function useChallengeSubmission(): ChallengeSubmission {
  const { apiClient } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const loadChecklist = useChecklistLoader();
  const createUpload = useWorldUpload();

  return useMutation({
    async mutationFn({ challenge, projectId }: ChallengeEntry) {
      const { items } = await loadChecklist(challenge, projectId);
      const failedItems = items.filter(({ isMet }) => !isMet);
      if (failedItems.length > 0) {
        throw new RulesFailedError(failedItems);
      }
      // The zip becomes public, and the project's own name has passed no word filter.
      const upload = await createUpload(projectId, { name: `Challenge ${challenge.date}` });
      const options = createUploadOptions(upload, { date: challenge.date });
      return apiClient.callSignedIn((client) => client.POST('/challenge/submit', { ...options }));
    },
    onSuccess(result) {
      cacheSubmissionResult(queryClient, result);
      playHaptic('success');
      if (navigation.isFocused()) {
        navigation.navigate('Leaderboard');
      }
    },
    onError(error) {
      playHaptic('refusal');
      if (hasErrorCode(error, 'challenge_ended', 'challenge_rules_failed')) {
        void queryClient.invalidateQueries({ queryKey: CHALLENGE_QUERY_KEY });
      }
    },
  });
}
