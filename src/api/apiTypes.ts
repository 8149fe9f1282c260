import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];
export type Me = ApiSchemas['Me'];
