import { createColorFields, type KingdomPlan } from './kingdomPlan';
import type { SaveRecord } from './recordLists';

/** The first of `members` is the founder, whose banner indexes are also valid for an alliance. */
export function createAllianceRecord(id: number, members: KingdomPlan[]): SaveRecord {
  const [founder] = members;
  return {
    kingdoms: members.map(({ kingdom }) => kingdom.id),
    founder_kingdom_id: founder.kingdom.id,
    founder_kingdom_name: founder.kingdom.name,
    founder_actor_id: founder.king.id,
    founder_actor_name: founder.king.name,
    timestamp_member_joined: founder.time,
    banner_background_id: founder.banner.backgroundId,
    banner_icon_id: founder.banner.iconId,
    ...createColorFields(founder),
    id,
    name: `Pact of ${founder.kingdom.name}`,
    created_time: founder.time,
  };
}

/** A war without `winner` and `died_time` is in progress. */
export function createWarRecord(id: number, [attacker, defender]: KingdomPlan[]): SaveRecord {
  return {
    list_attackers: [attacker.kingdom.id],
    list_defenders: [defender.kingdom.id],
    past_attackers: [],
    past_defenders: [],
    died_attackers: [],
    died_defenders: [],
    main_attacker: attacker.kingdom.id,
    main_defender: defender.kingdom.id,
    started_by_actor_name: attacker.king.name,
    started_by_actor_id: attacker.king.id,
    started_by_kingdom_name: attacker.kingdom.name,
    started_by_kingdom_id: attacker.kingdom.id,
    id,
    name: `War of ${attacker.kingdom.name} and ${defender.kingdom.name}`,
    created_time: attacker.time,
  };
}

export function createRelationRecord(id: number, [first, second]: KingdomPlan[]): SaveRecord {
  return {
    rel_id: `${first.kingdom.id}_${second.kingdom.id}`,
    kingdom1_id: first.kingdom.id,
    kingdom2_id: second.kingdom.id,
    id,
    created_time: first.time,
  };
}
