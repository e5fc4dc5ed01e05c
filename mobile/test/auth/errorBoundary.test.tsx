import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../support/adapters";
import { pressControl, renderApp } from "../support/renderApp";

it("recovers from a failed start-up when the user retries", async () => {
  const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const adapters = createFakeAdapters();
  jest
    .spyOn(adapters.secureStorage, "getItem")
    .mockRejectedValueOnce(new Error("Keystore unavailable"));
  await renderApp({ adapters });

  await pressControl("Try again");

  expect(await screen.findByText("Get started")).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
