import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether text has little horizontal room, because of a narrow screen or a large system font. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
