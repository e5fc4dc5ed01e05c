import { screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";
import { requestsState } from "../support/api/requests";
import { overrideRoute, refuseRoute, serverState, setOnline } from "../support/api/server";
import { waitForEmptyQueue } from "../support/conditions";
import { getSession, pressControl, restartApp, typeText } from "../support/renderApp";
import {
  addPhotos,
  fillForm,
  pickFromGallery,
  renderForm,
  renderRequest,
  waitForImages,
  waitForUploads,
} from "./support";

const UPLOAD_ROUTE = "PUT /requests/:id/photos/:photoId";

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

  it("asks to keep the app open during an upload", async () => {
    stallUploads();
    await addPhotos(await renderRequest(), "letter");
    expect(await screen.findByText("1 photo left to send. Keep Sanaga open.")).toBeOnTheScreen();
  });

  it("counts the unsent photos on the request's card", async () => {
    stallUploads();
    await addPhotos(await renderRequest(), "letter", "house");
    await pressControl("Back");
    expect(await screen.findByRole("button", { name: /2 photos left to send$/ })).toBeOnTheScreen();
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

  it("sends the next photo after a refused one", async () => {
    refuseRoute(UPLOAD_ROUTE, 422, "invalid_image", 1);
    await addPhotos(await renderRequest(), "letter", "house");
    await waitForUploads(["house"]);
  });

  it("removes an unreadable photo from the notice that explains it", async () => {
    refuseRoute(UPLOAD_ROUTE, 422, "invalid_image", 1);
    await addPhotos(await renderRequest(), "letter");
    await pressControl(/^Photo 1 was not sent. This photo cannot be read.+Remove the photo$/);
    await waitForImages([]);
  });

  it("offers a retry for a photo that found no free slot", async () => {
    refuseRoute(UPLOAD_ROUTE, 409, "photo_limit", 1);
    await addPhotos(await renderRequest(), "letter");
    await pressControl(/^Photo 1 was not sent.+Try again$/);
    await waitForUploads(["letter"]);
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
