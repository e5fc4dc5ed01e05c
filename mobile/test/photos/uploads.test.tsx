import { screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { addUser } from "../support/api/auth";
import { addPhoto, photosState } from "../support/api/photos";
import { removeProfile } from "../support/api/profile";
import { addRequest, requestsState } from "../support/api/requests";
import {
  getRequests,
  overrideRoute,
  refuseRoute,
  serverState,
  setOnline,
} from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { getSession, pressControl, renderApp, restartApp, typeText } from "../support/renderApp";
import {
  addPhotos,
  DESCRIPTION,
  fillForm,
  getUploadedName,
  openRequest,
  pickFromGallery,
  renderForm,
  waitForImages,
  waitForUploads,
} from "./support";

const UPLOAD_ROUTE = "PUT /requests/:id/photos/:photoId";
const DOWNLOAD_ROUTE = "GET /photos/:photoId";

async function renderRequest(photoNames = [], overrides = {}) {
  addRequest({ description: DESCRIPTION, photos: photoNames.map(addPhoto), ...overrides });
  const adapters = await renderApp({ user: addUser() });
  await openRequest();
  await screen.findByRole("button", { name: "Back" });
  return adapters;
}

async function queueRequestOffline(...photoNames) {
  const adapters = await renderForm();
  await fillForm();
  await addPhotos(adapters, ...photoNames);
  setOnline(false);
  await pressControl("Send request");
  await screen.findByRole("button", { name: "Photo 1, 12 KB, Pending" });
  return adapters;
}

function listPhotoCalls() {
  return serverState.requests.filter(({ path }) => path.includes("/photos/"));
}

describe("photos of a new request", () => {
  it("uploads each photo once, after the text, following a restart", async () => {
    await restartApp(await queueRequestOffline("letter", "house"));
    setOnline(true);
    await waitForUploads(["letter", "house"]);
    await waitForEmptyQueue();
    expect(listPhotoCalls().map(({ status }) => status)).toEqual([201, 201]);
  });

  it("deletes the file once the server has the photo", async () => {
    const { photos } = await queueRequestOffline("letter");
    setOnline(true);
    await waitFor(() => expect(photos.storedFiles.size).toBe(0));
  });

  it("does not download a photo that it has just sent", async () => {
    await queueRequestOffline("letter");
    setOnline(true);
    await pressControl("Photo 1, 12 KB");
    await waitForImages(["letter", "letter", "letter"]);
    expect(listPhotoCalls().map(({ method }) => method)).toEqual(["PUT"]);
  });

  it("never sends a photo that was removed while the request was queued", async () => {
    await queueRequestOffline("letter");
    await pressControl("Remove photo 1");
    await pressControl("Remove the photo");
    await waitForImages([]);
    setOnline(true);
    await waitForEmptyQueue();
    expect(listPhotoCalls()).toEqual([]);
  });
});

describe("photos of an open request", () => {
  function stallUploads() {
    overrideRoute(UPLOAD_ROUTE, () => new Promise(() => undefined));
  }

  it("shows the progress of an upload", async () => {
    stallUploads();
    await addPhotos(await renderRequest(), "letter");
    expect(await screen.findByRole("button", { name: /Sending, \d+%/ })).toBeOnTheScreen();
  });

  it("sends a message while an upload is stalled", async () => {
    stallUploads();
    await addPhotos(await renderRequest(), "letter");
    await typeText("Message", "The photo is on its way.");
    await pressControl("Send");
    await waitFor(() => expect(requestsState.messages).toHaveLength(1));
  });

  it("retries by itself after a dropped connection", async () => {
    overrideRoute(UPLOAD_ROUTE, () => HttpResponse.error(), 1);
    await addPhotos(await renderRequest(), "letter");
    await waitForUploads(["letter"]);
  });

  it("offers a retry after repeated server errors", async () => {
    refuseRoute(UPLOAD_ROUTE, 500, "internal_error", 5);
    await addPhotos(await renderRequest(), "letter");
    await waitFor(() => {
      // Skips the backoff delays.
      getSession().queue.resumeSending();
      expect(screen.getByText("Photo 1 was not sent.")).toBeOnTheScreen();
    });
    await pressControl("Photo 1 was not sent. Try again");
    await waitForUploads(["letter"]);
  });

  it("explains a refused photo and still sends the next", async () => {
    refuseRoute(UPLOAD_ROUTE, 422, "invalid_image", 1);
    await addPhotos(await renderRequest(), "letter", "house");
    await waitForUploads(["house"]);
    expect(await screen.findByText(/was not sent. This photo cannot be read/)).toBeOnTheScreen();
  });

  it("deletes on the server a removed photo whose response was lost", async () => {
    overrideRoute(UPLOAD_ROUTE, (runHandler) =>
      runHandler().then(() => new Promise(() => undefined)),
    );
    await addPhotos(await renderRequest(), "letter");
    await waitForUploads(["letter"]);
    await pressControl("Remove photo 1");
    await pressControl("Remove the photo");
    await waitForUploads([]);
  });

  it("hides a photo removed offline", async () => {
    await renderRequest(["letter", "house"]);
    await waitForImages(["letter", "house"]);
    setOnline(false);
    await pressControl(/^Photo 1,/);
    await pressControl("Remove");
    await pressControl("Remove the photo");
    await waitForImages(["house"]);
  });

  it("frees the slot before it uploads a retaken photo", async () => {
    const adapters = await renderRequest(["blurred", "house", "receipt"]);
    await pressControl(/^Photo 1,/);
    await pressControl("Retake");
    await pickFromGallery(adapters, "sharp");
    await waitForUploads(["house", "receipt", "sharp"]);
    const methods = listPhotoCalls().map(({ method }) => method);
    expect(methods.filter((method) => method !== "GET")).toEqual(["DELETE", "PUT"]);
  });
});

describe("viewer", () => {
  it("moves to the photo chosen in the strip", async () => {
    await renderRequest(["letter", "house"]);
    await pressControl(/^Photo 1,/);
    await pressControl("Photo 2", "radio");
    expect(await screen.findByText("Photo 2 of 2")).toBeOnTheScreen();
  });

  it("offers no edit on a closed request", async () => {
    await renderRequest(["letter"], { state: "closed", allowedActions: [] });
    await pressControl(/^Photo 1,/);
    await screen.findByRole("button", { name: "Rotate" });
    expect(screen.queryByRole("button", { name: /^(Retake|Remove)$/ })).toBeNull();
  });

  it("loads the full photo on retry after a failure", async () => {
    await renderRequest(["letter"]);
    await waitForImages(["letter"]);
    refuseRoute(DOWNLOAD_ROUTE, 503, "service_unavailable", 1);
    await pressControl(/^Photo 1,/);
    await pressControl(/Sanaga is not available right now/);
    await waitForImages(["letter", "letter", "letter"]);
  });

  it("refreshes an expired token to download a photo", async () => {
    refuseRoute(DOWNLOAD_ROUTE, 401, "unauthenticated", 1);
    await renderRequest(["letter"]);
    await waitForImages(["letter"]);
  });

  it("keeps no downloaded photo across a restart", async () => {
    const adapters = await renderRequest(["letter"]);
    await waitForImages(["letter"]);
    setOnline(false);
    await restartApp(adapters);
    await openRequest();
    await pressControl(/^Photo 1,/);
    await screen.findByText(/sent photos are not kept on the phone/);
    await waitForImages([]);
  });
});

describe("profile photo", () => {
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
