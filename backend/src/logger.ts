import { pino, type DestinationStream, type Logger } from "pino";

/**
 * Keeps the class, code and stack frames of an error and drops its message:
 * messages from Drizzle, MySQL and SMTP servers quote query parameters and addresses.
 */
export function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, "").split("\n") ?? [];
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: stackLines.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, "message")`; without a message, pino copies the error's. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    { serializers: { err: serialiseError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}
