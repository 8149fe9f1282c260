import * as fc from 'fast-check';
import type { RelationState } from '../../../src/world/kingdoms/kingdom';
import {
  createRelationMatrix,
  findRelationRefusal,
  leaveAlliance,
  listAlliances,
  listWarsWithinAlliances,
  removeKingdom,
  setRelation,
  setUnalliedRelations,
  type Diplomacy,
} from '../../../src/world/kingdoms/relations';
import { createKingdom } from '../../fakes/testKingdoms';

const KINGDOMS = ['A', 'B', 'C', 'D', 'E'].map((name) => createKingdom(name));
const [A, B, C] = KINGDOMS;

/** Each key names two kingdoms. */
function createDiplomacy(statesByPair: Record<string, RelationState>): Diplomacy {
  const relations = Object.entries(statesByPair).map(([pair, state]) => ({
    a: pair[0],
    b: pair[1],
    state,
  }));
  return { kingdoms: KINGDOMS, relations };
}

function formatAlliances(diplomacy: Diplomacy) {
  return listAlliances(diplomacy).map((members) => members.map(({ id }) => id).join(''));
}

it('merges allied pairs into groups', () => {
  expect(formatAlliances(createDiplomacy({ AB: 'allied', DC: 'allied', CB: 'allied' }))).toEqual([
    'ABCD',
  ]);
});

it('ignores a relation with a kingdom that does not exist', () => {
  expect(formatAlliances(createDiplomacy({ AX: 'allied', XB: 'allied', XY: 'allied' }))).toEqual(
    [],
  );
});

it('refuses a war inside a group', () => {
  const diplomacy = createDiplomacy({ AB: 'allied', BC: 'allied' });
  expect(findRelationRefusal(diplomacy, [A, C], 'war')).toMatch(/^A and C are in one alliance/);
});

it('refuses an alliance that would unite two enemies, and names them', () => {
  const diplomacy = createDiplomacy({ AB: 'allied', CD: 'allied', AD: 'war' });
  expect(findRelationRefusal(diplomacy, [B, C], 'allied')).toMatch(/^A and D are at war/);
});

it('lets two allies without other allies go to war', () => {
  expect(findRelationRefusal(createDiplomacy({ BA: 'allied' }), [A, B], 'war')).toBeUndefined();
});

it('keeps the rest of an alliance, and the wars, when a member leaves', () => {
  const diplomacy = createDiplomacy({ AB: 'allied', BC: 'allied', BD: 'war' });
  expect(leaveAlliance(diplomacy, 'B')).toEqual(
    createDiplomacy({ BD: 'war', AC: 'allied' }).relations,
  );
});

it('removes only the relations of a deleted kingdom', () => {
  const { relations } = removeKingdom(createDiplomacy({ AB: 'allied', CA: 'war', BC: 'war' }), 'A');
  expect(relations).toEqual([{ a: 'B', b: 'C', state: 'war' }]);
});

it('shows every accepted change on both sides and never has a war inside an alliance', () => {
  const change = fc.tuple(
    fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 2, maxLength: 2 }),
    fc.constantFrom<RelationState>('neutral', 'allied', 'war'),
  );
  fc.assert(
    fc.property(fc.array(change, { maxLength: 20 }), (changes) => {
      let diplomacy = createDiplomacy({});
      for (const [[row, column], state] of changes) {
        const pair = [KINGDOMS[row], KINGDOMS[column]] as const;
        if (findRelationRefusal(diplomacy, pair, state) === undefined) {
          diplomacy = { ...diplomacy, relations: setRelation(diplomacy, pair, state) };
          const matrix = createRelationMatrix(diplomacy);
          expect([matrix[row][column], matrix[column][row]]).toEqual([state, state]);
        }
      }
      expect(listWarsWithinAlliances(diplomacy)).toEqual([]);
    }),
  );
});

it.each(['war', 'neutral'] as const)('makes every pair %s but keeps the alliances', (state) => {
  const diplomacy = createDiplomacy({ AB: 'allied', BC: 'allied', AD: 'war' });
  const relations = setUnalliedRelations(diplomacy, state);
  expect(createRelationMatrix({ ...diplomacy, relations })[0]).toEqual([
    'neutral',
    'allied',
    'allied',
    state,
    state,
  ]);
});
