import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** Listens on a free loopback port, and returns that port. */
export async function listenUntilTestEnds(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return server.address().port;
}

/** `handlers` are those of `SMTPServer`. Returns the `smtp://` URL. */
export async function startSmtpServer(handlers) {
  const { server } = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    ...handlers,
  });
  return `smtp://127.0.0.1:${await listenUntilTestEnds(server)}`;
}
