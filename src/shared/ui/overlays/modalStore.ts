import { create } from "zustand";

const useModalStore = create(() => ({ openCount: 0 }));

/** Records an open sheet or dialog, and returns the function that removes the record. */
export function registerOpenModal(): () => void {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useModalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useIsModalOpen(): boolean {
  return useModalStore(({ openCount }) => openCount > 0);
}
