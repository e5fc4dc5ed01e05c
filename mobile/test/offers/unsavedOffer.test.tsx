import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openEncryptedStorage } from "../../src/offline/accountStorage";
import { signOut } from "../../src/session/sessionLifecycle";
import { addOffer, offerState } from "../support/api/offers";
import { dropResponses, getRequests } from "../support/api/server";
import { waitForIdleQueries } from "../support/conditions";
import { getSession, pressControl, restartApp, typeText } from "../support/renderApp";
import { openOffers, saveDraft, startNewOffer } from "./offersSupport";

async function restartAndContinueEditing(adapters) {
  await restartApp(adapters);
  await pressControl("Offers", "tab");
  await pressControl(/Continue editing$/);
}

/** Returns the names of the entries that would survive a restart. */
async function listPersistedNames({ secureStorage }) {
  const { storage, userId } = getSession();
  await storage.listEntryNames("");
  return (await openEncryptedStorage(userId, secureStorage)).listEntryNames("");
}

it("restores a new offer after the app is killed", async () => {
  await restartAndContinueEditing(await startNewOffer("Pastry cou"));
  expect(await screen.findByLabelText("Title in English")).toHaveDisplayValue("Pastry cou");
});

it("saves a restored edit against the version that it started from", async () => {
  const offer = addOffer({ version: 3 });
  const adapters = await openOffers();
  await pressControl(/^Welder,/);
  await typeText("Title in English", "Senior welder");
  offer.version = 4;
  await restartAndContinueEditing(adapters);
  await pressControl("Save");
  await screen.findByText("The offer is saved.");
  expect(getRequests(`PUT /coordinator/opportunities/${offer.id}`)).toMatchObject([
    { body: { titleEn: "Senior welder", version: 3 } },
  ]);
});

it("stores one draft with the latest text when a response was lost before the restart", async () => {
  dropResponses("POST /coordinator/opportunities", 1);
  const adapters = await startNewOffer("First title");
  await pressControl("Save draft");
  await screen.findByText(/cannot reach Sanaga/);
  await restartAndContinueEditing(adapters);
  await typeText("Title in English", "Second title");
  await saveDraft();
  expect(offerState.offers).toMatchObject([{ titleEn: "Second title" }]);
});

it("asks before discarding a restored offer", async () => {
  await restartAndContinueEditing(await startNewOffer());
  await pressControl("Close");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

it("persists nothing else on a coordinator's phone", async () => {
  const adapters = await startNewOffer();
  await getSession().draftStore.getState().saveDraft("message:request-id", "An internal note");
  await waitForIdleQueries();
  expect(await listPersistedNames(adapters)).toEqual([expect.stringMatching(/^draft:offerForm:/)]);
});

it("deletes the stored form once the server holds the offer", async () => {
  const adapters = await startNewOffer();
  await saveDraft();
  await screen.findByRole("button", { name: /^Pastry course,/ });
  expect(await listPersistedNames(adapters)).toEqual([]);
});

it("deletes the stored form when the user discards it", async () => {
  const adapters = await startNewOffer();
  await pressControl("Close");
  await pressControl("Discard my changes");
  await screen.findByText("No offers yet");
  expect(await listPersistedNames(adapters)).toEqual([]);
});

it("deletes the stored form at sign-out", async () => {
  await signOut(await startNewOffer());
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.startsWith("account:"))).toEqual([]);
});
