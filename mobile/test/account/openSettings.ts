import { screen } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { pressControl, renderApp } from "../support/renderApp";

/** Starts the app and opens the tab that holds the settings of `user`'s role. */
export async function openSettings(user = addUser()) {
  const adapters = await renderApp({ user });
  await pressControl(user.role === "beneficiary" ? "Profile" : "Account", "tab");
  await screen.findByText("Settings");
  return { user, adapters };
}
