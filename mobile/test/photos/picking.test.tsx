import { screen, waitFor } from "@testing-library/react-native";
import { isSystemActivityOpen } from "../../src/device/systemActivity";
import { signOut } from "../../src/session/sessionLifecycle";
import { createFakeAdapters } from "../support/adapters";
import { addUser } from "../support/api/auth";
import { getSession, pressControl, renderApp, restartApp } from "../support/renderApp";
import {
  addPhotos,
  openForm,
  pickFromGallery,
  renderForm,
  renderRequest,
  stubPick,
  waitForImages,
  waitForUploads,
} from "./support";

async function pressTakePhoto() {
  await pressControl("Add a photo");
  await pressControl("Take a photo");
}

describe("picking", () => {
  it("shows a camera photo with its size", async () => {
    const adapters = await renderForm();
    stubPick(adapters, "letter");
    await pressTakePhoto();
    expect(await screen.findByRole("button", { name: "Photo 1, 12 KB" })).toBeOnTheScreen();
  });

  it("opens the camera as a system activity, which does not trigger the PIN", async () => {
    const { photos } = await renderForm();
    const activityStates = [];
    photos.pickImages.mockImplementationOnce(async () => {
      activityStates.push(isSystemActivityOpen());
      return [];
    });
    await pressTakePhoto();
    await waitFor(() => expect(activityStates).toEqual([true]));
  });

  it("limits the gallery selection to the free slots", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter");
    await addPhotos(adapters, "house");
    expect(adapters.photos.pickImages).toHaveBeenLastCalledWith("gallery", 2);
  });

  it("keeps three photos when the gallery ignores the limit", async () => {
    await addPhotos(await renderForm(), "first", "second", "third", "fourth");
    await waitForImages(["first", "second", "third"]);
    expect(screen.queryByRole("button", { name: "Add a photo" })).toBeNull();
  });

  it("keeps the other photos when one cannot be decoded", async () => {
    const adapters = await renderForm();
    adapters.photos.decodeImage.mockRejectedValueOnce(new Error("Unsupported format."));
    await addPhotos(adapters, "corrupt", "house");
    expect(await screen.findByText(/This photo could not be added/)).toBeOnTheScreen();
    await waitForImages(["house"]);
  });

  it("reports a camera that does not open", async () => {
    const { photos } = await renderForm();
    photos.pickImages.mockRejectedValueOnce(new Error("No camera application."));
    await pressTakePhoto();
    expect(await screen.findByText(/The camera did not work/)).toBeOnTheScreen();
  });

  it("disables Send while a photo is being prepared", async () => {
    const adapters = await renderForm();
    adapters.photos.decodeImage.mockReturnValueOnce(new Promise(() => undefined));
    stubPick(adapters, "letter");
    await pressTakePhoto();
    await screen.findByLabelText("Preparing your photo");
    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  });

  it("deletes a removed photo's file", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter", "house");
    await pressControl("Remove photo 1");
    await pressControl("Remove the photo");
    await waitForImages(["house"]);
    expect(adapters.photos.storedFiles.size).toBe(1);
  });

  it("puts a retaken photo at the index of the old one", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "blurred", "house");
    await pressControl(/^Photo 1,/);
    await pressControl("Retake");
    await pickFromGallery(adapters, "sharp");
    await waitForImages(["sharp", "house"]);
  });

  it("keeps the old photo when a retake is cancelled", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter");
    await pressControl(/^Photo 1,/);
    await pressControl("Retake");
    await pickFromGallery(adapters);
    await pressControl("Close");
    await waitForImages(["letter"]);
  });
});

