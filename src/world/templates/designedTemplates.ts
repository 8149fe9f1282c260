import { fillAgeCycle } from '../mods/ages';
import { ARENA_DESIGN } from './designs/arena';
import { BORDER_WALL_DESIGN } from './designs/borderWall';
import { LABYRINTH_DESIGN } from './designs/labyrinth';
import { SPIRAL_DESIGN } from './designs/spiral';
import { VOLCANO_DESIGN } from './designs/volcano';
import { YIN_YANG_DESIGN } from './designs/yinYang';
import type { Template } from './template';

export const DESIGNED_TEMPLATES = [
  {
    id: 'four-corners',
    name: 'Four Corners',
    tagline: 'Which race is best?',
    description:
      'Four races, four homelands of the same shape and one land bridge each to the middle. Everyone is at war with everyone. Pick your winner.',
    map: { kind: 'designed', design: ARENA_DESIGN },
    kingdoms: [
      ['Ironpeak', 'dwarf', 15, 92, 92],
      ['Evergreen', 'elf', 16, 291, 92],
      ['Highcrown', 'human', 2, 92, 291],
      ['Bloodtusk', 'orc', 0, 291, 291],
    ],
    relations: [
      ['Ironpeak', 'war', 'Evergreen'],
      ['Ironpeak', 'war', 'Highcrown'],
      ['Ironpeak', 'war', 'Bloodtusk'],
      ['Evergreen', 'war', 'Highcrown'],
      ['Evergreen', 'war', 'Bloodtusk'],
      ['Highcrown', 'war', 'Bloodtusk'],
    ],
  },
  {
    id: 'the-great-wall',
    name: 'The Great Wall',
    tagline: 'Hold the gate',
    description:
      'A wall runs from sea to sea, with one gate. Two orc hordes gather in the snow beyond it, and three allies wait in the south.',
    map: { kind: 'designed', design: BORDER_WALL_DESIGN },
    ageCycle: fillAgeCycle(['age_hope', 'age_tears', 'age_ice', 'age_dark']),
    kingdoms: [
      ['Gatewatch', 'human', 16, 210, 205],
      ['Summerwood', 'elf', 2, 292, 292],
      ['Wallwrights', 'dwarf', 4, 110, 285],
      ['Frost Horde', 'orc', 0, 140, 105],
      ['Night Horde', 'orc', 5, 250, 110],
    ],
    relations: [
      ['Gatewatch', 'allied', 'Summerwood'],
      ['Gatewatch', 'allied', 'Wallwrights'],
      ['Frost Horde', 'allied', 'Night Horde'],
      ['Frost Horde', 'war', 'Gatewatch'],
      ['Night Horde', 'war', 'Gatewatch'],
    ],
  },
  {
    id: 'mount-cinder',
    name: 'Mount Cinder',
    tagline: 'Life under a volcano',
    description:
      'Four rivers of lava divide a jungle island among four peoples. The lava never cools, and the only way to a neighbour is along the coast.',
    map: { kind: 'designed', design: VOLCANO_DESIGN },
    modIds: ['lava-world'],
    ageCycle: fillAgeCycle(['age_hope', 'age_sun', 'age_ash', 'age_hope']),
    kingdoms: [
      ['Emberforge', 'dwarf', 2, 160, 95],
      ['Smoke Harbour', 'human', 16, 300, 172],
      ['Ashgrove', 'elf', 6, 205, 300],
      ['Magma Maw', 'orc', 7, 85, 215],
    ],
  },
  {
    id: 'rainbow-spiral',
    name: 'Rainbow Spiral',
    tagline: 'One long march',
    description:
      'One strip of land winds through nine biomes. Orcs start in its burning heart, humans at its candy tip, and the elves live in the way.',
    map: { kind: 'designed', design: SPIRAL_DESIGN },
    modIds: ['weird-science'],
    kingdoms: [
      ['Coilheart', 'orc', 0, 190, 200],
      ['Midway', 'elf', 2, 95, 140],
      ['Rainbow’s End', 'human', 16, 80, 290],
    ],
    relations: [['Coilheart', 'war', 'Rainbow’s End']],
  },
  {
    id: 'the-labyrinth',
    name: 'The Labyrinth',
    tagline: 'Race to the centre',
    description:
      'Dwarves guard a crystal valley behind three rings of mountains. Two rivals start on opposite shores and must find the way in.',
    map: { kind: 'designed', design: LABYRINTH_DESIGN },
    kingdoms: [
      ['Crystal Keep', 'dwarf', 5, 192, 192],
      ['The Seekers', 'human', 2, 44, 192],
      ['Wallbreakers', 'orc', 0, 340, 192],
    ],
    relations: [
      ['The Seekers', 'war', 'Crystal Keep'],
      ['Wallbreakers', 'war', 'Crystal Keep'],
    ],
  },
  {
    id: 'light-and-shadow',
    name: 'Light and Shadow',
    tagline: 'Tip the balance',
    description:
      'An enchanted land and a corrupted one touch at a single crossing. Each side has an outpost deep in the other’s half.',
    map: { kind: 'designed', design: YIN_YANG_DESIGN },
    ageCycle: fillAgeCycle(['age_hope', 'age_dark']),
    kingdoms: [
      ['Daybreak', 'elf', 16, 80, 190],
      ['Last Lantern', 'elf', 2, 192, 274],
      ['Nightfall', 'orc', 0, 300, 196],
      ['First Shadow', 'orc', 7, 192, 110],
    ],
    relations: [
      ['Daybreak', 'allied', 'Last Lantern'],
      ['Nightfall', 'allied', 'First Shadow'],
      ['Daybreak', 'war', 'Nightfall'],
    ],
  },
] as const satisfies readonly Template[];
