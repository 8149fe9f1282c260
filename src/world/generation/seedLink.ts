import { z } from 'zod';
import {
  GENERATOR_VERSION,
  genParamsSchema,
  seedSchema,
  SLIDER_IDS,
  type GenParams,
} from './genParams';

export const SEED_LINK_PATH = 'generate';
const SEED_LINK_PREFIX = 'terraquill:/';
const SEED_LINK_PATTERN = new RegExp(`${SEED_LINK_PREFIX}(/${SEED_LINK_PATH}\\?\\S*\\w)`);
/** The version comes last, so that a truncated link is malformed and not another world. */
const LINK_PARAM_NAMES = ['layout', 'theme', 'size', ...SLIDER_IDS, 'generatorVersion'] as const;

/** The decoded query of a link. It is untrusted: a value can be missing, repeated or anything. */
export type SeedLinkParams = Readonly<Record<string, unknown>>;

export type SeedLinkProblem = 'unknown-version' | 'malformed';

export type ParsedSeedLink =
  | { readonly seed: string; readonly params: GenParams; readonly problem?: undefined }
  | { readonly problem: SeedLinkProblem };

const integerTextSchema = z.string().regex(/^\d+$/).transform(Number);

export function formatSeedLink(seed: string, params: GenParams): string {
  const settings = LINK_PARAM_NAMES.map((name) => `${name}=${params[name]}`).join('&');
  return `${SEED_LINK_PREFIX}/${SEED_LINK_PATH}?seed=${encodeURIComponent(seed)}&${settings}`;
}

/** Returns the path and query of the first seed link in `text`. */
export function findSeedLinkPath(text: string): string | undefined {
  return SEED_LINK_PATTERN.exec(text)?.[1];
}

export function parseSeedLink(query: SeedLinkParams): ParsedSeedLink {
  const readInteger = (name: string): number | undefined =>
    integerTextSchema.safeParse(query[name]).data;
  // The version is checked first, since another one may have other settings.
  const generatorVersion = readInteger('generatorVersion');
  if (generatorVersion !== undefined && generatorVersion !== GENERATOR_VERSION) {
    return { problem: 'unknown-version' };
  }
  const sliders = Object.fromEntries(SLIDER_IDS.map((id) => [id, readInteger(id)]));
  const params = genParamsSchema.safeParse({ ...query, ...sliders, generatorVersion }).data;
  const seed = seedSchema.safeParse(query.seed).data;
  return params && seed !== undefined ? { seed, params } : { problem: 'malformed' };
}
