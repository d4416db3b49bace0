import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

const useInsetStore = create<{ insets: { height: number }[] }>(() => ({ insets: [] }));

/** Raises toasts by `height` points while the screen is focused. */
export function useToastInset(height: number): void {
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const inset = { height };
    useInsetStore.setState(({ insets }) => ({ insets: [...insets, inset] }));
    return () =>
      useInsetStore.setState(({ insets }) => ({
        insets: insets.filter((other) => other !== inset),
      }));
  }, [height, isScreenFocused]);
}

export function useTotalToastInset(): number {
  return useInsetStore(({ insets }) => insets.reduce((total, { height }) => total + height, 0));
}
