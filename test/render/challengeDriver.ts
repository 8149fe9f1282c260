import type { ApiSchemas } from '../../src/api/apiTypes';
import { addKingdoms } from '../../src/world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../src/world/project/worldProject';
import { createFakeApiServer } from '../fakes/fakeApiServer';
import { createChallenge, createEntry, TODAY } from '../fakes/testChallenges';
import { createIdGenerator, createLandProject, fillArea } from '../fakes/testKingdoms';

const TOP_ENTRIES = Array.from({ length: 7 }, (_, index) => createEntry(index + 1));

const SUBMISSION_RESULT: ApiSchemas['ChallengeResult'] = {
  verdict: { rules: [], precisionPoints: 600, terrainCount: 2, varietyPoints: 40, score: 640 },
  isBest: true,
  streak: { count: 3, lastDate: TODAY },
  leaderboard: { date: TODAY, entries: TOP_ENTRIES, ownEntry: createEntry(77, true) },
};

export function createChallengeServer(challenge = createChallenge()) {
  const server = createFakeApiServer();
  server.setRoute('GET /challenge/today', () => challenge);
  server.setRoute('GET /challenge/leaderboard', () => ({
    ...SUBMISSION_RESULT.leaderboard,
    ownEntry: null,
  }));
  server.setRoute('POST /challenge/submit', () => SUBMISSION_RESULT);
  return server;
}

/** Meets the three rules of `createChallenge`. */
export function createChallengeProject(overrides: Partial<WorldProject> = {}): WorldProject {
  const project = createLandProject({ width: 64, height: 64, modIds: ['total-chaos'] });
  fillArea(project, { x: 0, y: 0, width: 64, height: 16 }, 'sand');
  return { ...addKingdoms(project, 2, createIdGenerator()), challengeDate: TODAY, ...overrides };
}
