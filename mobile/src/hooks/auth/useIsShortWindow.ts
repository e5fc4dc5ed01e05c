import { useWindowDimensions } from "react-native";

/** In points at the default text size. */
const MIN_TALL_WINDOW_HEIGHT = 720;

/** True on a small screen or under large text, where a code or PIN form has no room for its logo. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
