import { callOnHermes, IS_HERMES_AVAILABLE } from '../../../benchmarks/hermes/callOnHermes';
import { loadRealMapValues } from '../../../benchmarks/hermes/realMapGrids';

const itOnHermes = IS_HERMES_AVAILABLE ? it : it.skip;

itOnHermes('loads the same tiles and heights on Hermes as on Node', async () => {
  const hermesValues = await callOnHermes<number[]>({
    modulePath: require.resolve('../../../benchmarks/hermes/realMapGrids'),
    exportName: 'loadRealMapValues',
    args: ['planet'],
  });

  expect(Buffer.from(hermesValues).equals(Buffer.from(loadRealMapValues('planet')))).toBe(true);
});
