import { screen } from "@testing-library/react-native";
import { refuseRoute, setOnline } from "../support/api/server";
import { pressControl, restartApp } from "../support/renderApp";
import { openRequest, renderRequest, waitForImages } from "./support";

const DOWNLOAD_ROUTE = "GET /photos/:photoId";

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
