import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];
export type Me = ApiSchemas['Me'];
export type CommunityWorld = ApiSchemas['CommunityWorld'];
export type Creator = ApiSchemas['Creator'];
export type ReportReason = ApiSchemas['ReportReason'];
export type WorldFile = Pick<CommunityWorld, 'id' | 'fileByteLength'>;
