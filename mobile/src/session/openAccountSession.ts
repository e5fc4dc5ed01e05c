import { focusManager, onlineManager } from "@tanstack/react-query";
import { z } from "zod";
import type { TokenProvider } from "../api/client";
import type { ErrorCode } from "../api/errors";
import { showToast } from "../design-system";
import type { DeviceAdapters } from "../device/deviceAdapters";
import { getWriteDefinition } from "../hooks/writeDefinitions";
import { i18n } from "../i18n";
import { openEncryptedStorage, type AccountStorage } from "../offline/accountStorage";
import { createCoordinatorStorage } from "../offline/coordinatorStorage";
import { createMemoryStorage } from "../offline/memoryStorage";
import { MutationQueue } from "../offline/mutationQueue";
import { createQueryClient } from "../offline/queryClient";
import { QueryPersister } from "../offline/queryPersister";
import { queuedWriteSchema } from "../offline/queuedWrite";
import type { WriteContext } from "../offline/writeDefinition";
import type { AccountSession } from "../store/signInStore";
import type { Credentials } from "../store/credentials";
import { loadDraftStore } from "../store/draftStore";

const QUEUE_ENTRY_NAME = "queue";

async function openStorage(
  userId: string,
  role: Credentials["role"],
  { secureStorage }: DeviceAdapters,
): Promise<AccountStorage> {
  if (role === "advisor") return createMemoryStorage();
  const encryptedStorage = await openEncryptedStorage(userId, secureStorage);
  return role === "coordinator" ? createCoordinatorStorage(encryptedStorage) : encryptedStorage;
}

/** A write can be refused long after its screen has closed, so the reason alone would be unclear. */
function showRefusalToast(errorCode: ErrorCode): void {
  const reason = i18n.t(`errors.${errorCode}`);
  showToast({ kind: "error", message: i18n.t("common.writeRefused", { reason }) });
}

async function loadMutationQueue(context: Omit<WriteContext, "signal">): Promise<MutationQueue> {
  const storedWrites = await context.storage.readEntry(QUEUE_ENTRY_NAME);
  return new MutationQueue({
    initialWrites: z.array(queuedWriteSchema).default([]).parse(storedWrites),
    saveWrites: (writes) => context.storage.writeEntry(QUEUE_ENTRY_NAME, writes),
    sendWrite: (write, signal) =>
      getWriteDefinition(write.type).sendWrite(write, { ...context, signal }),
    isOnline: () => onlineManager.isOnline(),
    onRefusal: showRefusalToast,
  });
}

/** Loads the account's cache, queue and drafts. Makes no network request. */
export async function openAccountSession(
  { user, role }: Credentials,
  tokenProvider: TokenProvider,
  adapters: DeviceAdapters,
): Promise<AccountSession> {
  const storage = await openStorage(user.id, role, adapters);
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, storage);
  await persister.restoreQueries();
  const draftStore = await loadDraftStore(storage);
  const queue = await loadMutationQueue({ userId: user.id, queryClient, storage, adapters });

  const unsubscribeFunctions = [
    persister.startPersisting(),
    onlineManager.subscribe(() => queue.resumeSending()),
    focusManager.subscribe(() => queue.resumeSending()),
  ];

  async function close(): Promise<void> {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    queue.stopSending();
    await queryClient.cancelQueries();
    queryClient.clear();
    await storage.close();
  }

  return {
    userId: user.id,
    role,
    initialUser: user,
    tokenProvider,
    storage,
    queryClient,
    queue,
    draftStore,
    close,
  };
}
