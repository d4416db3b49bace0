import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

const useInsetStore = create<{ insets: { height: number }[] }>(() => ({ insets: [] }));

/** Keeps toasts out of the bottom `height` points of the window while the screen is focused. */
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

export function useMaxToastInset(): number {
  return useInsetStore(({ insets }) => Math.max(0, ...insets.map(({ height }) => height)));
}
