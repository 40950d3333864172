import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export type ToastStore = StoreApi<{
  toast: (ToastMessage & { id: number }) | null;
  showToast: (message: ToastMessage) => void;
  hideToast: () => void;
}>;

export function createToastStore(): ToastStore {
  let toastCount = 0;
  return createStore((set) => ({
    toast: null,
    showToast(message) {
      toastCount += 1;
      set({ toast: { ...message, id: toastCount } });
    },
    hideToast: () => set({ toast: null }),
  }));
}
