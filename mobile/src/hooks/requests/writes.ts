import type { QueryClient } from "@tanstack/react-query";
import {
  changeRequestState,
  createMessage,
  createRequest,
  markThreadRead,
  recordCall,
} from "../../api/requests";
import type { Schemas } from "../../api/types";
import { classifyFailure } from "../../offline/queuedWrite";
import type { WriteDefinition } from "../../offline/writeDefinition";
import { cacheMessage, cacheRequest, invalidateRequestQueries } from "./cacheUpdates";

type RequestWriteDefinition<Body> = WriteDefinition<Body & { requestId: string }>;

/** Shared by a request's creation, messages and state changes, which keeps them in order. */
export function getRequestRecordKey(requestId: string): string {
  return `request:${requestId}`;
}

/** Runs `sendAndCache`, then refetches. A refusal also refetches, since it means that the cache is stale. */
async function sendThenInvalidate(
  queryClient: QueryClient,
  requestId: string,
  sendAndCache: () => Promise<void>,
): Promise<void> {
  try {
    await sendAndCache();
    void invalidateRequestQueries(queryClient, requestId);
  } catch (error) {
    if (classifyFailure(error) === "refusal") void invalidateRequestQueries(queryClient, requestId);
    throw error;
  }
}

export const createRequestWrite: WriteDefinition<Schemas["CreateRequestBody"]> = {
  type: "request.create",
  createsRecord: true,
  getRecordKey: ({ id }) => getRequestRecordKey(id),
  sendWrite: ({ payload }, { queryClient }) =>
    sendThenInvalidate(queryClient, payload.id, async () =>
      cacheRequest(queryClient, await createRequest(payload)),
    ),
};

export const changeStateWrite: RequestWriteDefinition<Schemas["ChangeRequestStateBody"]> = {
  type: "request.changeState",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  sendWrite: ({ payload: { requestId, ...body } }, { queryClient }) =>
    sendThenInvalidate(queryClient, requestId, async () =>
      cacheRequest(queryClient, await changeRequestState(requestId, body)),
    ),
};

export const sendMessageWrite: RequestWriteDefinition<Schemas["CreateMessageBody"]> = {
  type: "request.sendMessage",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  sendWrite: ({ payload: { requestId, ...body } }, { queryClient }) =>
    sendThenInvalidate(queryClient, requestId, async () =>
      cacheMessage(queryClient, await createMessage(requestId, body)),
    ),
};

export const recordCallWrite: RequestWriteDefinition<Schemas["RecordCallBody"]> = {
  type: "request.recordCall",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  sendWrite: ({ payload: { requestId, ...body } }, { queryClient }) =>
    sendThenInvalidate(queryClient, requestId, async () =>
      cacheMessage(queryClient, await recordCall(requestId, body)),
    ),
};

export const markReadWrite: RequestWriteDefinition<Schemas["ReadMarkerBody"]> = {
  type: "request.markRead",
  getRecordKey: ({ requestId }) => `readMarker:${requestId}`,
  async sendWrite({ payload: { requestId, ...body } }, { queryClient }) {
    try {
      await markThreadRead(requestId, body);
    } catch (error) {
      // The user cannot fix a rejected marker, so it is dropped; the next visit queues another.
      if (classifyFailure(error) === "transient") throw error;
    }
    // Awaited, so that the old unread count does not reappear when the write leaves the queue.
    await invalidateRequestQueries(queryClient, requestId);
  },
};

export const requestWrites: WriteDefinition<unknown>[] = [
  createRequestWrite,
  changeStateWrite,
  sendMessageWrite,
  recordCallWrite,
  markReadWrite,
];
