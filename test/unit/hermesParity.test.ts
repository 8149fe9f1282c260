import {
  callOnHermes,
  HERMES_UNAVAILABLE_MESSAGE,
  IS_HERMES_AVAILABLE,
} from '../../benchmarks/hermes/callOnHermes';
import type { GridValues } from '../../benchmarks/hermes/generatedGrids';
import { FROZEN_WORLDS, hashGrid } from './generation/frozenWorlds';
import { createParams } from './generation/generatedWorlds';

const BUNDLE_TIMEOUT_MILLISECONDS = 180_000;

describe('the generator on Hermes', () => {
  if (!IS_HERMES_AVAILABLE) {
    it.skip(HERMES_UNAVAILABLE_MESSAGE, () => undefined);
    return;
  }

  it(
    'gives the frozen worlds, as on Node',
    async () => {
      const grids: GridValues[] = await callOnHermes({
        modulePath: require.resolve('../../benchmarks/hermes/generatedGrids'),
        exportName: 'generateGridValues',
        args: [FROZEN_WORLDS.map(([seed, settings]) => [seed, createParams(settings)])],
      });
      expect(grids.map(hashGrid)).toEqual(FROZEN_WORLDS.map(([, , expectedHash]) => expectedHash));
    },
    BUNDLE_TIMEOUT_MILLISECONDS,
  );
});
