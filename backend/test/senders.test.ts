import { createServer as createHttpServer } from "node:http";
import { createServer as createTcpServer } from "node:net";
import { text as readText } from "node:stream/consumers";
import { describe, expect, it } from "vitest";
import { KannelSmsSender } from "../src/messaging/kannelSmsSender.ts";
import { SmtpEmailSender } from "../src/messaging/smtpEmailSender.ts";
import { createCodeMessage } from "../src/modules/auth/codeMessage.ts";
import { listenUntilTestEnds, startSmtpServer } from "./support/loopbackServer.ts";

describe("KannelSmsSender", () => {
  const sms = { to: "+237650635999", text: "Bien-être & co" };

  async function createSender(handleRequest, timeoutMs?) {
    const port = await listenUntilTestEnds(createHttpServer(handleRequest));
    return new KannelSmsSender(
      `http://127.0.0.1:${port}/cgi-bin/sendsms?username=sanaga&password=secret&from=Sanaga`,
      timeoutMs,
    );
  }

  it("sends the credentials, recipient and UCS-2 text as query parameters", async () => {
    let query;
    const sender = await createSender((request, response) => {
      query = Object.fromEntries(new URL(request.url, "http://localhost").searchParams);
      response.writeHead(202).end();
    });
    await sender.sendSms(sms);
    expect(query).toEqual({
      username: "sanaga",
      password: "secret",
      from: "Sanaga",
      coding: "2",
      charset: "UTF-8",
      ...sms,
    });
  });

  it.each([400, 403, 503])("rejects on status %i", async (status) => {
    const sender = await createSender((_request, response) => response.writeHead(status).end());
    await expect(sender.sendSms(sms)).rejects.toMatchObject({ code: `KANNEL_${status}` });
  });

  it("rejects when the gateway does not answer", async () => {
    const sender = await createSender(() => undefined, 100);
    await expect(sender.sendSms(sms)).rejects.toMatchObject({ name: "TimeoutError" });
  });

  it.each(["fr", "en"])("fits the %s code message in one SMS part", (language) => {
    expect(createCodeMessage("012345", language).smsText.length).toBeLessThanOrEqual(70);
  });
});

describe("SmtpEmailSender", () => {
  const email = {
    to: "aicha@sanaga.example",
    subject: "Your Sanaga code",
    text: "012345 is your code",
  };

  async function createSender(handlers) {
    return new SmtpEmailSender(await startSmtpServer(handlers), "Sanaga <no-reply@sanaga.example>");
  }

  it("delivers the message to the one recipient", async () => {
    let delivery;
    const sender = await createSender({
      async onData(stream, session, callback) {
        delivery = {
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          content: await readText(stream),
        };
        callback();
      },
    });
    await sender.sendEmail(email);
    expect(delivery).toEqual({
      recipients: [email.to],
      content: expect.stringContaining(email.text),
    });
  });

  it("rejects when the server refuses the recipient", async () => {
    const sender = await createSender({
      onRcptTo: (_address, _session, callback) => callback(new Error("Unknown user")),
    });
    await expect(sender.sendEmail(email)).rejects.toMatchObject({ code: "EENVELOPE" });
  });

  it("rejects when the server sends no greeting", async () => {
    const sender = new SmtpEmailSender(
      `smtp://127.0.0.1:${await listenUntilTestEnds(createTcpServer())}`,
      "no-reply@sanaga.example",
      100,
    );
    await expect(sender.sendEmail(email)).rejects.toMatchObject({ code: "ETIMEDOUT" });
  });
});
