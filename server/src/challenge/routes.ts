import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import type { ApiRouter } from '../http/apiRouter.js';
import { checkUpload } from '../uploads/checkUpload.js';
import type { SaveSummary } from '../uploads/saveSummary.js';
import type { InsertOutcome, NewWorld } from '../worlds/repository.js';
import { storeWorld } from '../worlds/storeWorld.js';
import { deleteWorldFiles } from '../worlds/worldFiles.js';
import { createDailyRules } from './dailyRules.js';
import { getResetTime, getUtcDate } from './dates.js';
import { judgeSave, SCORING } from './judge.js';
import { getLeaderboard } from './leaderboard.js';
import {
  getChallengeOperation,
  getLeaderboardOperation,
  submitChallengeOperation,
  type Challenge,
  type ChallengeResult,
  type Verdict,
} from './schemas.js';
import { computeStreak } from './streak.js';

/** Throws an error that names each rule of `date` that `save` fails. */
function getPassingVerdict(date: string, save: SaveSummary): Verdict {
  const rules = createDailyRules(date);
  const verdict = judgeSave(rules, save);
  const failedRules = rules.filter((_, index) => !verdict.rules[index]?.isMet);
  if (failedRules.length > 0) {
    const noun = failedRules.length === 1 ? 'this rule' : 'these rules';
    const ruleTexts = failedRules.map(({ text }) => text).join('; ');
    throw new ApiError('challenge_rules_failed', `Your world does not meet ${noun}: ${ruleTexts}.`);
  }
  return verdict;
}

export function addChallengeRoutes(router: ApiRouter, dependencies: AppDependencies): void {
  const { challengeRepository, getCurrentTime } = dependencies;

  router.addRoute(getChallengeOperation, async ({ caller }): Promise<Challenge> => {
    const currentTime = getCurrentTime();
    const date = getUtcDate(currentTime);
    const entryDates = caller ? await challengeRepository.listEntryDates(caller.id) : [];
    return {
      date,
      serverTime: currentTime.toISOString(),
      resetsAt: getResetTime(date).toISOString(),
      rules: createDailyRules(date),
      scoring: SCORING,
      streak: computeStreak(entryDates, date),
    };
  });

  router.addRoute(getLeaderboardOperation, ({ caller }) =>
    getLeaderboard(dependencies, getUtcDate(getCurrentTime()), caller?.id),
  );

  router.addRoute(submitChallengeOperation, async ({ caller, body }): Promise<ChallengeResult> => {
    // The date is read once, when the upload has arrived, even if judging it passes midnight.
    const date = getUtcDate(getCurrentTime());
    if (body.date !== undefined && body.date !== date) {
      throw new ApiError('challenge_ended', 'That challenge has ended. A new one has started.');
    }
    const upload = await checkUpload(body);
    const verdict = getPassingVerdict(date, upload.summary);

    async function saveEntry(world: NewWorld): Promise<InsertOutcome> {
      const result = await challengeRepository.saveEntry({ date, score: verdict.score, world });
      if (result.deletedWorldId) {
        await deleteWorldFiles(dependencies, [result.deletedWorldId]);
      }
      return result.outcome;
    }
    const isBest = await storeWorld(
      dependencies,
      upload,
      {
        creatorId: caller.id,
        idempotencyKey: null,
        visibility: 'challenge',
        title: `Challenge ${date}`,
        tags: [],
        rulesAcceptedAt: null,
      },
      saveEntry,
    );

    return {
      verdict,
      isBest,
      streak: computeStreak(await challengeRepository.listEntryDates(caller.id), date),
      leaderboard: await getLeaderboard(dependencies, date, caller.id),
    };
  });
}
