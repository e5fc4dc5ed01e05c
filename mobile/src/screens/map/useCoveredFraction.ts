import { useWindowDimensions } from "react-native";

/** In a shorter window (height divided by font scale), one card is as tall as a list. */
const MIN_REGULAR_HEIGHT = 680;
const CARD_FRACTION = 0.6;
const MAX_FRACTION = 0.84;

/** The returned function gives the part of the map's height that `SelectionPanel` covers, with room for a marker. */
export function useCoveredFraction(): (selectedCount: number) => number {
  const { height, fontScale } = useWindowDimensions();
  const isRegularHeight = height / fontScale >= MIN_REGULAR_HEIGHT;
  return (selectedCount) => (selectedCount === 1 && isRegularHeight ? CARD_FRACTION : MAX_FRACTION);
}
