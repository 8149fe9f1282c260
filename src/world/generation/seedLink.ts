import type { LayoutId, ThemeId } from './genParams';

export const SEED_LINK_PATH = 'generate';

export type SeedLinkParams = { seed: string; layout: LayoutId; theme: ThemeId };
