import { create } from "zustand";

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toast: ToastOptions | null;
  isActionExpired: boolean;
}

const useToastStore = create<ToastState>(() => ({ toast: null, isActionExpired: false }));

/** Shows `toast`, replacing the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast, isActionExpired: false });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/**
 * Removes the current toast's action and keeps its message. Every press and dismissal calls this,
 * because a Retry would then send outdated values or run a cancelled operation.
 */
export function expireToastAction(): void {
  useToastStore.setState({ isActionExpired: true });
}

export function hasToastAction(): boolean {
  const { toast, isActionExpired } = useToastStore.getState();
  return toast?.action !== undefined && !isActionExpired;
}

/** Does nothing unless the current toast has an action. */
export function replaceToastActionHandler(onPress: () => void): void {
  const { toast } = useToastStore.getState();
  if (toast?.action) showToast({ ...toast, action: { ...toast.action, onPress } });
}

export function useCurrentToast(): ToastOptions | null {
  return useToastStore(({ toast }) => toast);
}

export function useToastAction(): ToastAction | undefined {
  return useToastStore(({ toast, isActionExpired }) =>
    isActionExpired ? undefined : toast?.action,
  );
}
