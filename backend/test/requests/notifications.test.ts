import { expect, it, vi } from "vitest";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "../../src/domain/calendar.ts";
import { NOTIFICATION_MESSAGE } from "../../src/modules/notifications/notificationMessage.ts";
import {
  assignAdvisor,
  createRequestScenario,
  sendMessage,
  submitRequest,
} from "../support/requests.ts";
import { createActor, setUpTestServer } from "../support/testServer.ts";

const DELIVERY_TIMEOUT = { timeout: 10_000 };
const server = setUpTestServer();

function getNotifications(recipient) {
  return server.sentMessages.filter(({ to }) => to === recipient);
}

function waitForOneNotification(recipient) {
  return expect.poll(() => getNotifications(recipient), DELIVERY_TIMEOUT).toHaveLength(1);
}

/** Notifications run in the background, so this waits for one that starts after all the others. */
async function waitForEarlierNotifications() {
  const { owner, advisor, path } = await createRequestScenario(server);
  await sendMessage(owner, path);
  await waitForOneNotification(advisor.user.authId);
}

it("notifies coordinators of a new request", async () => {
  const coordinator = await createActor(server, { role: "coordinator" });
  await submitRequest(await createActor(server));
  await waitForOneNotification(coordinator.user.authId);
});

it("notifies an advisor of an assignment", async () => {
  const { coordinator, advisor, path } = await createRequestScenario(server, { advisorId: null });
  await assignAdvisor(coordinator, path, advisor);
  await waitForOneNotification(advisor.user.authId);
});

it("notifies an advisor of a message", async () => {
  const { owner, advisor, path } = await createRequestScenario(server);
  await sendMessage(owner, path);
  await waitForOneNotification(advisor.user.authId);
});

it("sends a neutral e-mail to a beneficiary who asked to be told of a reply", async () => {
  const { owner, advisor, path } = await createRequestScenario(server, { notifyOnReply: true });
  await sendMessage(advisor, path);
  await waitForOneNotification(owner.user.authId);
  expect(getNotifications(owner.user.authId)[0]).toMatchObject({
    subject: "Du nouveau dans Sanaga",
    text: "Il y a du nouveau dans Sanaga.\n\nOuvrez l’application pour le voir.",
  });
});

it("sends a neutral SMS in the beneficiary's language to the number of the SMS channel", async () => {
  const contactPhone = "+237670000060";
  const { advisor, path } = await createRequestScenario(
    server,
    { contactChannel: "sms", contactPhone },
    { language: "en" },
  );
  await sendMessage(advisor, path);
  await waitForOneNotification(contactPhone);
  expect(getNotifications(contactPhone)[0].text).toBe(
    "There is something new in Sanaga. Open the app.",
  );
});

it.each(["fr", "en"])("fits the %s text in one UCS-2 SMS part", (language) => {
  expect(NOTIFICATION_MESSAGE[language].smsText.length).toBeLessThanOrEqual(70);
});

it("does not notify a beneficiary who did not ask for it", async () => {
  const { owner, advisor, path } = await createRequestScenario(server);
  await sendMessage(advisor, path);
  await waitForEarlierNotifications();
  expect(getNotifications(owner.user.authId)).toEqual([]);
});

it("does not notify the beneficiary of an internal note", async () => {
  const { owner, advisor, path } = await createRequestScenario(server, { notifyOnReply: true });
  await sendMessage(advisor, path, { internal: true });
  await waitForEarlierNotifications();
  expect(getNotifications(owner.user.authId)).toEqual([]);
});

it("does not notify a deactivated advisor", async () => {
  const { user } = await createActor(server, { role: "advisor", isActive: false });
  const { owner, path } = await createRequestScenario(server, { advisorId: user.id });
  await sendMessage(owner, path);
  await waitForEarlierNotifications();
  expect(getNotifications(user.authId)).toEqual([]);
});

it("sends one notification for several simultaneous replies", async () => {
  const { owner, advisor, path } = await createRequestScenario(server, { notifyOnReply: true });
  await Promise.all(Array.from({ length: 5 }, () => sendMessage(advisor, path)));
  await waitForOneNotification(owner.user.authId);
  await waitForEarlierNotifications();
  expect(getNotifications(owner.user.authId)).toHaveLength(1);
});

it("does not notify again within the hour", async () => {
  const lastNotifiedAt = addMilliseconds(server.clock.now(), -55 * MINUTE_MS);
  const { owner, advisor, path } = await createRequestScenario(
    server,
    { notifyOnReply: true },
    { lastNotifiedAt },
  );
  await sendMessage(advisor, path);
  await waitForEarlierNotifications();
  expect(getNotifications(owner.user.authId)).toEqual([]);
});

it("notifies again after an hour", async () => {
  const lastNotifiedAt = addMilliseconds(server.clock.now(), -HOUR_MS);
  const { owner, advisor, path } = await createRequestScenario(
    server,
    { notifyOnReply: true },
    { lastNotifiedAt },
  );
  await sendMessage(advisor, path);
  await waitForOneNotification(owner.user.authId);
});

it("accepts the message and logs the failure when the sender rejects", async () => {
  const { owner, path } = await createRequestScenario(server);
  vi.spyOn(server.context.emailSender, "sendEmail").mockRejectedValue(new Error("SMTP is down"));
  await sendMessage(owner, path).expect(201);
  await expect
    .poll(() => server.logLines.join(), DELIVERY_TIMEOUT)
    .toContain("Notification failed");
});

it("answers without waiting for a stalled sender", async () => {
  const { owner, path } = await createRequestScenario(server);
  vi.spyOn(server.context.emailSender, "sendEmail").mockReturnValue(new Promise(() => {}));
  expect((await sendMessage(owner, path)).status).toBe(201);
});
