import { waitFor } from "@testing-library/react-native";
import { addUser } from "../support/api/auth";
import { addPhoto, photosState } from "../support/api/photos";
import { removeProfile } from "../support/api/profile";
import { getRequests, overrideRoute, setOnline } from "../support/api/server";
import { waitForIdleQueries } from "../support/conditions";
import { getSession, pressControl, renderApp, restartApp } from "../support/renderApp";
import { getUploadedName, pickFromGallery, waitForImages } from "./support";

describe("a new profile photo", () => {
  async function addPhotoDuringSetup() {
    const user = addUser();
    removeProfile(user);
    const adapters = await renderApp({ user });
    await pressControl("Add my photo");
    await pickFromGallery(adapters, "portrait");
    return adapters;
  }

  function waitForProfilePhotos(expectedNames) {
    return waitFor(() => {
      const photoIds = [...photosState.profilePhotoIdsByUserId.values()];
      expect(photoIds.map(getUploadedName)).toEqual(expectedNames);
    });
  }

  it("is uploaded before the profile exists", async () => {
    await addPhotoDuringSetup();
    await waitForProfilePhotos(["portrait"]);
  });

  it("replaces a stalled upload with the newer photo", async () => {
    overrideRoute("PUT /me/profile/photo", () => new Promise(() => undefined), 1);
    const adapters = await addPhotoDuringSetup();
    await waitFor(() => expect(getRequests("PUT /me/profile/photo")).toHaveLength(1));
    await pressControl("Change my photo");
    await pickFromGallery(adapters, "newer portrait");
    await waitForProfilePhotos(["newer portrait"]);
  });

  it("can be removed", async () => {
    await addPhotoDuringSetup();
    await waitForProfilePhotos(["portrait"]);
    await pressControl("Change my photo");
    await pressControl("Remove my photo");
    await waitForProfilePhotos([]);
  });
});

describe("the stored thumbnail", () => {
  async function renderProfileWithPhoto() {
    const user = addUser();
    const photoId = addPhoto("portrait").id;
    photosState.profilePhotoIdsByUserId.set(user.id, photoId);
    const adapters = await renderApp({ user });
    await pressControl("Profile", "tab");
    await waitForImages(["portrait"]);
    return { user, photoId, adapters };
  }

  async function restartOnProfile(adapters) {
    await restartApp(adapters);
    await pressControl("Profile", "tab");
  }

  it("shows the profile photo after an offline restart", async () => {
    const { adapters } = await renderProfileWithPhoto();
    setOnline(false);
    await restartOnProfile(adapters);
    await waitForImages(["portrait"]);
  });

  it("does not download the profile photo again after a restart", async () => {
    const { photoId, adapters } = await renderProfileWithPhoto();
    await restartOnProfile(adapters);
    await waitForImages(["portrait"]);
    await waitForIdleQueries();
    expect(getRequests(`GET /photos/${photoId}`)).toHaveLength(1);
  });

  it("deletes the stored thumbnail of a photo that was removed on another phone", async () => {
    const { user, photoId, adapters } = await renderProfileWithPhoto();
    photosState.profilePhotoIdsByUserId.delete(user.id);
    await restartOnProfile(adapters);
    await waitFor(async () =>
      expect((await getSession().storage.listEntryNames("")).join()).not.toContain(photoId),
    );
  });
});
