import presetModVectors from '../../../server/test/vectors/presetMods.json';
import tileMatchVectors from '../../../server/test/vectors/tileMatches.json';
import verdictVectors from '../../../server/test/vectors/verdicts.json';
import { z } from 'zod';
import { challengeRuleSchema } from '../../../src/world/challenge/challengeRules';
import { computeVerdict } from '../../../src/world/challenge/verdict';
import { PRESET_MODS } from '../../../src/world/mods/presetMods';
import { matchTile } from '../../../src/world/saveFormat/tileMatching';
import { TILES } from '../../../src/world/tiles/tileCatalog';
import { SCORING } from '../../fakes/testChallenges';

const verdictVectorSchema = z.object({
  name: z.string(),
  rules: z.array(challengeRuleSchema),
  tileCounts: z.record(z.string(), z.int()),
  kingdomCount: z.int(),
  laws: z.record(z.string(), z.boolean()),
  expectedVerdict: z.unknown(),
});

test.each(z.array(verdictVectorSchema).parse(verdictVectors))(
  'gives the server’s verdict for $name',
  ({ rules, tileCounts, kingdomCount, laws, expectedVerdict }) => {
    const save = { tileCounts: new Map(Object.entries(tileCounts)), kingdomCount, laws };

    expect(computeVerdict({ rules, scoring: SCORING }, save)).toEqual(expectedVerdict);
  },
);

test.each(tileMatchVectors)(
  'matches $saveTileId to the server’s catalog tile',
  ({ saveTileId, catalogTileId }) => {
    expect(matchTile(saveTileId).key).toBe(catalogTileId);
  },
);

test('the preset mods have the server’s names and laws', () => {
  expect(PRESET_MODS.map(({ id, name, laws }) => ({ id, name, laws }))).toEqual(presetModVectors);
});

test('each catalog tile belongs to exactly one of the server’s terrains', () => {
  const terrainTileIds = SCORING.terrains.flatMap(({ tileIds }) => tileIds);

  expect(terrainTileIds.sort()).toEqual(TILES.map(({ key }) => key).sort());
});
