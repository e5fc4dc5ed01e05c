import { fileURLToPath } from "node:url";
import { test as baseTest, expect } from "@playwright/test";
import { startTemporaryServer } from "../../backend/dev/temporaryServer.ts";
import { createSession } from "../../backend/src/modules/auth/sessionService.ts";

const PREVIEW_DIRECTORY = fileURLToPath(new URL("../../mobile/dev/dist", import.meta.url));

async function storeCredentials(page, server, user) {
  const session = await createSession(server.context, user);
  const credentials = JSON.stringify({
    ...session,
    role: user.role,
    accessTokenExpiresAt: Date.now() + 900_000,
  });
  await page.goto(`${server.url}/health`);
  await page.evaluate((json) => {
    localStorage.setItem("secure:credentials.v1", json);
    localStorage.setItem("preferences:v1:hasSignedIn", "true");
  }, credentials);
}

export const test = baseTest.extend({
  /** The real server, with an empty database for each test. */
  async server({}, provideFixture) {
    const server = await startTemporaryServer({ staticDirectory: PREVIEW_DIRECTORY });
    await provideFixture(server);
    await server.stop();
  },

  /**
   * `openApp(user?, targetPage?)` opens the preview, signed in when `user` is given.
   * The test fails on an uncaught page error, or on a request to any host but the server.
   */
  async openApp({ server, page }, provideFixture) {
    const violations = [];
    const openedPages = new Set();
    await provideFixture(async (user, targetPage = page) => {
      openedPages.add(targetPage);
      targetPage.on("pageerror", (error) => violations.push(error.stack));
      targetPage.on("request", (request) => {
        if (request.url().startsWith("http") && !request.url().startsWith(server.url))
          violations.push(request.url());
      });
      if (user) await storeCredentials(targetPage, server, user);
      await targetPage.goto(server.url);
    });
    for (const openedPage of openedPages) await openedPage.close();
    expect(violations).toEqual([]);
  },

  /** A page with its own storage: another person's phone. */
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
