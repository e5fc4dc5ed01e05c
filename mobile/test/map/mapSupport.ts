import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { addOpportunity } from "../support/api/opportunities";
import { pressControl, renderApp } from "../support/renderApp";

export const YAOUNDE = { region: "centre", town: "Yaoundé", lat: 3.848, lng: 11.502 };
export const MAROUA = { region: "far_north", town: "Maroua", lat: 10.591, lng: 14.316 };

export function addTwoOpportunities() {
  return [
    addOpportunity({ ...YAOUNDE, type: "training", titleEn: "Pastry course" }),
    addOpportunity({ ...MAROUA, type: "job", titleEn: "Mason" }),
  ];
}

export async function openMapTab(adapters = createFakeAdapters()) {
  await renderApp({ user: addUser(), adapters });
  await pressControl("Map", "tab");
  return adapters;
}

export function getMarkerLabels() {
  return screen
    .queryAllByRole("button", { name: /^(Pin:|Group of)/ })
    .map((marker) => marker.props.accessibilityLabel);
}
