import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "../../src/App";
import { closeSession } from "../../src/session/sessionLifecycle";
import { useSignInStore } from "../../src/store/signInStore";
import { createCredentials, saveCredentials } from "../../src/store/credentials";
import { createFakeAdapters } from "./adapters";
import { createSession } from "./api/auth";
import { API_URL } from "./api/http";

/** Starts the whole app, in English. With `user` (from `addUser`) it starts signed in. */
export async function renderApp({ user = undefined, adapters = createFakeAdapters() } = {}) {
  if (user) await saveCredentials(adapters.secureStorage, createCredentials(createSession(user)));
  render(<App adapters={adapters} apiUrl={API_URL} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
  return adapters;
}

/** Discards everything in memory, as when the process is killed, and starts from what is stored. */
export async function restartApp(adapters) {
  screen.unmount();
  await closeSession();
  await renderApp({ adapters });
}

export function getSession() {
  return useSignInStore.getState().session;
}

/** Waits for the control to be enabled, then presses it. */
export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
