import type { Kingdom, Relation, RelationState } from './kingdom';

export interface Diplomacy {
  readonly kingdoms: Kingdom[];
  readonly relations: Relation[];
}

export type KingdomPair = readonly [Kingdom, Kingdom];

function isBetween({ a, b }: Relation, firstId: string, secondId: string): boolean {
  return (a === firstId && b === secondId) || (a === secondId && b === firstId);
}

function hasState(
  relations: Relation[],
  [first, second]: KingdomPair,
  state: RelationState,
): boolean {
  return relations.some(
    (relation) => relation.state === state && isBetween(relation, first.id, second.id),
  );
}

function listPairs(kingdoms: Kingdom[]): KingdomPair[] {
  return kingdoms.flatMap((first, index) =>
    kingdoms.slice(index + 1).map((second): KingdomPair => [first, second]),
  );
}

/** Returns the connected groups of allied kingdoms, since the game gives a kingdom one alliance. */
export function listAlliances({ kingdoms, relations }: Diplomacy): Kingdom[][] {
  const groupIds = new Map(kingdoms.map(({ id }) => [id, id]));
  for (const { a, b, state } of relations) {
    const [keptId, mergedId] = [groupIds.get(a), groupIds.get(b)];
    if (state === 'allied' && keptId !== undefined) {
      groupIds.forEach((groupId, id) => groupId === mergedId && groupIds.set(id, keptId));
    }
  }
  return [...new Set(groupIds.values())]
    .map((groupId) => kingdoms.filter(({ id }) => groupIds.get(id) === groupId))
    .filter((members) => members.length > 1);
}

/** Returns `kingdom` and its allies. */
export function listAllianceMembers(diplomacy: Diplomacy, kingdom: Kingdom): Kingdom[] {
  const alliance = listAlliances(diplomacy).find((members) => members.includes(kingdom));
  return alliance ?? [kingdom];
}

/** Returns each pair at war once, in the order of `kingdoms`. */
export function listWars({ kingdoms, relations }: Diplomacy): KingdomPair[] {
  return listPairs(kingdoms).filter((pair) => hasState(relations, pair, 'war'));
}

/** Returns the state of every pair by kingdom index. The ally of an ally counts as allied. */
export function createRelationMatrix(diplomacy: Diplomacy): RelationState[][] {
  const { kingdoms, relations } = diplomacy;
  const alliances = listAlliances(diplomacy);
  return kingdoms.map((first) => {
    const allies = alliances.find((members) => members.includes(first));
    return kingdoms.map((second) => {
      if (hasState(relations, [first, second], 'war')) {
        return 'war';
      }
      return first !== second && allies?.includes(second) ? 'allied' : 'neutral';
    });
  });
}

export function listWarsWithinAlliances(diplomacy: Diplomacy): KingdomPair[] {
  return listAlliances(diplomacy).flatMap((kingdoms) => listWars({ ...diplomacy, kingdoms }));
}

/** Stores every pair of an alliance, so that the rest stay allied when one member goes. */
function completeAlliances(diplomacy: Diplomacy): Relation[] {
  const { relations } = diplomacy;
  const impliedRelations = listAlliances(diplomacy)
    .flatMap(listPairs)
    .filter((pair) => !hasState(relations, pair, 'allied'))
    .map(([first, second]): Relation => ({ a: first.id, b: second.id, state: 'allied' }));
  return [...relations, ...impliedRelations];
}

/** Returns the relations with `state` for `pair`. `findRelationRefusal` checks the change. */
export function setRelation(
  { kingdoms, relations }: Diplomacy,
  [first, second]: KingdomPair,
  state: RelationState,
): Relation[] {
  const otherRelations = relations.filter((relation) => !isBetween(relation, first.id, second.id));
  const newRelations = state === 'neutral' ? [] : [{ a: first.id, b: second.id, state }];
  return completeAlliances({ kingdoms, relations: [...otherRelations, ...newRelations] });
}

/** Keeps the alliances, and gives every other pair `state`. */
export function setUnalliedRelations(diplomacy: Diplomacy, state: 'neutral' | 'war'): Relation[] {
  const alliedRelations = completeAlliances(diplomacy).filter(
    (relation) => relation.state === 'allied',
  );
  const wars = listPairs(diplomacy.kingdoms)
    .filter((pair) => state === 'war' && !hasState(alliedRelations, pair, 'allied'))
    .map(([first, second]): Relation => ({ a: first.id, b: second.id, state }));
  return [...alliedRelations, ...wars];
}

/** Returns why the alliance rule forbids `state` for `pair`, in the user's words. */
export function findRelationRefusal(
  diplomacy: Diplomacy,
  pair: KingdomPair,
  state: RelationState,
): string | undefined {
  const changed = { ...diplomacy, relations: setRelation(diplomacy, pair, state) };
  const [first, second] = pair;
  const members = listAllianceMembers(changed, first);
  if (state !== 'allied') {
    return members.includes(second)
      ? `${first.name} and ${second.name} are in one alliance with other kingdoms. One of them must leave it first.`
      : undefined;
  }
  const enemies = listWars({ ...changed, kingdoms: members }).at(0);
  return (
    enemies &&
    `${enemies[0].name} and ${enemies[1].name} are at war and would end up in one alliance. End that war first.`
  );
}

function involvesKingdom({ a, b }: Relation, kingdomId: string): boolean {
  return a === kingdomId || b === kingdomId;
}

export function leaveAlliance(diplomacy: Diplomacy, kingdomId: string): Relation[] {
  return completeAlliances(diplomacy).filter(
    (relation) => relation.state !== 'allied' || !involvesKingdom(relation, kingdomId),
  );
}

export function removeKingdom(diplomacy: Diplomacy, kingdomId: string): Diplomacy {
  return {
    kingdoms: diplomacy.kingdoms.filter(({ id }) => id !== kingdomId),
    relations: completeAlliances(diplomacy).filter(
      (relation) => !involvesKingdom(relation, kingdomId),
    ),
  };
}
