import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 680;

/** True on a small phone or under large text, where a layout should shrink to keep its action visible. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
