import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/appServices';
import type { AppStores } from '../store/appStores';
import type { EditorState } from '../store/editorStore';
import type { ImportState } from '../store/importStore';
import type { InstallState } from '../store/installStore';
import type { LikesState } from '../store/likesStore';
import type { ModsState } from '../store/modsStore';
import type { ProjectsState } from '../store/projectsStore';
import type { SettingsState } from '../store/settingsStore';
import type { ToastState } from '../store/toastStore';
import type { ToolState } from '../store/toolStore';

export interface AppContextValue extends AppStores {
  readonly services: AppServices;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside AppContext');
  }
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useAppContext().settingsStore, selector);
}

export function useLikesStore<Value>(selector: (state: LikesState) => Value): Value {
  return useStore(useAppContext().likesStore, selector);
}

export function useToastStore<Value>(selector: (state: ToastState) => Value): Value {
  return useStore(useAppContext().toastStore, selector);
}

export function useProjectsStore<Value>(selector: (state: ProjectsState) => Value): Value {
  return useStore(useAppContext().projectsStore, selector);
}

export function useToolStore<Value>(selector: (state: ToolState) => Value): Value {
  return useStore(useAppContext().toolStore, selector);
}

export function useEditorStore<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useAppContext().editorStore, selector);
}

export function useInstallStore<Value>(selector: (state: InstallState) => Value): Value {
  return useStore(useAppContext().installStore, selector);
}

export function useModsStore<Value>(selector: (state: ModsState) => Value): Value {
  return useStore(useAppContext().modsStore, selector);
}

export function useImportStore<Value>(selector: (state: ImportState) => Value): Value {
  return useStore(useAppContext().importStore, selector);
}
