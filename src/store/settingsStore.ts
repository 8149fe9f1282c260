import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';

export interface SettingsState {
  hasAdConsent: boolean;
}

export function createSettingsStore(_services: AppServices): StoreApi<SettingsState> {
  return createStore<SettingsState>(() => ({ hasAdConsent: false }));
}
