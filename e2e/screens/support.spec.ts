import { createUser } from "../../backend/dev/factories.ts";
import { createPhoto } from "../../backend/dev/photoFactories.ts";
import { createMessage, createRequest } from "../../backend/dev/requestFactories.ts";
import { seedQuestionnaires } from "../../backend/dev/seed/questionnaires.ts";
import { DAY_MS } from "../../backend/src/domain/calendar.ts";
import { getButton, openTab, pressButton } from "../support/controls.ts";
import { LONG_NAME } from "../support/longText.ts";
import { deferRefusal, refuseRoute } from "../support/network.ts";
import { createAssignedRequest, createBeneficiary } from "../support/requestScenario.ts";
import { expect, test } from "../support/screenFixtures.ts";

async function createConversation(server, requestOverrides = {}, profileOverrides = {}) {
  const { context } = server;
  const scenario = await createAssignedRequest(
    server,
    {
      state: "in_progress",
      createdAt: new Date(Date.now() - 2 * DAY_MS),
      updatedAt: new Date(),
      ...requestOverrides,
    },
    profileOverrides,
  );
  const { beneficiary, advisor, request } = scenario;
  await seedQuestionnaires(context, { establishedBeneficiary: beneficiary });
  await createPhoto(context, beneficiary, request.id, "letter");
  await createPhoto(context, beneficiary, request.id, "house");
  await createMessage(context, request, advisor, {
    body: "Merci pour les photos. Je vous appelle demain matin.",
  });
  return scenario;
}

async function openThread(page, t, cardName) {
  await pressButton(page, cardName);
  await expect(page.getByRole("group", { name: t("support.thread.label") })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
}

async function sendMessage(page, t, text) {
  await page.getByRole("textbox").fill(text);
  await page.getByRole("button", { name: t("support.composer.reply.submit"), exact: true }).click();
}

test("list and thread", async ({ page, context, server, t, openApp, captureScreen }) => {
  await openApp((await createConversation(server)).beneficiary);
  await openTab(page, t("common.tabs.Support"));
  await expect(page.getByText(t("enums.requestState.in_progress"))).toBeVisible();
  await captureScreen("support-list");

  await openThread(page, t, t("enums.requestState.in_progress"));
  await captureScreen("thread-live");

  await refuseRoute(page, "**/messages", 409, "request_limit");
  await sendMessage(page, t, "Oui, après 9 heures.");
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  // The toast repeats the reason, and covers the message until it times out.
  await expect(page.getByText(t("errors.request_limit"))).toHaveCount(1);
  await captureScreen("thread-refused");

  await context.setOffline(true);
  await expect(page.getByText(t("common.offline.notice")).last()).toBeVisible();
  await pressButton(page, t("common.retry"));
  await page
    .getByRole("textbox")
    .fill("Bonjour,\nj’ai trouvé\nune chambre\nà Bonabéri.\nMerci,\nAïcha");
  await captureScreen("thread-offline");

  await pressButton(page, t("common.back"));
  await captureScreen("support-offline");
  await pressButton(page, t("support.emergency.open"));
  await captureScreen("support-emergency");
});

test("list while loading, failed and empty", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const sendRefusal = await deferRefusal(page, "**/requests");
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Support"));
  await captureScreen("support-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("support-error");

  await page.unrouteAll();
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("support.list.emptyTitle"))).toBeVisible();
  await captureScreen("support-empty");
});

test("list with a draft", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp(await createBeneficiary(server));
  await openTab(page, t("common.tabs.Support"));
  await pressButton(page, t("support.newRequest"));
  await page.getByLabel(t("newRequest.description.label")).fill("Je cherche une chambre");
  await pressButton(page, t("common.close"));
  await getButton(page, t("support.list.openDraft")).click({ trial: true });
  await captureScreen("support-draft");
});

test("submitted, cancelled and resolved", async ({ page, server, t, openApp, captureScreen }) => {
  const { beneficiary } = await createConversation(server, { state: "resolved" });
  await createRequest(server.context, beneficiary, { theme: "wellbeing" });
  await openApp(beneficiary);
  await openTab(page, t("common.tabs.Support"));
  await openThread(page, t, t("enums.requestState.resolved"));
  await captureScreen("thread-resolved");

  await pressButton(page, t("common.back"));
  await openThread(page, t, t("enums.requestState.submitted"));
  await captureScreen("thread-submitted");

  await pressButton(page, t("support.detail.options"));
  await pressButton(page, t("support.actions.cancel.label"));
  await expect(page.getByText(t("support.actions.cancel.message"))).toBeVisible();
  await captureScreen("thread-cancel-confirmation");
  await pressButton(page, t("support.actions.cancel.confirm"));
  await expect(page.getByText(t("support.detail.cancelled"))).toBeVisible();
  await expect(page.getByText(t("support.queued.action"))).toBeHidden();
  await captureScreen("thread-cancelled");
});

