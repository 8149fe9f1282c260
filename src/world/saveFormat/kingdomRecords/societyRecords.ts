import { findAdaptationTrait, findBiomeId } from '../../tiles/settlement';
import {
  createColorFields,
  createRulerHistory,
  type KingdomPlan,
  pickIndex,
  STARTING_POPULATION,
} from './kingdomPlan';
import type { SaveRecord } from './recordLists';

/** The number of the game's sprites for each index. */
const SPRITE_COUNTS = {
  clanBackground: 17,
  clanIcon: 22,
  cultureDecor: 9,
  cultureElement: 9,
  languageBackground: 10,
  languageIcon: 21,
  skin: 10,
};

/** The `biome_variant` values that occur in game-written saves. Other biomes take the default. */
const BIOME_VARIANTS: Readonly<Partial<Record<string, string>>> = {
  swamp: 'biome_swamp',
  corrupted: 'biome_corrupted',
  infernal: 'biome_infernal',
};
const DEFAULT_BIOME_VARIANT = 'biome_grass';

/** `allianceId` is undefined for a kingdom without allies. */
export function createKingdomRecord(plan: KingdomPlan, allianceId: number | undefined): SaveRecord {
  return {
    saved_traits: [],
    timestamp_king_rule: plan.time,
    timer_new_king: 0,
    past_rulers: createRulerHistory(plan, plan.king),
    total_kings: 1,
    original_actor_asset: plan.race,
    royal_clan_id: plan.clan.id,
    id_culture: plan.culture.id,
    id_language: plan.language.id,
    kingID: plan.king.id,
    capitalID: plan.city.id,
    last_capital_id: plan.city.id,
    ...(allianceId !== undefined && { allianceID: allianceId, timestamp_alliance: plan.time }),
    banner_background_id: plan.banner.backgroundId,
    banner_icon_id: plan.banner.iconId,
    moved: STARTING_POPULATION,
    ...createColorFields(plan),
    renown: 1,
    ...plan.kingdom,
    custom_name: true,
    created_time: plan.time,
  };
}

function createSpeciesFields({ race, subspecies }: KingdomPlan): object {
  return {
    creator_species_id: race,
    creator_subspecies_name: subspecies.name,
    creator_subspecies_id: subspecies.id,
  };
}

function createCreatorFields(plan: KingdomPlan): object {
  const { king, kingdom, city, clan } = plan;
  return {
    creator_id: king.id,
    creator_name: king.name,
    ...createSpeciesFields(plan),
    creator_kingdom_id: kingdom.id,
    creator_kingdom_name: kingdom.name,
    creator_city_id: city.id,
    creator_city_name: city.name,
    creator_clan_id: clan.id,
    creator_clan_name: clan.name,
  };
}

export function createClanRecord(plan: KingdomPlan): SaveRecord {
  const { king, kingdom, city } = plan;
  return {
    chief_id: king.id,
    culture_id: plan.culture.id,
    past_chiefs: createRulerHistory(plan, king),
    saved_traits: ['divine_dozen'],
    banner_background_id: pickIndex(plan, SPRITE_COUNTS.clanBackground),
    banner_icon_id: pickIndex(plan, SPRITE_COUNTS.clanIcon),
    founder_actor_name: king.name,
    founder_actor_id: king.id,
    founder_kingdom_name: kingdom.name,
    founder_kingdom_id: kingdom.id,
    founder_city_name: city.name,
    founder_city_id: city.id,
    ...createSpeciesFields(plan),
    original_actor_asset: plan.race,
    ...createColorFields(plan),
    ...plan.clan,
    created_time: plan.time,
  };
}

export function createCultureRecord(plan: KingdomPlan): SaveRecord {
  return {
    banner_decor_id: pickIndex(plan, SPRITE_COUNTS.cultureDecor),
    banner_element_id: pickIndex(plan, SPRITE_COUNTS.cultureElement),
    ...createCreatorFields(plan),
    saved_traits: plan.template.cultureTraits,
    onomastics: plan.template.onomastics,
    name_template_set: plan.template.nameTemplateSet,
    original_actor_asset: plan.race,
    ...createColorFields(plan),
    ...plan.culture,
    created_time: plan.time,
  };
}

export function createLanguageRecord(plan: KingdomPlan): SaveRecord {
  return {
    banner_background_id: pickIndex(plan, SPRITE_COUNTS.languageBackground),
    banner_icon_id: pickIndex(plan, SPRITE_COUNTS.languageIcon),
    ...createCreatorFields(plan),
    saved_traits: ['nicely_structured_grammar'],
    speakers_new: STARTING_POPULATION,
    ...createColorFields(plan),
    renown: 1,
    ...plan.language,
    created_time: plan.time,
  };
}

/** The subspecies is adapted to every biome in the zones of its city. */
export function createSubspeciesRecord(plan: KingdomPlan): SaveRecord {
  const { template, tiles } = plan;
  const adaptationTraits = tiles.flatMap((tile) => findAdaptationTrait(tile) ?? []);
  return {
    saved_chromosome_data: template.chromosomes,
    saved_traits: [...new Set([...template.subspeciesTraits, ...adaptationTraits])],
    saved_actor_birth_traits: template.birthTraits,
    biome_variant: BIOME_VARIANTS[findBiomeId(plan.capitalTile) ?? ''] ?? DEFAULT_BIOME_VARIANT,
    banner_background_id: 1,
    species_id: plan.race,
    skin_id: pickIndex(plan, SPRITE_COUNTS.skin),
    ...createColorFields(plan),
    ...plan.subspecies,
    created_time: plan.time,
  };
}
