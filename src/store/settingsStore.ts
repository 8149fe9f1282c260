import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
  type Settings,
} from '../services/settingsStorage';
import { hapticsSetting } from '../utils/hapticsSetting';

export interface SettingsState {
  /** The defaults until the stored settings are read, and when they are unreadable. */
  settings: Settings;
  /** Rejects when the write fails. The change still holds until the app restarts. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore({ keyValueStorage }: AppServices): StoreApi<SettingsState> {
  return createStore((set, get) => {
    function applySettings(settings: Settings): void {
      hapticsSetting.isEnabled = settings.isHapticsEnabled;
      set({ settings });
    }

    const loadSettings = (): Promise<void> => readSettings(keyValueStorage).then(applySettings);
    let settingsLoad = loadSettings();
    settingsLoad.catch(() => undefined);
    return {
      settings: DEFAULT_SETTINGS,
      async updateSettings(changes) {
        // After a failed read, a write would replace the other stored settings with their defaults.
        settingsLoad = settingsLoad.catch(loadSettings);
        await settingsLoad;
        const settings = { ...get().settings, ...changes };
        applySettings(settings);
        await writeSettings(keyValueStorage, settings);
      },
    };
  });
}
