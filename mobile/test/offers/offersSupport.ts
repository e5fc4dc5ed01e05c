import { screen } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { pressControl, renderApp, typeText } from "../support/renderApp";

/** Returns the adapters, for `restartApp`. */
export async function openOffers() {
  const adapters = await renderApp({
    user: addUser({ role: "coordinator", staffName: "Mireille Abena" }),
  });
  await pressControl("Offers", "tab");
  return adapters;
}

export async function startNewOffer(title = "Pastry course") {
  const adapters = await openOffers();
  await pressControl("New offer");
  await typeText("Title in English", title);
  return adapters;
}

export async function saveDraft() {
  await pressControl("Save draft");
  await screen.findByText(/^The draft is saved/);
}
