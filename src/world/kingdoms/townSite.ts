export { getZoneCenter, ZONE_SIDE_LENGTH } from './zones';
