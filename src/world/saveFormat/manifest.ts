import { z } from 'zod';
import { genParamsSchema, seedSchema } from '../generation/genParams';
import { kingdomSchema, MAXIMUM_KINGDOM_COUNT, relationSchema } from '../kingdoms/kingdom';
import { MAXIMUM_KINGDOM_NAME_LENGTH } from '../kingdoms/kingdomNames';
import { ageCycleSchema } from '../mods/ages';
import { MAXIMUM_MOD_NAME_LENGTH } from '../mods/customMods';
import { type RuleMod, ruleModSchema } from '../mods/ruleMod';
import { selectKnownSwitches } from '../mods/worldRules';
import { projectNameSchema, type WorldProject } from '../project/worldProject';
import { createNameSchema } from '../schemas';
import { type Task, scaleProgress } from '../task';
import { encodeHeights } from './heightCoding';
import { encodeBase64String, encodeObject } from './jsonEncoding';
import { readAdler32 } from './saveCompression';

export const MANIFEST_FILE_NAME = 'terraquill.json';

const MANIFEST_FORMAT_VERSION = 2;
const MAXIMUM_MOD_COUNT = 1000;

const idSchema = z.string().min(1).max(100);

const manifestKingdomSchema = kingdomSchema.extend({
  id: idSchema,
  name: createNameSchema('kingdom', MAXIMUM_KINGDOM_NAME_LENGTH),
});

const manifestModSchema = ruleModSchema.extend({
  id: idSchema,
  name: createNameSchema('mod', MAXIMUM_MOD_NAME_LENGTH),
  preset: z.literal(false),
  laws: ruleModSchema.shape.laws.transform(selectKnownSwitches),
});

/** The content of terraquill.json: the parts of a project that a game save has no field for. */
export const manifestSchema = z.object({
  /** Version 1 lacks `isPlayedWorld` and the fields after it. */
  formatVersion: z.literal([1, MANIFEST_FORMAT_VERSION]),
  /** Adler-32 of the JSON in map.wbox. A manifest beside a save with another value is stale. */
  saveAdler32: z.int(),
  name: projectNameSchema,
  /** The size in tiles before padding. */
  width: z.int().positive(),
  height: z.int().positive(),
  seed: seedSchema.optional(),
  genParams: genParamsSchema.optional(),
  /** Base64 of the output of `encodeHeights`. */
  heights: z.string(),
  /** The save then holds more than the project's fields describe, and only the heights apply. */
  isPlayedWorld: z.boolean().default(false),
  kingdoms: z.array(manifestKingdomSchema).max(MAXIMUM_KINGDOM_COUNT).default([]),
  relations: z
    .array(relationSchema)
    .max(MAXIMUM_KINGDOM_COUNT * MAXIMUM_KINGDOM_COUNT)
    .default([]),
  modIds: z.array(idSchema).max(MAXIMUM_MOD_COUNT).default([]),
  /** The custom mods among `modIds`. */
  customMods: z.array(manifestModSchema).max(MAXIMUM_MOD_COUNT).default([]),
  ageCycle: ageCycleSchema.optional(),
});

export type WorldManifest = z.infer<typeof manifestSchema>;

/** Returns the bytes of terraquill.json. `mods` is the project's resolved stack. */
export function* encodeManifest(
  project: WorldProject,
  mods: readonly RuleMod[],
  saveBytes: Uint8Array,
): Task<Uint8Array> {
  const { name, width, height, seed, genParams, kingdoms, relations, ageCycle } = project;
  const heightBytes = yield* scaleProgress(encodeHeights(project), 0, 0.8);
  const commonFields = {
    formatVersion: MANIFEST_FORMAT_VERSION,
    saveAdler32: readAdler32(saveBytes),
    name,
    width,
    height,
    heights: yield* scaleProgress(encodeBase64String(heightBytes), 0.8, 1),
  };
  if (project.playedWorld) {
    return encodeObject({ ...commonFields, isPlayedWorld: true });
  }
  const modIds = mods.map((mod) => mod.id);
  const customMods = mods.filter((mod) => !mod.preset);
  return encodeObject({
    ...commonFields,
    seed,
    genParams,
    kingdoms,
    relations,
    modIds,
    customMods,
    ageCycle,
  });
}
