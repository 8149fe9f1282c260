import { z } from 'zod';
import type { KeyValueStorage } from './appServices';
import { parseStoredJson } from './storedJson';

const STORAGE_KEY = 'settings';
const STORAGE_VERSION = 1;

const settingsSchema = z.object({ hasAdConsent: z.boolean(), isHapticsEnabled: z.boolean() });
const storedSettingsSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  settings: settingsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { hasAdConsent: false, isHapticsEnabled: true };

/** A damaged value or an unknown version gives the defaults. Rejects when the read itself fails. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY);
  return parseStoredJson(storedSettingsSchema, json)?.settings ?? DEFAULT_SETTINGS;
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, settings }));
}
