import { screen, waitFor } from "@testing-library/react-native";

export function findCard(title) {
  return screen.findByRole("button", { name: new RegExp(`^${title},`) });
}

function getCardTitles() {
  return screen
    .queryAllByRole("button", { name: /, Ateliers du Wouri,/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0]);
}

export async function expectCardTitles(expectedTitles) {
  await waitFor(() => expect(getCardTitles()).toEqual(expectedTitles));
}
