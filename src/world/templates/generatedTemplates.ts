import { fillAgeCycle } from '../mods/ages';
import { defineGeneratedMap, type Template } from './template';

export const GENERATED_TEMPLATES = [
  {
    id: 'green-continents',
    name: 'Green Continents',
    tagline: 'Yours to fill with life',
    description:
      'Wide green lands with rivers, forests and a mild climate. Nobody lives here yet, so the first people are yours to drop.',
    map: defineGeneratedMap('green3', {
      size: 'large',
      land: 65,
      mountains: 40,
      rivers: 60,
      climate: 48,
      rain: 68,
    }),
  },
  {
    id: 'thousand-islands',
    name: 'Thousand Islands',
    tagline: 'Who sets sail first?',
    description:
      'Chains of jungle islands with five peoples scattered across them. Land is scarce, so the future belongs to whoever builds boats first.',
    map: defineGeneratedMap('isles6', {
      layout: 'archipelago',
      size: 'large',
      land: 70,
      mountains: 20,
      climate: 72,
      rain: 70,
    }),
    kingdoms: [
      ['Pearl Reach', 'human', 16, 190, 100],
      ['Palmshade', 'elf', 8, 340, 170],
      ['Sharktooth', 'orc', 0, 110, 400],
      ['Saltforge', 'dwarf', 4, 428, 492],
      ['Tidewatch', 'human', 2, 259, 276],
    ],
  },
  {
    id: 'frozen-north',
    name: 'Frozen North',
    tagline: 'Spring never comes',
    description:
      'The Age of Ice has no end here. Two dwarf holds stand together in the snow, while humans and orcs fight over the last green coast.',
    map: defineGeneratedMap('north3', {
      layout: 'pangaea',
      theme: 'frozen',
      land: 60,
      mountains: 55,
      rivers: 35,
      climate: 60,
    }),
    modIds: ['eternal-winter'],
    ageCycle: fillAgeCycle(['age_ice']),
    kingdoms: [
      ['Frosthold', 'dwarf', 15, 130, 130],
      ['Rimeforge', 'dwarf', 5, 270, 130],
      ['Last Hearth', 'human', 4, 250, 320],
      ['Icefang', 'orc', 0, 100, 252],
    ],
    relations: [
      ['Frosthold', 'allied', 'Rimeforge'],
      ['Last Hearth', 'war', 'Icefang'],
    ],
  },
  {
    id: 'chaos-realm',
    name: 'Chaos Realm',
    tagline: 'Everything at once',
    description:
      'Candy borders hellfire, lava pours from the peaks and six kingdoms start at war. Disasters and mutations are on. See who is left.',
    map: defineGeneratedMap('chaos2', { theme: 'chaos', land: 80, mountains: 30, rivers: 35 }),
    modTerrainId: 'lava',
    modIds: ['total-chaos', 'weird-science', 'lava-world'],
    ageCycle: fillAgeCycle(['age_chaos', 'age_wonders', 'age_ash', 'age_unknown']),
    kingdoms: [
      ['Bedlam', 'human', 2, 76, 84],
      ['Skullsplit', 'orc', 0, 252, 76],
      ['Wildwhisper', 'elf', 8, 210, 210],
      ['Cracked Anvil', 'dwarf', 16, 316, 260],
      ['Havoc', 'orc', 7, 120, 310],
      ['Mad Crown', 'human', 6, 110, 220],
    ],
    relations: [
      ['Bedlam', 'war', 'Skullsplit'],
      ['Wildwhisper', 'war', 'Cracked Anvil'],
      ['Havoc', 'war', 'Mad Crown'],
      ['Skullsplit', 'war', 'Wildwhisper'],
    ],
  },
  {
    id: 'sugar-ring',
    name: 'Sugar Ring',
    tagline: 'No wars, no old age',
    description:
      'Three small towns share a candy atoll where nobody starts a war, goes hungry or dies of old age. A calm world to watch, or to ruin.',
    map: defineGeneratedMap('sugar5', {
      layout: 'ring-atoll',
      theme: 'candy',
      land: 65,
      mountains: 25,
      rivers: 35,
    }),
    modIds: ['peaceful-kingdoms', 'immortal-civs', 'tiny-towns'],
    ageCycle: fillAgeCycle(['age_hope', 'age_wonders']),
    kingdoms: [
      ['Marzipan', 'human', 16, 236, 68],
      ['Sherbet Glade', 'elf', 6, 230, 320],
      ['Rock Candy', 'dwarf', 5, 65, 200],
    ],
  },
  {
    id: 'the-outbreak',
    name: 'The Outbreak',
    tagline: 'The land is infected',
    description:
      'Tumor ground has broken out across two enchanted lands. All four races have put their quarrels aside, and the dark ages are coming.',
    map: defineGeneratedMap('blight7', {
      layout: 'twin-lands',
      theme: 'fantasy',
      land: 65,
      mountains: 35,
      rivers: 40,
      climate: 62,
    }),
    modTerrainId: 'tumor',
    modIds: ['tumor-outbreak'],
    ageCycle: fillAgeCycle(['age_hope', 'age_dark', 'age_despair', 'age_tears']),
    kingdoms: [
      ['Dawnguard', 'human', 2, 90, 80],
      ['Silverleaf', 'elf', 16, 99, 299],
      ['Deep Refuge', 'dwarf', 15, 290, 90],
      ['Blightbane', 'orc', 4, 300, 290],
    ],
    relations: [
      ['Dawnguard', 'allied', 'Silverleaf'],
      ['Dawnguard', 'allied', 'Deep Refuge'],
      ['Dawnguard', 'allied', 'Blightbane'],
    ],
  },
  {
    id: 'oasis-wars',
    name: 'Oasis Wars',
    tagline: 'Every lake is a prize',
    description:
      'A sea of dunes dotted with lakes, under a sun that never lets up. Two cities have allied, and the raiders between them want the water.',
    map: defineGeneratedMap('oasis4', {
      layout: 'lake-land',
      theme: 'desert',
      mountains: 35,
      rivers: 30,
      rain: 58,
    }),
    ageCycle: fillAgeCycle(['age_sun']),
    kingdoms: [
      ['Azure Wells', 'human', 15, 90, 130],
      ['Mirage', 'human', 16, 300, 270],
      ['Dune Raiders', 'orc', 0, 190, 200],
      ['Sandstone Hall', 'dwarf', 5, 270, 90],
    ],
    relations: [
      ['Azure Wells', 'allied', 'Mirage'],
      ['Dune Raiders', 'war', 'Azure Wells'],
      ['Dune Raiders', 'war', 'Mirage'],
    ],
  },
  {
    id: 'wicked-wilds',
    name: 'Wicked Wilds',
    tagline: 'The forest bites back',
    description:
      'Three expeditions have landed on a cursed continent in its darkest ages. Everything grows fast here, and the plants have a mean streak.',
    map: defineGeneratedMap('wicked2', {
      layout: 'pangaea',
      theme: 'cursed',
      land: 60,
      mountains: 35,
      rivers: 40,
      climate: 60,
    }),
    modIds: ['wild-nature', 'plant-pranks'],
    ageCycle: fillAgeCycle(['age_moon', 'age_dark', 'age_tears', 'age_despair']),
    kingdoms: [
      ['Lost Expedition', 'human', 2, 99, 156],
      ['Thornwardens', 'elf', 8, 292, 156],
      ['Stumpcutters', 'dwarf', 6, 190, 290],
    ],
  },
] as const satisfies readonly Template[];
