export { clamp } from '../arithmetic';
