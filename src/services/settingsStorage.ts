import { z } from 'zod';
import type { KeyValueStorage } from './appServices';

const STORAGE_KEY = 'settings';
const STORAGE_VERSION = 1;

const settingsSchema = z.object({ hasAdConsent: z.boolean(), isHapticsEnabled: z.boolean() });
const storedSettingsSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  settings: settingsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { hasAdConsent: false, isHapticsEnabled: true };

/** Rejects when the stored value is damaged or has an unknown version. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? DEFAULT_SETTINGS : storedSettingsSchema.parse(JSON.parse(json)).settings;
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, settings }));
}
