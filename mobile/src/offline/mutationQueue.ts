import { createStore, type StoreApi } from "zustand";
import { getErrorCode, type ErrorCode } from "../api/errors";
import {
  CHANNELS,
  classifyFailure,
  findNextWrite,
  listIdsWithDependents,
  type Channel,
  type QueuedWrite,
} from "./queuedWrite";

const MAX_SERVER_ERROR_COUNT = 5;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

interface MutationQueueOptions {
  initialWrites: QueuedWrite[];
  saveWrites(writes: QueuedWrite[]): Promise<void>;
  sendWrite(write: QueuedWrite, signal: AbortSignal): Promise<void>;
  isOnline(): boolean;
  onRefusal(errorCode: ErrorCode): void;
}

interface ChannelState {
  activeRequest?: { writeId: string; controller: AbortController };
  backoffTimer?: ReturnType<typeof setTimeout>;
  failureCount: number;
}

/** Persists each write, then sends it until the server confirms or refuses it. */
export class MutationQueue {
  readonly store: StoreApi<{ writes: QueuedWrite[] }>;
  private readonly channels: Record<Channel, ChannelState> = {
    data: { failureCount: 0 },
    upload: { failureCount: 0 },
  };
  private readonly unsavedWriteIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly options: MutationQueueOptions) {
    this.store = createStore(() => ({ writes: options.initialWrites }));
  }

  getWrites(): QueuedWrite[] {
    return this.store.getState().writes;
  }

  /** The write is visible at once. Resolves when it is persisted; on a storage error, removes it and rejects. */
  async enqueueWrite(write: QueuedWrite): Promise<void> {
    this.unsavedWriteIds.add(write.id);
    this.store.setState({ writes: [...this.getWrites(), write] });
    try {
      await this.options.saveWrites(this.getWrites());
    } catch (error) {
      await this.removeWrites([write.id]);
      throw error;
    } finally {
      this.unsavedWriteIds.delete(write.id);
      this.sendNextWrites();
    }
  }

  /** Makes a failed or refused write pending again, with the writes that depend on it. Has no effect on a pending write. */
  async retryWrite(writeId: string): Promise<void> {
    const write = this.getWrites().find(({ id }) => id === writeId);
    if (!write || write.status === "pending") return;
    await this.updateWrites(listIdsWithDependents(this.getWrites(), write), {
      status: "pending",
      serverErrorCount: 0,
      errorCode: undefined,
    });
    this.resumeSending();
  }

  /** Also discards the later writes that need the record which this write creates. */
  async discardWrite(writeId: string): Promise<void> {
    const write = this.getWrites().find(({ id }) => id === writeId);
    if (write) await this.discardWrites(listIdsWithDependents(this.getWrites(), write));
  }

  /** Discards exactly `writeIds`. A request in flight is aborted; the server may already have committed it. */
  async discardWrites(writeIds: string[]): Promise<void> {
    if (writeIds.length === 0) return;
    for (const { activeRequest } of Object.values(this.channels)) {
      if (activeRequest && writeIds.includes(activeRequest.writeId))
        activeRequest.controller.abort();
    }
    await this.removeWrites(writeIds);
    this.sendNextWrites();
  }

  /** Cancels any backoff delay and sends now. */
  resumeSending(): void {
    this.resetBackoff();
    this.sendNextWrites();
  }

  stopSending(): void {
    this.isStopped = true;
    this.resetBackoff();
    for (const { activeRequest } of Object.values(this.channels)) activeRequest?.controller.abort();
  }

  private sendNextWrites(): void {
    if (this.isStopped || !this.options.isOnline()) return;
    for (const channel of CHANNELS) {
      const state = this.channels[channel];
      if (state.activeRequest || state.backoffTimer) continue;
      const write = findNextWrite(this.getWrites(), channel);
      if (write && !this.unsavedWriteIds.has(write.id)) void this.attemptWrite(write, state);
    }
  }

  private async attemptWrite(write: QueuedWrite, state: ChannelState): Promise<void> {
    const controller = new AbortController();
    state.activeRequest = { writeId: write.id, controller };
    try {
      await this.options.sendWrite(write, controller.signal);
      state.failureCount = 0;
      await this.removeWrites([write.id]);
    } catch (error) {
      if (!controller.signal.aborted) await this.handleFailure(write, state, error);
    }
    state.activeRequest = undefined;
    this.sendNextWrites();
  }

  private async handleFailure(
    write: QueuedWrite,
    state: ChannelState,
    error: unknown,
  ): Promise<void> {
    const failure = classifyFailure(error);
    const errorCode = getErrorCode(error);
    if (failure === "refusal") return this.refuseWrite(write, errorCode);
    if (failure === "transient") return this.startBackoff(state);

    const serverErrorCount = write.serverErrorCount + 1;
    if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
      state.failureCount = 0;
      return this.updateWrites([write.id], { status: "failed", serverErrorCount, errorCode });
    }
    this.startBackoff(state);
    return this.updateWrites([write.id], { serverErrorCount });
  }

  /** Also refuses the later writes that need the record which `write` would have created. */
  private async refuseWrite(write: QueuedWrite, errorCode: ErrorCode): Promise<void> {
    await this.updateWrites(listIdsWithDependents(this.getWrites(), write), {
      status: "refused",
      errorCode,
    });
    if (!this.isStopped) this.options.onRefusal(errorCode);
  }

  private startBackoff(state: ChannelState): void {
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** state.failureCount, MAX_BACKOFF_MS);
    state.failureCount += 1;
    state.backoffTimer = setTimeout(() => {
      state.backoffTimer = undefined;
      this.sendNextWrites();
    }, delayMs);
  }

  private resetBackoff(): void {
    for (const state of Object.values(this.channels)) {
      clearTimeout(state.backoffTimer);
      state.failureCount = 0;
      state.backoffTimer = undefined;
    }
  }

  private updateWrites(writeIds: string[], changes: Partial<QueuedWrite>): Promise<void> {
    return this.replaceWrites(
      this.getWrites().map((write) =>
        writeIds.includes(write.id) ? { ...write, ...changes } : write,
      ),
    );
  }

  private removeWrites(writeIds: string[]): Promise<void> {
    return this.replaceWrites(this.getWrites().filter(({ id }) => !writeIds.includes(id)));
  }

  /** A failed save is only logged: the stored queue is then older, and replaying it is idempotent. */
  private async replaceWrites(writes: QueuedWrite[]): Promise<void> {
    if (this.isStopped) return;
    this.store.setState({ writes });
    await this.options
      .saveWrites(writes)
      .catch((error: unknown) => console.warn("Saving the queue failed.", error));
  }
}
