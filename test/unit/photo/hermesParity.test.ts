import { createHash } from 'node:crypto';
import { callOnHermes, IS_HERMES_AVAILABLE } from '../../../benchmarks/hermes/callOnHermes';
import { mapSamplePicture } from '../../../benchmarks/hermes/photoGrids';
import type { PhotoSettings } from '../../../src/world/photo/photoSettings';

const SETTINGS_LIST: Partial<PhotoSettings>[] = [
  { mode: 'nearest-biome', isDithered: true },
  { mode: 'height-map', isContrastStretched: true },
  { mode: 'color-key', isCleanedUp: true },
];

function hashValues(values: number[]) {
  return createHash('sha256').update(Uint8Array.from(values)).digest('hex');
}

(IS_HERMES_AVAILABLE ? it : it.skip)('maps a picture equally on Hermes and Node', async () => {
  const hermesGrids = await callOnHermes<number[][]>({
    modulePath: require.resolve('../../../benchmarks/hermes/photoGrids'),
    exportName: 'mapSamplePicture',
    args: [SETTINGS_LIST],
  });
  expect(hermesGrids.map(hashValues)).toEqual(mapSamplePicture(SETTINGS_LIST).map(hashValues));
});
