import { createHash } from 'node:crypto';
import {
  callOnHermes,
  HERMES_UNAVAILABLE_MESSAGE,
  IS_HERMES_AVAILABLE,
} from '../../benchmarks/hermes/callOnHermes';
import { generateGridValues, type GridValues } from '../../benchmarks/hermes/generatedGrids';
import {
  DEFAULT_GEN_PARAMS,
  type GenParams,
  LAYOUT_IDS,
} from '../../src/world/generation/genParams';

const SEED = 'river42';
const BUNDLE_TIMEOUT_MILLISECONDS = 180_000;

function hashGrid({ tiles, heights }: GridValues) {
  const hashValues = (values: number[]) =>
    createHash('sha256').update(Uint8Array.from(values)).digest('hex');
  return { tiles: hashValues(tiles), heights: hashValues(heights) };
}

describe('the generator on Hermes', () => {
  if (!IS_HERMES_AVAILABLE) {
    it.skip(HERMES_UNAVAILABLE_MESSAGE, () => undefined);
    return;
  }

  const paramsList = LAYOUT_IDS.map((layout): GenParams => ({
    ...DEFAULT_GEN_PARAMS,
    layout,
    size: 'small',
  }));
  let hermesGrids: GridValues[];

  beforeAll(async () => {
    hermesGrids = await callOnHermes({
      modulePath: require.resolve('../../benchmarks/hermes/generatedGrids'),
      exportName: 'generateGridValues',
      args: [SEED, paramsList],
    });
  }, BUNDLE_TIMEOUT_MILLISECONDS);

  it.each(paramsList)('gives the same hashes as on Node for $layout', (params) => {
    const [nodeGrid] = generateGridValues(SEED, [params]);

    expect(hashGrid(hermesGrids[paramsList.indexOf(params)])).toEqual(hashGrid(nodeGrid));
  });
});
