import { describe, expect, it, vi } from 'vitest';
import { createDailyRules } from '../../src/challenge/dailyRules.js';
import { describeContract, START_TIME, type TestApi } from '../support/api.js';
import { expectError, type ApiClient } from '../support/apiClient.js';
import { createSave, createWorldZip, satisfyRules } from '../support/worldZip.js';

const TODAY = '2027-03-10';

async function submitOnDates(api: TestApi, creator: ApiClient, dates: string[]) {
  for (const date of dates) {
    api.setTime(`${date}T12:00:00Z`);
    await creator.submitEntry();
  }
  api.setTime(START_TIME);
}

async function listRankedIds(client: ApiClient) {
  return (await client.getLeaderboard()).entries.map(({ creatorId }) => creatorId);
}

describeContract((startApi) => {
  describe('GET /challenge/today', () => {
    it('changes at 00:00 UTC', async () => {
      const api = await startApi();

      api.setTime('2027-03-10T23:59:59.999Z');
      expect(await api.guest.getChallenge()).toMatchObject({
        date: TODAY,
        rules: createDailyRules(TODAY),
        resetsAt: '2027-03-11T00:00:00.000Z',
        streak: { count: 0, lastDate: null },
      });

      api.setTime('2027-03-11T00:00:00.000Z');
      expect(await api.guest.getChallenge()).toMatchObject({
        date: '2027-03-11',
        rules: createDailyRules('2027-03-11'),
      });
    });
  });

  describe('POST /challenge/submit', () => {
    it('ranks a valid world, whose thumbnail is public but which is in no list', async () => {
      const api = await startApi();
      const creator = await api.register();

      const { verdict, isBest, leaderboard } = await creator.submitEntry();

      expect(isBest).toBe(true);
      expect(leaderboard.ownEntry).toMatchObject({ rank: 1, score: verdict.score, isMine: true });
      expect(leaderboard.entries).toEqual([leaderboard.ownEntry]);
      await api.guest.call(`GET ${new URL(leaderboard.ownEntry?.thumbUrl ?? '').pathname}`);
      expect(await creator.listTitles()).toEqual([]);
      expect(await creator.listTitles('/me/worlds')).toEqual([]);
    });

    it('keeps the zip of an entry from others until its day ends', async () => {
      const api = await startApi();
      const { leaderboard } = await (await api.register()).submitEntry();
      const request = `GET /worlds/${String(leaderboard.ownEntry?.worldId)}/file`;

      expectError(await api.guest.send(request), 'forbidden');
      api.setTime('2027-03-11T00:00:00.000Z');
      expect(await api.guest.getStatus(request)).toBe(200);
    });

    it('names the rule that fails, and stores nothing', async () => {
      const api = await startApi();
      const creator = await api.register();
      const rules = createDailyRules(TODAY);
      const file = await createWorldZip(createSave(satisfyRules(rules, -0.1)));

      expectError(await creator.sendEntry({ file }), 'challenge_rules_failed', {
        message: `Your world does not meet this rule: ${String(rules[0]?.text)}.`,
      });
      expect((await creator.getChallenge()).streak.count).toBe(0);
      expect(await api.listFiles()).toEqual([]);
    });

    it('trusts neither the manifest nor the form', async () => {
      const api = await startApi();
      api.setTime('2027-03-09T12:00:00Z');
      const creator = await api.register();
      const { rules } = await creator.getChallenge();
      const [, kingdomRule, modRule] = rules;
      const file = await createWorldZip(
        createSave({ tileCounts: satisfyRules(rules).tileCounts }),
        {
          kingdoms: new Array(kingdomRule?.value).fill({}),
          modIds: [modRule?.param],
        },
      );

      expect(rules.map(({ type }) => type)).toEqual([
        'minPercentTile',
        'kingdomCount',
        'modRequired',
      ]);
      expectError(await creator.sendEntry({ file, score: '1000' }), 'challenge_rules_failed', {
        message: `Your world does not meet these rules: ${String(kingdomRule?.text)}; ${String(modRule?.text)}.`,
      });
    });

    it("refuses yesterday's challenge", async () => {
      const creator = await (await startApi()).register();

      expectError(await creator.sendEntry({ date: '2027-03-09' }), 'challenge_ended');
    });

    it('keeps the best entry of the day, and only its files', async () => {
      const api = await startApi();
      const creator = await api.register();
      await creator.submitEntry(4);
      const best = await creator.submitEntry(1);

      const last = await creator.submitEntry(2);

      expect([best.isBest, last.isBest]).toEqual([true, false]);
      expect(last.leaderboard).toEqual(best.leaderboard);
      expect(await api.listFiles()).toHaveLength(2);
    });

    it('keeps the best of simultaneous entries, and counts the day once', async () => {
      const api = await startApi();
      const creator = await api.register();
      await submitOnDates(api, creator, ['2027-03-09']);

      const results = await Promise.all([3, 1, 4, 2].map((margin) => creator.submitEntry(margin)));

      expect(results.map(({ streak }) => streak.count)).toEqual([2, 2, 2, 2]);
      expect((await creator.getLeaderboard()).entries).toMatchObject([
        { score: results[1]?.verdict.score },
      ]);
      expect(await api.listFiles()).toHaveLength(4);
    });

    it('keeps the streak, and takes a lower score, after the entry world is deleted', async () => {
      const creator = await (await startApi()).register();
      const { leaderboard } = await creator.submitEntry();

      await creator.call(`DELETE /worlds/${String(leaderboard.ownEntry?.worldId)}`);

      expect((await creator.getLeaderboard()).ownEntry).toBeNull();
      expect((await creator.getChallenge()).streak.count).toBe(1);
      expect((await creator.submitEntry(5)).isBest).toBe(true);
    });
  });

  describe('the streak', () => {
    it.each([
      ['rises after yesterday', ['2027-03-08', '2027-03-09'], 2, 3],
      ['restarts after a gap', ['2027-03-07', '2027-03-08'], 0, 1],
      ['is unchanged on the same day', ['2027-03-07', '2027-03-09', TODAY], 2, 2],
    ])('%s', async (_, dates, countBefore, countAfter) => {
      const api = await startApi();
      const creator = await api.register();
      await submitOnDates(api, creator, dates);

      expect(await creator.call('GET /me')).toMatchObject({ streak: { count: countBefore } });
      expect((await creator.submitEntry()).streak).toEqual({ count: countAfter, lastDate: TODAY });
    });

    it('counts an entry from before midnight that is stored after the next one', async () => {
      const api = await startApi();
      const creator = await api.register();
      await submitOnDates(api, creator, ['2027-03-09']);
      api.setTime('2027-03-10T23:59:59.999Z');
      const { challengeRepository } = api.dependencies;
      const saveEntry = challengeRepository.saveEntry.bind(challengeRepository);
      vi.spyOn(challengeRepository, 'saveEntry').mockImplementationOnce(async (entry) => {
        api.setTime('2027-03-11T00:00:01Z');
        await creator.submitEntry();
        return saveEntry(entry);
      });

      const { streak, leaderboard } = await creator.submitEntry();

      expect(leaderboard).toMatchObject({ date: TODAY, ownEntry: { rank: 1 } });
      expect(streak).toEqual({ count: 3, lastDate: '2027-03-11' });
    });
  });

  describe('GET /challenge/leaderboard', () => {
    it('gives a tie to the entry that reached the score first', async () => {
      const api = await startApi();
      const [improver, leader] = [await api.register(), await api.register()];
      await improver.submitEntry(3);
      await leader.submitEntry(1);

      await improver.submitEntry(1);
      await leader.submitEntry(1);

      expect(await listRankedIds(api.guest)).toEqual([leader.id, improver.id]);
    });

    it('has the top 50 and the rank of a caller below them', async () => {
      const api = await startApi();
      const rivals = await api.registerMany(52);
      await Promise.all(rivals.map((rival, index) => rival.submitEntry(index % 2)));
      const { leaderboard } = await (await api.register()).submitEntry(1);

      expect(leaderboard.entries.map(({ rank }) => rank)).toEqual(
        Array.from({ length: 50 }, (_, index) => index + 1),
      );
      expect(leaderboard.ownEntry).toMatchObject({ rank: 53 });
    });

    it('counts no hidden or banned entry in the rank of a caller below the top', async () => {
      const api = await startApi();
      const rivals = await api.registerMany(4);
      const results = await Promise.all(rivals.map((rival) => rival.submitEntry()));
      const caller = await api.register();
      const { leaderboard } = await caller.submitEntry();
      // The second rival is both hidden and banned.
      for (const index of [0, 1]) {
        await api.moderate('hide', String(results[index]?.leaderboard.ownEntry?.worldId));
        await api.moderate('ban', String(rivals[index + 1]?.id));
      }

      expect(
        await api.dependencies.challengeRepository.findRankedEntry(leaderboard.date, caller.id),
      ).toMatchObject({ rank: 2 });
    });

    it('drops an entry whose world is hidden', async () => {
      const api = await startApi();
      const [leader, follower] = [await api.register(), await api.register()];
      const { leaderboard } = await leader.submitEntry(0);
      await follower.submitEntry(1);

      await api.moderate('hide', String(leaderboard.ownEntry?.worldId));

      expect(await leader.getLeaderboard()).toMatchObject({
        entries: [{ rank: 1, creatorId: follower.id }],
        ownEntry: null,
      });
    });

    it('starts empty each day', async () => {
      const api = await startApi();
      await submitOnDates(api, await api.register(), ['2027-03-09']);

      expect(await listRankedIds(api.guest)).toEqual([]);
    });
  });
});
