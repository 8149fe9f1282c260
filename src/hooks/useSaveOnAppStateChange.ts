import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import type { EditorState } from '../store/editorStore';

/** Saves when the app leaves the foreground, and retries failed saves when it returns. */
export function useSaveOnAppStateChange(editorStore: StoreApi<EditorState>): void {
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void editorStore.getState().saveNow(),
    );
    return () => subscription.remove();
  }, [editorStore]);
}
