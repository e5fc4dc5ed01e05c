import { useIsShortWindow } from "../../design-system";

const CARD_FRACTION = 0.6;
const MAX_FRACTION = 0.84;

/** The returned function gives the part of the map's height that `SelectionPanel` covers, with room for a marker. */
export function useCoveredFraction(): (selectedCount: number) => number {
  // In a short window, one card is as tall as a list.
  const isShortWindow = useIsShortWindow();
  return (selectedCount) => (selectedCount === 1 && !isShortWindow ? CARD_FRACTION : MAX_FRACTION);
}
