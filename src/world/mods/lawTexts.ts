type LawText = readonly [name: string, explanation: string];

/**
 * Each law's name and explanation, by group and by the game's id. An explanation says "should"
 * where the effect is only inferred from the law's name in the game.
 */
export const LAW_TEXTS_BY_GROUP: Record<string, Record<string, LawText>> = {
  Kingdoms: {
    world_law_diplomacy: ['Wars and treaties', 'Kingdoms make war and peace by themselves.'],
    world_law_rebellions: ['Rebellions', 'Disloyal towns break away. Needs Wars and treaties.'],
    world_law_border_stealing: ['Land grabs', 'Towns at war take empty land at the border.'],
    world_law_civ_army: ['Armies', 'Towns raise soldiers.'],
    world_law_angry_civilians: ['Everyone fights', 'Townsfolk join the soldiers in a war.'],
    world_law_kingdom_expansion: ['New towns', 'Kingdoms start more towns.'],
    world_law_rites: ['Rites', 'Religions hold their rites without your help.'],
    world_law_terramorphing: ['Landscaping', 'Towns should reshape the ground nearby.'],
  },
  People: {
    world_law_civ_babies: ['Children', 'People have babies.'],
    world_law_civ_migrants: ['Newcomers', 'Grown-ups can turn up at a town’s bonfire.'],
    world_law_civ_limit_population_100: ['100 to a town', 'No town grows past 100 people.'],
    world_law_drop_of_thoughts: ['New peoples', 'Town-building species can appear unasked.'],
    world_law_glitched_noosphere: ['Odd cultures', 'New cultures gain more random traits.'],
  },
  Creatures: {
    world_law_hunger: ['Hunger', 'Anything that goes without food starves.'],
    world_law_old_age: ['Old age', 'Every life ends when its years run out.'],
    world_law_animals_spawn: ['Wild animals', 'Animals turn up without your help.'],
    world_law_animals_babies: ['Baby animals', 'Animals have young.'],
    world_law_peaceful_monsters: ['Gentle beasts', 'Wild creatures leave everyone alone.'],
    world_law_clouds: ['Life clouds', 'Clouds should drift in and drop creatures.'],
    world_law_evolution_events: ['Evolution', 'Species should evolve now and then.'],
    world_law_gene_spaghetti: ['Jumbled genes', 'New subspecies should get wilder genes.'],
    world_law_mutant_box: ['Mutants', 'New subspecies gain more random traits.'],
  },
  Growth: {
    world_law_spread_trees: ['Trees spread', 'New trees should grow near old ones.'],
    world_law_spread_fast_trees: ['Fast trees', 'Trees should spread more quickly.'],
    world_law_spread_plants: ['Plants spread', 'New plants should grow near old ones.'],
    world_law_spread_fast_plants: ['Fast plants', 'Plants should spread more quickly.'],
    world_law_spread_fungi: ['Mushrooms spread', 'New mushrooms should grow near old ones.'],
    world_law_spread_fast_fungi: ['Fast mushrooms', 'Mushrooms should spread more quickly.'],
    world_law_spread_density_high: ['Thick growth', 'Greenery should grow closer together.'],
    world_law_vegetation_random_seeds: ['Stray seeds', 'Greenery should sprout here and there.'],
    world_law_roots_without_borders: ['Roaming roots', 'Greenery should cross into other biomes.'],
  },
  'Tricky plants': {
    world_law_entanglewood: ['Tangled woods', 'Walking among trees should be slower.'],
    world_law_bark_bites_back: ['Biting trees', 'Trees should hit back at woodcutters.'],
    world_law_plants_tickles: ['Tickling plants', 'Plants should tickle passers-by.'],
    world_law_root_pranks: ['Tripping roots', 'Plants should trip passers-by.'],
    world_law_nectar_nap: ['Sleepy flowers', 'Flowers should send passers-by to sleep.'],
    world_law_exploding_mushrooms: ['Mushroom mines', 'Mushrooms should blow up near creatures.'],
  },
  Land: {
    world_law_forever_cold: ['Lasting snow', 'Snow and ice should never melt.'],
    world_law_forever_lava: ['Lasting lava', 'Lava stays hot for good.'],
    world_law_forever_tumor_creep: ['Lasting tumors', 'Tumor and other creep should never fade.'],
    world_law_grow_grass: ['Bare soil greens', 'Biomes grow over bare soil next to them.'],
    world_law_biome_overgrowth: ['Biome takeovers', 'Biomes should push into each other.'],
    world_law_grow_minerals: ['New minerals', 'Fresh minerals should turn up as years pass.'],
    world_law_erosion: ['Erosion', 'Soil by the sea wears away to sand.'],
    world_law_gaias_covenant: ['Unbreakable land', 'Blasts, fire and disasters spare the ground.'],
  },
  Dangers: {
    world_law_disasters_nature: ['Natural disasters', 'Nature should strike now and then.'],
    world_law_disasters_other: ['Strange disasters', 'Invasions and the like should happen.'],
    world_law_rat_plague: ['Rat plague', 'Rats should be able to bring the plague.'],
    world_law_cursed_world: [
      'Forbidden knowledge',
      'Opens locked content in this world, but turns off achievements.',
    ],
  },
};
