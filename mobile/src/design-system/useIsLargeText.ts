import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when texts side by side would break inside their words, so a layout should stack them. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
