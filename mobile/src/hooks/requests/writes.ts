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

export const createRequestWrite: WriteDefinition<Schemas["CreateRequestBody"]> = {
  type: "request.create",
  createsRecord: true,
  getRecordKey: ({ id }) => getRequestRecordKey(id),
  async sendWrite({ payload }, { queryClient }) {
    await cacheRequest(queryClient, await createRequest(payload));
    void invalidateRequestQueries(queryClient, payload.id);
  },
};

export const changeStateWrite: RequestWriteDefinition<Schemas["ChangeRequestStateBody"]> = {
  type: "request.changeState",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  async sendWrite({ payload: { requestId, ...body } }, { queryClient }) {
    try {
      await cacheRequest(queryClient, await changeRequestState(requestId, body));
    } finally {
      // Also after a refusal, which means that the cached state is out of date.
      void invalidateRequestQueries(queryClient, requestId);
    }
  },
};

export const sendMessageWrite: RequestWriteDefinition<Schemas["CreateMessageBody"]> = {
  type: "request.sendMessage",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  async sendWrite({ payload: { requestId, ...body } }, { queryClient }) {
    await cacheMessage(queryClient, await createMessage(requestId, body));
    void invalidateRequestQueries(queryClient, requestId);
  },
};

export const recordCallWrite: RequestWriteDefinition<Schemas["RecordCallBody"]> = {
  type: "request.recordCall",
  getRecordKey: ({ requestId }) => getRequestRecordKey(requestId),
  async sendWrite({ payload: { requestId, ...body } }, { queryClient }) {
    await cacheMessage(queryClient, await recordCall(requestId, body));
    void invalidateRequestQueries(queryClient, requestId);
  },
};

export const markReadWrite: RequestWriteDefinition<Schemas["ReadMarkerBody"]> = {
  type: "request.markRead",
  allowsReadOnlyAccount: true,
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
