import { z } from 'zod';
import { genParamsSchema } from '../generation/genParams';
import { kingdomSchema, relationSchema } from '../kingdoms/kingdom';
import { ageCycleSchema } from '../mods/ages';
import { createNameSchema } from '../schemas';
import type { TileGrid } from '../tileGrid';
import { playedWorldSchema } from './playedWorld';

export const MAXIMUM_NAME_LENGTH = 40;

export const projectNameSchema = createNameSchema('world', MAXIMUM_NAME_LENGTH);

export const projectSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  source: z.enum(['real', 'generated', 'template', 'photo', 'import', 'community']),
  seed: z.string().optional(),
  genParams: genParamsSchema.optional(),
  /** In stacking order: a later mod wins. */
  modIds: z.array(z.string()).default([]),
  /** Absent while the world keeps the cycle of its `sourceSave`, or the game's default. */
  ageCycle: ageCycleSchema.optional(),
  kingdoms: z.array(kingdomSchema).default([]),
  relations: z.array(relationSchema).default([]),
  playedWorld: playedWorldSchema.optional(),
  publishedId: z.string().optional(),
  /** The UTC date of the daily challenge that the world was started for. */
  challengeDate: z.iso.date().optional(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** A project without its bulk data. */
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export interface WorldProject extends Readonly<ProjectSummary>, TileGrid {
  /** The bytes of the game-written save that the project was imported from. They never change. */
  readonly sourceSave?: Uint8Array;
}

/** What the screens beside the editor change. */
export type ProjectDetails = Pick<
  WorldProject,
  'modIds' | 'ageCycle' | 'kingdoms' | 'relations' | 'publishedId' | 'challengeDate'
>;

/** A world that has no identity yet. */
export type ProjectDraft = Partial<ProjectDetails> &
  Omit<WorldProject, 'id' | 'createdAt' | 'updatedAt' | keyof ProjectDetails>;

export function createProject(draft: ProjectDraft, id: string, creationTime: Date): WorldProject {
  const timestamp = creationTime.toISOString();
  const { modIds = [], kingdoms = [], relations = [] } = draft;
  return { ...draft, modIds, kingdoms, relations, id, createdAt: timestamp, updatedAt: timestamp };
}

export function summarizeProject(project: WorldProject): ProjectSummary {
  const { tiles, heights, sourceSave, ...summary } = project;
  return summary;
}

/** Sets `updatedAt`, which identifies a revision and so rises even when the clock was set back. */
export function markProjectUpdated(project: WorldProject, updateTime: Date): WorldProject {
  const timestamp = Math.max(updateTime.getTime(), Date.parse(project.updatedAt) + 1);
  return { ...project, updatedAt: new Date(timestamp).toISOString() };
}
