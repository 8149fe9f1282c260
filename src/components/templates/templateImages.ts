import africanEmpires from '../../../assets/templates/african-empires.png';
import chaosRealm from '../../../assets/templates/chaos-realm.png';
import fourCorners from '../../../assets/templates/four-corners.png';
import frozenNorth from '../../../assets/templates/frozen-north.png';
import greenContinents from '../../../assets/templates/green-continents.png';
import lightAndShadow from '../../../assets/templates/light-and-shadow.png';
import mountCinder from '../../../assets/templates/mount-cinder.png';
import mythicEarth from '../../../assets/templates/mythic-earth.png';
import oasisWars from '../../../assets/templates/oasis-wars.png';
import oldEurope from '../../../assets/templates/old-europe.png';
import rainbowSpiral from '../../../assets/templates/rainbow-spiral.png';
import silkRoad from '../../../assets/templates/silk-road.png';
import sugarRing from '../../../assets/templates/sugar-ring.png';
import theGreatWall from '../../../assets/templates/the-great-wall.png';
import theLabyrinth from '../../../assets/templates/the-labyrinth.png';
import theOutbreak from '../../../assets/templates/the-outbreak.png';
import thousandIslands from '../../../assets/templates/thousand-islands.png';
import wickedWilds from '../../../assets/templates/wicked-wilds.png';
import type { TemplateId } from '../../world/templates/templates';

/** One pixel per tile, drawn by `scripts/art/templateArt.ts`. */
export const TEMPLATE_IMAGES: Readonly<Record<TemplateId, number>> = {
  'african-empires': africanEmpires,
  'chaos-realm': chaosRealm,
  'four-corners': fourCorners,
  'frozen-north': frozenNorth,
  'green-continents': greenContinents,
  'light-and-shadow': lightAndShadow,
  'mount-cinder': mountCinder,
  'mythic-earth': mythicEarth,
  'oasis-wars': oasisWars,
  'old-europe': oldEurope,
  'rainbow-spiral': rainbowSpiral,
  'silk-road': silkRoad,
  'sugar-ring': sugarRing,
  'the-great-wall': theGreatWall,
  'the-labyrinth': theLabyrinth,
  'the-outbreak': theOutbreak,
  'thousand-islands': thousandIslands,
  'wicked-wilds': wickedWilds,
};
