import { createUser } from "../../backend/dev/factories.ts";
import { createMessage } from "../../backend/dev/requestFactories.ts";
import { assignRequest } from "../../backend/src/modules/requests/assignmentService.ts";
import { disconnectUserSockets, getAllThreadRooms } from "../../backend/src/realtime/rooms.ts";
import { openTab, pressButton } from "../support/controls.ts";
import { expect, test } from "../support/fixtures.ts";
import { createAssignedRequest } from "../support/requestScenario.ts";

function getThread(page) {
  return page.getByRole("group", { name: "Messages" });
}

async function openOwnRequest(page) {
  await openTab(page, "Support");
  await pressButton(page, /^Stability, (Assigned|In progress|Resolved)/);
  await expect(getThread(page)).toBeVisible();
}

async function sendMessage(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

async function waitForRoomMembers(server, request, expectedCount) {
  const rooms = server.context.socketServer.in(getAllThreadRooms(request));
  await expect.poll(async () => (await rooms.fetchSockets()).length).toBe(expectedCount);
}

/** Opens one request as its beneficiary on `page` and as its advisor on `secondPage`. */
async function openOnBothPages({ page, secondPage, server, openApp }, requestOverrides = {}) {
  const scenario = await createAssignedRequest(server, requestOverrides);
  await openApp(scenario.beneficiary);
  await openOwnRequest(page);
  await openApp(scenario.advisor, secondPage);
  await pressButton(secondPage, "Aïcha Ngono");
  await waitForRoomMembers(server, scenario.request, 2);
}

test("acceptance 8: an advisor's reply and the new state reach the open thread", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await openOnBothPages({ page, secondPage, server, openApp });
  await expect(page.getByRole("img", { name: "State: Assigned" })).toBeVisible();

  await sendMessage(secondPage, "Can I call you tomorrow?");

  await expect(getThread(page)).toContainText("Can I call you tomorrow?");
  await expect(page.getByRole("img", { name: "State: In progress" })).toBeVisible();
});

test("acceptance 9: an internal note is not visible to the beneficiary", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await openOnBothPages({ page, secondPage, server, openApp });

  await secondPage.getByRole("radio", { name: "Internal note" }).click();
  await secondPage
    .getByRole("textbox", { name: "Note for staff" })
    .fill("Ask the housing partner.");
  await pressButton(secondPage, "Add the note");
  // The reply is sent after the note, so its arrival shows that the note was not merely late.
  await secondPage.getByRole("radio", { name: "Reply" }).click();
  await sendMessage(secondPage, "I am looking for a room.");

  await expect(getThread(secondPage)).toContainText("Ask the housing partner.");
  await expect(getThread(page)).toContainText("I am looking for a room.");
  await expect(page.getByText("housing partner")).toHaveCount(0);

  const threadResponse = page.waitForResponse(/\/messages$/);
  await page.reload();
  await openOwnRequest(page);
  await threadResponse;
  await expect(getThread(page)).toContainText("I am looking for a room.");
  await expect(page.getByText("housing partner")).toHaveCount(0);
});

test("a reply reopens a request that the advisor resolved", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await openOnBothPages({ page, secondPage, server, openApp }, { state: "in_progress" });
  await pressButton(secondPage, "Mark as resolved");
  await pressButton(secondPage, "Yes, it is resolved");
  await expect(page.getByRole("button", { name: "Yes, it is solved" })).toBeVisible();

  await sendMessage(page, "The room is no longer free.");

  await expect(secondPage.getByText("Stability · In progress")).toBeVisible();
  await expect(page.getByRole("img", { name: "State: In progress" })).toBeVisible();
});

test("the socket reconnects with a new token and fetches what it missed", async ({
  page,
  server,
  openApp,
}) => {
  const { beneficiary, advisor, request } = await createAssignedRequest(server);
  await openApp(beneficiary);
  await openOwnRequest(page);
  await waitForRoomMembers(server, request, 1);

  await createMessage(server.context, request, advisor, { body: "Stored without an event." });
  server.clock.advanceTime(16 * 60_000);
  disconnectUserSockets(server.context, beneficiary.id);

  await expect(getThread(page)).toContainText("Stored without an event.");
  await waitForRoomMembers(server, request, 1);
});

test("a reassignment closes the thread of the previous advisor", async ({
  page,
  server,
  openApp,
}) => {
  const { advisor, request } = await createAssignedRequest(server);
  const coordinator = await createUser(server.context, { role: "coordinator" });
  const nextAdvisor = await createUser(server.context, { role: "advisor" });
  await openApp(advisor);
  await pressButton(page, "Aïcha Ngono");
  await waitForRoomMembers(server, request, 1);

  await assignRequest(server.context, coordinator, request.id, nextAdvisor.id);

  await expect(page.getByText("This request is not available")).toBeVisible();
});

test("scrolling up loads the older pages of a thread", async ({ page, server, openApp }) => {
  const { beneficiary, advisor, request } = await createAssignedRequest(server);
  for (let messageNumber = 1; messageNumber <= 50; messageNumber += 1) {
    await createMessage(server.context, request, advisor, { body: `Message ${messageNumber}.` });
  }
  await openApp(beneficiary);
  await openOwnRequest(page);
  await expect(getThread(page).getByText("Message 50.")).toBeInViewport();

  await getThread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(getThread(page).getByText("Message 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("six typed lines and Send fit in the space above a keyboard", async ({
  page,
  server,
  openApp,
}) => {
  const { beneficiary } = await createAssignedRequest(server);
  await openApp(beneficiary);
  await openOwnRequest(page);
  // A browser has no keyboard; this is the height that a 300 px one leaves.
  await page.setViewportSize({ width: 360, height: 500 });

  const input = page.getByRole("textbox", { name: "Message" });
  await input.fill("1\n2\n3\n4\n5\n6");

  await expect(input).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Send" })).toBeInViewport({ ratio: 1 });
  expect(await input.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});
