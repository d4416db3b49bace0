import { create } from "zustand";

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Shows `toast`, replacing the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function useCurrentToast(): ToastOptions | null {
  return useToastStore(({ toast }) => toast);
}
