import { MutationQueue } from "../../src/offline/mutationQueue";
import { buildWrite, ERRORS } from "./queueSupport";

/** A real queue between a storage and a server whose operations complete only when the test says so. */
export class QueueSimulation {
  /** Every enqueued write, in order. */
  writes = [];
  /** The writes for which `enqueueWrite` resolved. */
  acknowledgedIds = [];
  /** One entry for each request that the server executed, replays included. */
  committedWrites = [];
  /** Writes sent while absent from storage: not yet persisted, or already confirmed. */
  unpersistedSendIds = [];
  /** Writes sent while another request of their channel was in flight. */
  concurrentSendIds = [];
  storedWrites = [];
  isOnline = true;

  constructor() {
    this.restart();
  }

  /** Kills the process: unfinished saves and unanswered requests are lost. */
  restart() {
    this.queue?.stopSending();
    this.saves = [];
    this.requests = [];
    this.queue = new MutationQueue({
      initialWrites: JSON.parse(JSON.stringify(this.storedWrites)),
      saveWrites: (writes) =>
        new Promise((resolve, reject) => this.saves.push({ writes, resolve, reject })),
      sendWrite: (write) => this.receiveRequest(write),
      isOnline: () => this.isOnline,
      onRefusal: () => undefined,
    });
    this.queue.resumeSending();
  }

  receiveRequest(write) {
    if (!this.storedWrites.some(({ id }) => id === write.id))
      this.unpersistedSendIds.push(write.id);
    if (this.requests.some((request) => request.write.channel === write.channel))
      this.concurrentSendIds.push(write.id);
    return new Promise((resolve, reject) => this.requests.push({ write, resolve, reject }));
  }

  enqueueWrite(recordKey, isStorageFull) {
    const write = buildWrite(`write-${this.writes.length}`, {
      recordKey,
      channel: recordKey === "photo" ? "upload" : "data",
    });
    this.writes.push(write);
    this.queue.enqueueWrite(write).then(
      () => this.acknowledgedIds.push(write.id),
      () => undefined,
    );
    this.saves.at(-1).shouldFail = isStorageFull;
  }

  completeSave() {
    const save = this.saves.shift();
    if (!save) return;
    if (save.shouldFail) return save.reject(new Error("SQLITE_FULL"));
    this.storedWrites = save.writes;
    save.resolve();
  }

  /** Executes the oldest request. With `errorName`, the client gets that error in place of the response. */
  commitRequest(errorName?) {
    const request = this.requests.shift();
    if (!request) return;
    this.committedWrites.push(request.write);
    if (errorName) request.reject(ERRORS[errorName]);
    else request.resolve();
  }

  rejectRequest(errorName) {
    this.requests.shift()?.reject(ERRORS[errorName]);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.queue.resumeSending();
  }

  retryFailedWrites() {
    for (const { id, status } of this.queue.getWrites()) {
      if (status === "failed") this.queue.retryWrite(id);
    }
  }

  isIdle() {
    return this.saves.length === 0 && this.requests.length === 0;
  }
}
