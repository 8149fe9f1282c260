import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  readonly tone: 'success' | 'warning' | 'danger';
  readonly text: string;
}

export interface ToastState {
  toast?: ToastMessage;
  showToast: (toast: ToastMessage) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: undefined }),
  }));
}
