import type { Template } from './template';

export const REAL_MAP_TEMPLATES = [
  {
    id: 'old-europe',
    name: 'Old Europe',
    tagline: 'Rewrite the Middle Ages',
    description:
      'Ten medieval crowns on the real map. England and France are at war, and so are Byzantium and the Seljuks. The rest have yet to choose.',
    map: { kind: 'real', regionId: 'europe', size: 'large' },
    kingdoms: [
      ['England', 'human', 0, 146, 296],
      ['France', 'human', 15, 158, 342],
      ['Castile', 'human', 2, 76, 435],
      ['Holy Roman Empire', 'human', 16, 240, 320],
      ['Sweden', 'human', 6, 272, 225],
      ['Poland', 'human', 9, 318, 300],
      ['Kievan Rus', 'human', 4, 402, 305],
      ['Byzantium', 'human', 5, 388, 436],
      ['Seljuks', 'human', 12, 515, 478],
      ['Almohads', 'human', 10, 45, 505],
    ],
    relations: [
      ['England', 'war', 'France'],
      ['Byzantium', 'war', 'Seljuks'],
      ['France', 'allied', 'Castile'],
    ],
  },
  {
    id: 'silk-road',
    name: 'Silk Road',
    tagline: 'The Mongols are coming',
    description:
      'Eight realms from Baghdad to Korea, kept apart by deserts and the Himalayas. The Mongols have already declared war in both directions.',
    map: { kind: 'real', regionId: 'asia', size: 'large' },
    kingdoms: [
      ['Mongols', 'human', 15, 340, 240],
      ['Song China', 'human', 0, 400, 318],
      ['Goryeo', 'human', 16, 436, 250],
      ['Khmer', 'human', 5, 348, 419],
      ['Delhi', 'human', 6, 205, 345],
      ['Khwarazm', 'human', 7, 165, 250],
      ['Abbasids', 'human', 1, 75, 265],
      ['Vladimir', 'human', 2, 120, 130],
    ],
    relations: [
      ['Mongols', 'war', 'Song China'],
      ['Mongols', 'war', 'Khwarazm'],
    ],
  },
  {
    id: 'african-empires',
    name: 'African Empires',
    tagline: 'From the Nile to the Cape',
    description:
      'Seven great realms from different centuries start on the same day, in peace. The Sahara and the rainforest lie between them.',
    map: { kind: 'real', regionId: 'africa', size: 'large' },
    kingdoms: [
      ['Egypt', 'human', 15, 385, 112],
      ['Carthage', 'human', 5, 240, 58],
      ['Mali', 'human', 0, 128, 215],
      ['Aksum', 'human', 16, 427, 204],
      ['Kongo', 'human', 2, 278, 342],
      ['Great Zimbabwe', 'human', 7, 380, 435],
      ['Zulu', 'human', 6, 372, 492],
    ],
  },
  {
    id: 'mythic-earth',
    name: 'Mythic Earth',
    tagline: 'Our planet, four races',
    description:
      'Elves in the Amazon, dwarves in Siberia, orcs in Australia. Each race has two homes far apart, on an Earth where nature runs wild.',
    map: { kind: 'real', regionId: 'planet', size: 'large' },
    modIds: ['wild-nature'],
    kingdoms: [
      ['Europa', 'human', 16, 430, 82],
      ['Cathay', 'human', 2, 628, 108],
      ['Amazonia', 'elf', 8, 255, 205],
      ['Congo Glades', 'elf', 6, 428, 204],
      ['Siberian Deep', 'dwarf', 4, 590, 60],
      ['Hudson Hold', 'dwarf', 5, 165, 78],
      ['Outback Horde', 'orc', 0, 670, 246],
      ['Sahara Horde', 'orc', 7, 385, 145],
    ],
  },
] as const satisfies readonly Template[];
