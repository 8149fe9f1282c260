import { createChallengeDraft } from '../../../src/world/challenge/challengeDraft';
import type { ChallengeRule } from '../../../src/world/challenge/challengeRules';
import { createChecklist } from '../../../src/world/challenge/checklist';
import { findCountedPaint } from '../../../src/world/challenge/rulePaints';
import { addKingdoms } from '../../../src/world/kingdoms/placeKingdoms';
import type { WorldProject } from '../../../src/world/project/worldProject';
import { runTaskSync } from '../../../src/world/task';
import { getTile } from '../../../src/world/tiles/tileCatalog';
import {
  createKingdomRule,
  createModRule,
  createPercentRule,
  SCORING,
} from '../../fakes/testChallenges';
import { createIdGenerator, createKingdom, createLandProject } from '../../fakes/testKingdoms';
import { createTestProject } from '../../fakes/testWorlds';

const QUARTER_CELL_COUNT = (64 * 64) / 4;

function checkRule(rule: ChallengeRule, project: WorldProject) {
  return createChecklist({ rules: [rule], scoring: SCORING }, project, []).items[0];
}

function createProjectWithSand(cellCount: number) {
  const project = createLandProject({ width: 64, height: 64 });
  project.tiles.fill(getTile('sand').index, 0, cellCount);
  return project;
}

test.each([
  ['minPercentTile', -1, { isMet: false, valueText: '24.9%' }],
  ['minPercentTile', 0, { isMet: true, valueText: '25%', progress: 1 }],
  ['maxPercentTile', 0, { isMet: true, valueText: '25%', progress: 1 }],
  ['maxPercentTile', 1, { isMet: false, valueText: '25.1%' }],
] as const)('%s at %d cells from its target gives %j', (type, cellOffset, expectedItem) => {
  const project = createProjectWithSand(QUARTER_CELL_COUNT + cellOffset);

  expect(checkRule(createPercentRule(type, 'sand', 25), project)).toMatchObject(expectedItem);
});

test('counts the padding of the export as water', () => {
  const project = createLandProject({ width: 32, height: 64 });

  expect(checkRule(createPercentRule('maxPercentTile', 'water', 20), project)).toMatchObject({
    isMet: false,
    valueText: '50%',
    progress: 0.625,
  });
});

test.each([
  [1, false, 0.5],
  [2, true, 1],
  [4, false, 0.5],
])('a world with %d of 2 kingdoms has isMet %s and progress %d', (count, isMet, progress) => {
  const kingdoms = Array.from({ length: count }, (_, index) => createKingdom(`K${index}`));

  expect(checkRule(createKingdomRule(2), createTestProject({ kingdoms }))).toMatchObject({
    isMet,
    progress,
    valueText: `${count} of 2`,
  });
});

test.each([
  [[], 'Off'],
  [['peaceful-kingdoms', 'total-chaos'], 'On'],
  [['total-chaos', 'peaceful-kingdoms'], 'Overridden'],
])('the mods %j show Total Chaos as %s', (modIds, valueText) => {
  expect(checkRule(createModRule('total-chaos'), createTestProject({ modIds }))).toMatchObject({
    isMet: valueText === 'On',
    valueText,
  });
});

test('the starting world depends on the date only', () => {
  const [first, second, nextDay] = ['2027-01-11', '2027-01-11', '2027-01-12'].map((date) =>
    Buffer.from(runTaskSync(createChallengeDraft(date, 'Challenge')).tiles),
  );

  expect(first.equals(second)).toBe(true);
  expect(first.equals(nextDay)).toBe(false);
});

test.each(['2027-01-11', '2027-02-12', '2027-03-13', '2027-04-14'])(
  'the starting world of %s has room for eight kingdoms',
  (date) => {
    const draft = runTaskSync(createChallengeDraft(date, 'Challenge'));

    expect(addKingdoms(draft, 8, createIdGenerator()).kingdoms).toHaveLength(8);
  },
);

test('each terrain has a paint that counts for its rule', () => {
  const terrainsWithoutPaint = SCORING.terrains.filter(
    ({ id }) => !findCountedPaint(createPercentRule('minPercentTile', id, 10)),
  );

  expect(terrainsWithoutPaint).toEqual([]);
});
