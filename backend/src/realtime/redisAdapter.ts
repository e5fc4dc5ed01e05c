import { createAdapter } from "@socket.io/redis-adapter";
import { Redis } from "ioredis";
import type { AppContext } from "../context.ts";

/** Relays Socket.IO events between server processes. Returns the function that disconnects. */
export function connectRedisAdapter(
  { socketServer, logger }: AppContext,
  redisUrl: string,
): () => void {
  // The adapter does not catch a rejected command, so commands wait for a reconnection and never reject.
  const publisher = new Redis(redisUrl, { maxRetriesPerRequest: null });
  const clients = [publisher, publisher.duplicate()] as const;
  for (const client of clients) {
    client.on("error", (error) => logger.error({ err: error }, "Redis connection failed"));
  }
  socketServer.adapter(createAdapter(...clients));
  return () => clients.forEach((client) => client.disconnect());
}
