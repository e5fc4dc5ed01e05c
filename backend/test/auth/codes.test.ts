import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { createUser } from "../../dev/factories.ts";
import { signInCodes } from "../../src/db/tables/auth.ts";
import { MINUTE_MS } from "../../src/domain/calendar.ts";
import { storeCode } from "../../src/modules/auth/codeService.ts";
import { findUserById } from "../../src/modules/users/repository.ts";
import { getSortedStatuses, getStatusAndCode } from "../support/responses.ts";
import { getLastCode, requestCode, signIn, verifyCode } from "../support/signIn.ts";
import { setUpTestServer } from "../support/testServer.ts";

const server = setUpTestServer();
const CODE = "012345";
const WRONG_CODE = "999999";

function createIdentifier() {
  return `${randomUUID()}@sanaga.example`;
}

async function createIdentifierWithCode() {
  const identifier = createIdentifier();
  await storeCode(server.context, identifier, CODE);
  return identifier;
}

async function getSignedInUser(identifier) {
  return (await signIn(server, identifier)).user;
}

describe("identifiers", () => {
  it("maps every way of writing a number to one account", async () => {
    const users = [
      await getSignedInUser("650635999"),
      await getSignedInUser("+237 6 50 63 59 99"),
      await getSignedInUser("00237650635999"),
      await getSignedInUser("237-650.63.59.99"),
    ];
    expect(users).toMatchObject(Array(4).fill({ id: users[0].id, identifier: "+237650635999" }));
  });

  it("accepts a foreign number with its national prefix", async () => {
    expect((await getSignedInUser("+33 06 12 34 56 78")).identifier).toBe("+33612345678");
  });

  it("trims and lower-cases an e-mail address", async () => {
    expect((await getSignedInUser("  Aicha@Sanaga.Example ")).identifier).toBe(
      "aicha@sanaga.example",
    );
  });

  it.each([
    ["\u200eaicha@sanaga.example", "aicha@sanaga.example"],
    ["\u202a+237 6 50 63 59 98\u202c", "+237650635998"],
  ])("ignores the invisible direction marks in the pasted text %j", async (text, identifier) => {
    expect((await getSignedInUser(text)).identifier).toBe(identifier);
  });

  it("keeps addresses that differ by an accent apart", async () => {
    expect((await getSignedInUser("rené@sanaga.example")).id).not.toBe(
      (await getSignedInUser("rene@sanaga.example")).id,
    );
  });

  it.each([
    "50635999",
    "0650635999",
    "aicha@",
    "aicha650635999gmail.com",
    "a@sanaga.example, b@sanaga.example",
    "a@sanaga.example\r\nBcc: b@sanaga.example",
  ])("rejects %j", async (identifier) => {
    const response = await requestCode(server, identifier);
    expect(response.body).toMatchObject({
      code: "validation_failed",
      fields: { identifier: expect.any(String) },
    });
  });
});

describe("POST /auth/request-code", () => {
  it("rejects an address whose lower-case form exceeds the column length", async () => {
    const response = await requestCode(server, `${"İ".repeat(200)}@sanaga.example`);
    expect(getStatusAndCode(response)).toEqual([422, "validation_failed"]);
  });

  it("answers the same for a known and an unknown identifier", async () => {
    const user = await createUser(server.context);
    const responses = [
      await requestCode(server, user.authId),
      await requestCode(server, createIdentifier()),
    ];
    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ""],
      [202, ""],
    ]);
  });

  it("writes the message in the requested language", async () => {
    await requestCode(server, createIdentifier(), "en");
    expect(server.sentMessages.at(-1).text).toMatch(/^\d{6} is your Sanaga code/);
  });

  it("stores a hash in place of the code", async () => {
    const identifier = await createIdentifierWithCode();
    const rows = await server.context.database.select().from(signInCodes);
    expect(rows.find((row) => row.identifier === identifier).codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it("rejects the sixth request in an hour", async () => {
    const identifier = createIdentifier();
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => requestCode(server, identifier)),
    );
    expect(getSortedStatuses(responses)).toEqual([202, 202, 202, 202, 202, 429]);
  });

  it("accepts 40 identifiers from one IP address, as in a training room", async () => {
    const responses = await Promise.all(
      Array.from({ length: 40 }, () => requestCode(server, createIdentifier())),
    );
    expect(getSortedStatuses(responses)).toEqual(Array(40).fill(202));
  });

  it("answers delivery_failed when the sender fails", async () => {
    vi.spyOn(server.context.emailSender, "sendEmail").mockRejectedValue(
      new Error("Connection refused"),
    );
    const response = await requestCode(server, createIdentifier());
    expect(getStatusAndCode(response)).toEqual([503, "delivery_failed"]);
  });

  it("does not log the address that a sender's error quotes", async () => {
    const identifier = createIdentifier();
    vi.spyOn(server.context.emailSender, "sendEmail").mockRejectedValue(
      new Error(`Unknown user ${identifier}`),
    );
    await requestCode(server, identifier);
    expect(server.logLines.join()).toContain("delivery_failed");
    expect(server.logLines.join()).not.toContain(identifier);
  });
});

