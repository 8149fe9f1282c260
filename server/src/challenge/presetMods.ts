interface PresetMod {
  id: string;
  name: string;
  /** Only the switches that the mod sets, by the game's id. */
  laws: Record<string, boolean>;
}

/** The app's preset mods. test/vectors/presetMods.json holds both tables to the same values. */
export const PRESET_MODS: readonly PresetMod[] = [
  {
    id: 'peaceful-kingdoms',
    name: 'Peaceful Kingdoms',
    laws: {
      world_law_diplomacy: false,
      world_law_rebellions: false,
      world_law_border_stealing: false,
      world_law_angry_civilians: false,
    },
  },
  {
    id: 'total-chaos',
    name: 'Total Chaos',
    laws: {
      world_law_diplomacy: true,
      world_law_rebellions: true,
      world_law_border_stealing: true,
      world_law_angry_civilians: true,
      world_law_civ_army: true,
      world_law_disasters_nature: true,
      world_law_disasters_other: true,
      world_law_rat_plague: true,
      world_law_peaceful_monsters: false,
      world_law_gaias_covenant: false,
    },
  },
  {
    id: 'eternal-winter',
    name: 'Eternal Winter',
    laws: { world_law_forever_cold: true, age_sun: false },
  },
  {
    id: 'lava-world',
    name: 'Lava World',
    laws: { world_law_forever_lava: true, age_tears: false },
  },
  {
    id: 'wild-nature',
    name: 'Wild Nature',
    laws: {
      world_law_spread_trees: true,
      world_law_spread_fungi: true,
      world_law_spread_plants: true,
      world_law_spread_fast_trees: true,
      world_law_spread_fast_fungi: true,
      world_law_spread_fast_plants: true,
      world_law_spread_density_high: true,
      world_law_vegetation_random_seeds: true,
      world_law_roots_without_borders: true,
      world_law_animals_spawn: true,
      world_law_animals_babies: true,
    },
  },
  {
    id: 'weird-science',
    name: 'Weird Science',
    laws: {
      world_law_gene_spaghetti: true,
      world_law_mutant_box: true,
      world_law_glitched_noosphere: true,
      world_law_evolution_events: true,
    },
  },
  {
    id: 'immortal-civs',
    name: 'Immortal Civs',
    laws: { world_law_hunger: false, world_law_old_age: false },
  },
  {
    id: 'plant-pranks',
    name: 'Plant Pranks',
    laws: {
      world_law_exploding_mushrooms: true,
      world_law_entanglewood: true,
      world_law_bark_bites_back: true,
      world_law_plants_tickles: true,
      world_law_root_pranks: true,
      world_law_nectar_nap: true,
    },
  },
  {
    id: 'tiny-towns',
    name: 'Tiny Towns',
    laws: { world_law_civ_limit_population_100: true, world_law_civ_migrants: false },
  },
  { id: 'tumor-outbreak', name: 'Tumor Outbreak', laws: { world_law_forever_tumor_creep: true } },
];

/** Returns whether the save has each law of `expectedLaws` in that state. */
export function areLawsInForce(
  expectedLaws: Record<string, boolean>,
  saveLaws: ReadonlyMap<string, boolean>,
): boolean {
  return Object.entries(expectedLaws).every(([lawId, isOn]) => saveLaws.get(lawId) === isOn);
}