describe("camera permission", () => {
  async function refuseCamera(permission) {
    const adapters = await renderForm();
    adapters.photos.requestCameraPermission.mockResolvedValueOnce(permission);
    await pressTakePhoto();
    return adapters;
  }

  it("is not requested for the gallery", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter");
    expect(adapters.photos.requestCameraPermission).not.toHaveBeenCalled();
  });

  it("can be requested again after a first refusal", async () => {
    stubPick(await refuseCamera("denied"), "letter");
    await pressControl("Allow the camera");
    await waitForImages(["letter"]);
  });

  it("offers no second prompt once it is blocked", async () => {
    await refuseCamera("blocked");
    expect(await screen.findByText("The camera is turned off")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Allow the camera" })).toBeNull();
  });

  it("names the storage permission when that is the one blocked", async () => {
    await refuseCamera("storageBlocked");
    expect(await screen.findByText(/allow Storage in Sanaga’s permissions/)).toBeOnTheScreen();
  });

  it("does not offer to send a request that is already sent", async () => {
    const { photos } = await renderRequest();
    photos.requestCameraPermission.mockResolvedValueOnce("blocked");
    await pressTakePhoto();
    expect(await screen.findByText(/can also help you without a photo/)).toBeOnTheScreen();
  });

  it.each(["denied", "blocked"])("leads to Settings when %s", async (permission) => {
    const { photos } = await refuseCamera(permission);
    await pressControl("Open Settings");
    expect(photos.openSettings).toHaveBeenCalledTimes(1);
  });

  it("leaves the gallery available when blocked", async () => {
    const adapters = await refuseCamera("blocked");
    await screen.findByText("The camera is turned off");
    await pickFromGallery(adapters, "letter");
    await waitForImages(["letter"]);
  });
});

describe("files", () => {
  it("stores a photo encrypted", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "private letter");
    const [content] = adapters.photos.storedFiles.values();
    expect(Buffer.from(content).includes("private letter")).toBe(false);
  });

  it("deletes the account's photos at sign-out", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter");
    await signOut(adapters);
    expect(adapters.photos.storedFiles.size).toBe(0);
  });

  it("deletes at start-up only the files that nothing refers to", async () => {
    const adapters = await renderForm();
    await addPhotos(adapters, "letter");
    const { photos } = adapters;
    const expectedPaths = [...photos.storedFiles.keys()];
    await photos.writePhoto(getSession().userId, "orphan", new Uint8Array(1));
    await restartApp(adapters);
    await waitFor(() => expect([...photos.storedFiles.keys()]).toEqual(expectedPaths));
  });
});

describe("after Android remounted the app during a pick", () => {
  it("keeps the file that the picker is about to return", async () => {
    const adapters = await renderForm();
    const { photos } = adapters;
    let resolvePick;
    photos.pickImages.mockReturnValueOnce(new Promise((resolve) => (resolvePick = resolve)));
    await pressTakePhoto();
    await waitFor(() => expect(photos.pickImages).toHaveBeenCalled());
    const uri = photos.createTemporaryImage("letter");
    const listPhotoIds = jest.spyOn(photos, "listPhotoIds");

    screen.unmount();
    await renderApp({ adapters });
    await waitFor(() => expect(listPhotoIds).toHaveBeenCalled());
    await openForm();
    resolvePick([uri]);

    await waitForImages(["letter"]);
  });
});

describe("after Android killed the app during a pick", () => {
  /** Expects the source sheet to be open. */
  async function killAppWhileTakingPhoto(adapters, name) {
    const { photos } = adapters;
    photos.pickImages.mockReturnValueOnce(new Promise(() => undefined));
    await pressControl("Take a photo");
    await waitFor(() => expect(photos.pickImages).toHaveBeenCalled());
    photos.takePendingImages.mockResolvedValueOnce([photos.createTemporaryImage(name)]);
    await restartApp(adapters);
  }

  it("reopens the form with the photo", async () => {
    const adapters = await renderForm();
    await pressControl("Add a photo");
    await killAppWhileTakingPhoto(adapters, "letter");
    await waitForImages(["letter"]);
  });

  it("uploads the photo to the request that it was taken for", async () => {
    const adapters = await renderRequest();
    await pressControl("Add a photo");
    await killAppWhileTakingPhoto(adapters, "letter");
    await waitForUploads(["letter"]);
  });

  it("deletes a photo that another account took", async () => {
    const adapters = createFakeAdapters();
    const { photos } = adapters;
    photos.takePendingImages.mockResolvedValueOnce([photos.createTemporaryImage("letter")]);
    await renderApp({ user: addUser(), adapters });
    await waitFor(() => expect(photos.temporaryFiles.size).toBe(0));
    expect(photos.decodeImage).not.toHaveBeenCalled();
  });
});