describe("POST /auth/verify", () => {
  it("accepts a code that starts with 0", async () => {
    const identifier = createIdentifier();
    await storeCode(server.context, identifier, "000123");
    expect((await verifyCode(server, identifier, "000123")).status).toBe(200);
  });

  it("creates a beneficiary, whatever role the body names", async () => {
    const identifier = await createIdentifierWithCode();
    const response = await verifyCode(server, identifier, CODE, { role: "coordinator" });
    expect(response.body.user.role).toBe("beneficiary");
  });

  it("keeps the role of a staff member", async () => {
    const identifier = await createIdentifierWithCode();
    await createUser(server.context, { authId: identifier, role: "advisor" });
    expect((await verifyCode(server, identifier, CODE)).body.user.role).toBe("advisor");
  });

  it("stores the consent with its time and the notice's version", async () => {
    const response = await verifyCode(server, await createIdentifierWithCode(), CODE);
    expect(await findUserById(server.context.database, response.body.user.id)).toMatchObject({
      consentAt: expect.any(Date),
      consentVersion: "1",
    });
  });

  it.each([false, undefined])("refuses privacyConsent %s", async (privacyConsent) => {
    const response = await verifyCode(server, await createIdentifierWithCode(), CODE, {
      privacyConsent,
    });
    expect(getStatusAndCode(response)).toEqual([422, "consent_required"]);
  });

  it("accepts a code once", async () => {
    const identifier = await createIdentifierWithCode();
    const responses = await Promise.all([
      verifyCode(server, identifier, CODE),
      verifyCode(server, identifier, CODE),
    ]);
    expect(getSortedStatuses(responses)).toEqual([200, 401]);
  });

  it("rejects a code that a newer one replaced", async () => {
    const identifier = await createIdentifierWithCode();
    await storeCode(server.context, identifier, "543210");
    expect((await verifyCode(server, identifier, CODE)).body.code).toBe("invalid_code");
  });

  it("rejects a code that was hashed with another secret", async () => {
    const identifier = createIdentifier();
    const settings = { ...server.context.settings, jwtSecret: "another-secret" };
    await storeCode({ ...server.context, settings }, identifier, CODE);
    expect((await verifyCode(server, identifier, CODE)).body.code).toBe("invalid_code");
  });

  it("accepts a code after eight minutes", async () => {
    const identifier = await createIdentifierWithCode();
    server.clock.advanceTime(8 * MINUTE_MS);
    expect((await verifyCode(server, identifier, CODE)).status).toBe(200);
  });

  it("rejects a code after ten minutes", async () => {
    const identifier = await createIdentifierWithCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode(server, identifier, CODE)).body.code).toBe("expired_code");
  });

  it("counts concurrent wrong attempts up to five", async () => {
    const identifier = await createIdentifierWithCode();
    const responses = await Promise.all(
      Array.from({ length: 7 }, () => verifyCode(server, identifier, WRONG_CODE)),
    );
    expect(getSortedStatuses(responses)).toEqual([401, 401, 401, 401, 401, 429, 429]);
  });

  it("rejects the correct code after five wrong attempts", async () => {
    const identifier = await createIdentifierWithCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(server, identifier, WRONG_CODE)));
    expect((await verifyCode(server, identifier, CODE)).body.code).toBe("too_many_attempts");
  });

  it("accepts a new code after five wrong attempts", async () => {
    const identifier = await createIdentifierWithCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(server, identifier, WRONG_CODE)));
    await requestCode(server, identifier);
    expect((await verifyCode(server, identifier, getLastCode(server))).status).toBe(200);
  });

  it("rejects a deactivated account", async () => {
    const identifier = await createIdentifierWithCode();
    await createUser(server.context, { authId: identifier, role: "advisor", isActive: false });
    expect((await verifyCode(server, identifier, CODE)).status).toBe(403);
  });
});

describe("with an SMS daily limit of 1", () => {
  const limitedServer = setUpTestServer({ settings: { smsDailyLimit: 1 } });

  it("answers delivery_failed to the second SMS", async () => {
    await requestCode(limitedServer, "670000011");
    const response = await requestCode(limitedServer, "670000012");
    expect([response.body.code, limitedServer.sentMessages.length]).toEqual(["delivery_failed", 1]);
  });
});
