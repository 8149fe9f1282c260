import { FROZEN_WORLDS, hashGrid } from './frozenWorlds';
import { getWorld } from './generatedWorlds';

it.each(FROZEN_WORLDS)('seed %s with %j gives its frozen world', (seed, settings, expectedHash) => {
  expect(hashGrid(getWorld(seed, settings))).toBe(expectedHash);
});