test("read-only account", async ({ page, server, t, openApp, captureScreen }) => {
  const beneficiary = await createBeneficiary(server, {}, { deletionRequestedAt: new Date() });
  await createRequest(server.context, beneficiary);
  await openApp(beneficiary);
  await openTab(page, t("common.tabs.Support"));
  await expect(page.getByText(t("enums.requestState.submitted"))).toBeVisible();
  await captureScreen("support-read-only");
  await openThread(page, t, t("enums.requestState.submitted"));
  await captureScreen("thread-read-only");
  await pressButton(page, t("common.back"));
  await pressButton(page, t("enums.theme.wellbeing"));
  await expect(getButton(page, t("questionnaires.introduction.start"))).toBeDisabled();
  await captureScreen("questionnaire-read-only");
});

test("advisor's detail", async ({ page, server, t, openApp, captureScreen }) => {
  const { beneficiary, advisor, request } = await createConversation(
    server,
    { contactChannel: "phone", contactPhone: "+237670000001", waitingSince: new Date() },
    { educationLevel: "secondary", experienceYears: 4, skills: ["welding", "driving"] },
  );
  await createMessage(server.context, request, beneficiary, { body: "Oui, après 9 heures." });
  await createMessage(server.context, request, advisor, {
    body: "Demander une chambre à Bonabéri avant l’appel.",
    internal: true,
  });
  await openApp(advisor);
  await openThread(page, t, "Aïcha Ngono");
  await captureScreen("staff-thread-reply");

  await page.getByRole("radio", { name: t("support.composer.note.label") }).click();
  await captureScreen("staff-thread-note");
  await pressButton(page, t("support.detail.options"));
  await captureScreen("staff-thread-menu");
  await pressButton(page, t("support.staff.openProfile"));
  await expect(page.getByText(t("support.staff.skills"), { exact: true })).toBeVisible();
  await captureScreen("staff-thread-profile");
});

test("advisor's resolution", async ({ page, server, t, openApp, captureScreen }) => {
  await openApp((await createConversation(server)).advisor);
  await openThread(page, t, "Aïcha Ngono");
  await captureScreen("staff-thread-answered");
  await pressButton(page, t("support.actions.resolve.label"));
  await captureScreen("staff-thread-resolve-confirmation");
  await pressButton(page, t("support.actions.resolve.confirm"));
  await expect(page.getByText(t("support.staff.resolved"))).toBeVisible();
  await expect(page.getByText(t("support.queued.action"))).toBeHidden();
  await captureScreen("staff-thread-resolved");
});

test("thread that failed to load, and a message that is too long", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  await refuseRoute(page, "**/messages", 503, "service_unavailable");
  await openApp((await createAssignedRequest(server)).advisor);
  await openThread(page, t, "Aïcha Ngono");
  await expect(page.getByText(t("support.thread.loadFailed"))).toBeVisible();
  await captureScreen("staff-thread-messages-error");

  await page.getByRole("textbox").fill("Bonjour. ".repeat(230));
  await captureScreen("staff-thread-too-long");
});

test("coordinator's detail", async ({ page, server, t, openApp, captureScreen }) => {
  await createRequest(server.context, await createBeneficiary(server, { fullName: LONG_NAME }));
  await openApp(await createUser(server.context, { role: "coordinator" }));
  await openThread(page, t, LONG_NAME);
  await captureScreen("staff-thread-coordinator");
});

test("erased beneficiary", async ({ page, server, t, openApp, captureScreen }) => {
  const { advisor } = await createAssignedRequest(server, {
    userId: null,
    description: "",
    state: "closed",
  });
  await openApp(advisor);
  await page.getByRole("radio", { name: t("enums.requestState.closed") }).click();
  await openThread(page, t, t("enums.theme.stability"));
  await captureScreen("staff-thread-erased");
});

test("detail while loading, failed and unavailable", async ({
  page,
  server,
  t,
  openApp,
  captureScreen,
}) => {
  const { advisor, request } = await createAssignedRequest(server);
  const detailUrl = `**/requests/${request.id}`;
  const sendRefusal = await deferRefusal(page, detailUrl);
  await openApp(advisor);
  await pressButton(page, "Aïcha Ngono");
  await captureScreen("staff-thread-loading");

  sendRefusal();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await captureScreen("staff-thread-error");

  await refuseRoute(page, detailUrl, 404, "not_found");
  await pressButton(page, t("common.retry"));
  await expect(page.getByText(t("support.detail.unavailableTitle"))).toBeVisible();
  await captureScreen("staff-thread-unavailable");
});
