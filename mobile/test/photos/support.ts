import { screen, waitFor } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { addPhoto, photosState } from "../support/api/photos";
import { addRequest, requestsState } from "../support/api/requests";
import { pressControl, renderApp, typeText } from "../support/renderApp";

export const DESCRIPTION_LABEL = "Tell us what is happening";
export const DESCRIPTION = "My landlord has asked us to leave this month.";

export async function openForm() {
  await pressControl(/^Support/, "tab");
  await pressControl("New request");
}

export async function renderForm(user = addUser()) {
  const adapters = await renderApp({ user });
  await openForm();
  return adapters;
}

export async function fillForm() {
  await pressControl("Stability", "radio");
  await typeText(DESCRIPTION_LABEL, DESCRIPTION);
}

/** Opens the request whose list card quotes `description`. */
export async function openRequest(description = DESCRIPTION) {
  await pressControl(/^Support/, "tab");
  await pressControl(new RegExp(description));
}

export async function renderRequest(photoNames = [], overrides = {}) {
  addRequest({ description: DESCRIPTION, photos: photoNames.map(addPhoto), ...overrides });
  const adapters = await renderApp({ user: addUser() });
  await openRequest();
  await screen.findByRole("button", { name: "Back" });
  return adapters;
}

/** Makes the next pick return one image for each of `names`. */
export function stubPick({ photos }, ...names) {
  photos.pickImages.mockImplementationOnce(async () => names.map(photos.createTemporaryImage));
}

async function waitForImports({ photos }, expectedPickCount) {
  await waitFor(() => expect(photos.pickImages).toHaveBeenCalledTimes(expectedPickCount));
  await waitFor(() => expect(photos.temporaryFiles.size).toBe(0));
  await waitFor(() => expect(screen.queryAllByLabelText("Preparing your photo").length).toBe(0));
}

/** Expects the source sheet to be open. */
export async function pickFromGallery(adapters, ...names) {
  const expectedPickCount = adapters.photos.pickImages.mock.calls.length + 1;
  stubPick(adapters, ...names);
  await pressControl(/^Choose from gallery/);
  await waitForImports(adapters, expectedPickCount);
}

export async function addPhotos(adapters, ...names) {
  await pressControl("Add a photo");
  await pickFromGallery(adapters, ...names);
}

export function waitForImages(expectedNames) {
  return waitFor(() => {
    const images = screen.queryAllByTestId("photo-image", { includeHiddenElements: true });
    const names = images.map(({ props }) =>
      atob([props.source].flat()[0].uri.split(",")[1]).trim(),
    );
    expect(names).toEqual(expectedNames);
  });
}

export function getUploadedName(photoId) {
  return photosState.contentsByPhotoId.get(photoId)?.toString().trim();
}

/** Waits until the server's only request holds the images called `expectedNames`. */
export function waitForUploads(expectedNames) {
  return waitFor(() => {
    const [request] = requestsState.requests;
    expect(request?.photos.map(({ id }) => getUploadedName(id))).toEqual(expectedNames);
  });
}
