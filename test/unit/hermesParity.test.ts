import { callOnHermes, IS_HERMES_AVAILABLE } from '../../benchmarks/hermes/callOnHermes';
import { computeParityGrids, type ParityGrids } from '../../benchmarks/hermes/parityGrids';
import { FROZEN_WORLDS, hashGrid } from './generation/frozenWorlds';
import { createParams } from './generation/generatedWorlds';

(IS_HERMES_AVAILABLE ? describe : describe.skip)('Hermes', () => {
  let hermesGrids: ParityGrids;
  let nodeGrids: ParityGrids;

  beforeAll(async () => {
    nodeGrids = computeParityGrids([]);
    hermesGrids = await callOnHermes({
      modulePath: require.resolve('../../benchmarks/hermes/parityGrids'),
      exportName: 'computeParityGrids',
      args: [FROZEN_WORLDS.map(([seed, settings]) => [seed, createParams(settings)])],
    });
  });

  it('generates the frozen worlds', () => {
    expect(hermesGrids.generated.map(hashGrid)).toEqual(
      FROZEN_WORLDS.map(([, , expectedHash]) => expectedHash),
    );
  });

  it.each(['photo', 'realMap'] as const)('gives the same %s grids as Node', (source) => {
    expect(hermesGrids[source].map(hashGrid)).toEqual(nodeGrids[source].map(hashGrid));
  });

  it('edits as Node does', () => {
    expect(hermesGrids.edited).toEqual(nodeGrids.edited);
  });
});
