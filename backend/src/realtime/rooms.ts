import type { AppContext } from "../context.ts";

export function disconnectUserSockets({ socketServer }: AppContext, userId: string): void {
  socketServer.in(`user:${userId}`).disconnectSockets(true);
}
