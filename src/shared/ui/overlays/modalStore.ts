import { create } from "zustand";

import { useCurrentToast } from "@/shared/toast/toastStore";

export interface OpenModal {
  /** The distance from the top of the safe area at which a toast appears. */
  toastOffset: number;
}

interface ModalState {
  modals: OpenModal[];
  /** The height that the toast above the open modal takes from a sheet. */
  toastHeight: number;
}

const useModalStore = create<ModalState>(() => ({ modals: [], toastHeight: 0 }));

/** Records an open sheet or dialog, and returns the function that removes the record. */
export function registerOpenModal(modal: OpenModal): () => void {
  useModalStore.setState(({ modals }) => ({ modals: [...modals, modal] }));
  return () =>
    useModalStore.setState(({ modals }) => ({ modals: modals.filter((other) => other !== modal) }));
}

export function useTopModal(): OpenModal | undefined {
  return useModalStore(({ modals }) => modals.at(-1));
}

export function useIsModalOpen(): boolean {
  return useModalStore(({ modals }) => modals.length > 0);
}

export function setToastHeight(toastHeight: number): void {
  useModalStore.setState({ toastHeight });
}

export function useToastHeight(): number {
  const hasToast = useCurrentToast() !== null;
  return useModalStore(({ toastHeight }) => (hasToast ? toastHeight : 0));
}
