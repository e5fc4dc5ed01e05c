import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 340;

/** True on a small phone or under enlarged text, where a text needs the width of its decorative icon. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
