import type { LayoutId } from './genParams';

export const LAYOUTS: Readonly<Record<LayoutId, { name: string }>> = {
  continents: { name: 'Continents' },
  islands: { name: 'Islands' },
  archipelago: { name: 'Archipelago' },
  pangaea: { name: 'Pangaea' },
  'twin-lands': { name: 'Twin lands' },
  'ring-atoll': { name: 'Ring atoll' },
  'lake-land': { name: 'Lake land' },
};
