import { ApiError } from "../../src/api/errors";
import { MutationQueue } from "../../src/offline/mutationQueue";
import { buildWrite, ERRORS, flushMicrotasks } from "./queueSupport";

const HOUR_MS = 3_600_000;
const creation = buildWrite("creation", { recordKey: "parent", createsRecord: true });
const child = buildWrite("child", { parentKey: "parent" });

/** `errorsById` maps a write's id to the error that each of its attempts throws. */
async function startQueue(initialWrites, errorsById = {}, overrides = {}) {
  const sentIds = [];
  const onRefusal = jest.fn();
  const queue = new MutationQueue({
    initialWrites,
    saveWrites: async () => undefined,
    async sendWrite({ id }) {
      sentIds.push(id);
      if (errorsById[id]) throw errorsById[id];
    },
    isOnline: () => true,
    onRefusal,
    ...overrides,
  });
  queue.resumeSending();
  await flushMicrotasks();
  return { queue, sentIds, onRefusal };
}

function getStatuses(queue) {
  return Object.fromEntries(queue.getWrites().map(({ id, status }) => [id, status]));
}

function markRefused(write) {
  return { ...write, status: "refused" };
}

function createUnsettledPromise() {
  return new Promise(() => undefined);
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("persistence", () => {
  it("does not send a write before it is persisted", async () => {
    const { queue, sentIds } = await startQueue([], {}, { saveWrites: createUnsettledPromise });
    queue.enqueueWrite(buildWrite("first"));
    queue.resumeSending();
    await flushMicrotasks();
    expect(sentIds).toEqual([]);
  });

  it("rejects and removes a write that cannot be persisted", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const { queue, sentIds } = await startQueue(
      [],
      {},
      { saveWrites: () => Promise.reject(new Error("SQLITE_FULL")) },
    );
    await expect(queue.enqueueWrite(buildWrite("first"))).rejects.toThrow("SQLITE_FULL");
    expect({ writes: queue.getWrites(), sentIds }).toEqual({ writes: [], sentIds: [] });
    warn.mockRestore();
  });

  it("sends nothing while offline", async () => {
    const { sentIds } = await startQueue([buildWrite("first")], {}, { isOnline: () => false });
    expect(sentIds).toEqual([]);
  });

  it("sends nothing after it is stopped", async () => {
    const { queue, sentIds } = await startQueue([buildWrite("first")], { first: ERRORS.timeout });
    queue.stopSending();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(sentIds).toEqual(["first"]);
  });
});

describe("failures", () => {
  it.each(["network", "timeout", "rateLimited", "unauthenticated"])(
    "keeps a write pending through an hour of %s errors",
    async (errorName) => {
      const { queue } = await startQueue([buildWrite("first")], { first: ERRORS[errorName] });
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      expect(getStatuses(queue)).toEqual({ first: "pending" });
    },
  );

  it("doubles the retry delay up to one minute", async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    async function sendWrite() {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw ERRORS.timeout;
    }
    await startQueue([buildWrite("first")], {}, { sendWrite });
    await jest.advanceTimersByTimeAsync(200_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it("marks a write as failed after five server errors", async () => {
    const { queue, sentIds } = await startQueue([buildWrite("first")], { first: ERRORS.server });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(sentIds).toHaveLength(5);
    expect(getStatuses(queue)).toEqual({ first: "failed" });
  });

  it("blocks only the same record behind a failed write", async () => {
    const { sentIds } = await startQueue([
      buildWrite("first", { status: "failed" }),
      buildWrite("sameRecord", { recordKey: "first" }),
      buildWrite("otherRecord"),
    ]);
    expect(sentIds).toEqual(["otherRecord"]);
  });

  it("sends data writes while an upload keeps timing out", async () => {
    const { queue } = await startQueue(
      [buildWrite("photo", { channel: "upload" }), buildWrite("note")],
      { photo: ERRORS.timeout },
    );
    expect(getStatuses(queue)).toEqual({ photo: "pending" });
  });

  it("does not treat a proxy's 404 as a refusal", async () => {
    const { queue } = await startQueue([buildWrite("first")], {
      first: new ApiError("service_unavailable", 404),
    });
    expect(getStatuses(queue)).toEqual({ first: "pending" });
  });

  it("keeps a refused write and sends the next write to its record", async () => {
    const { queue, sentIds } = await startQueue(
      [buildWrite("first"), buildWrite("second", { recordKey: "first" })],
      { first: ERRORS.refusal },
    );
    expect(sentIds).toEqual(["first", "second"]);
    expect(getStatuses(queue)).toEqual({ first: "refused" });
  });

  it("aborts the request of a discarded write", async () => {
    const sendWrite = jest.fn(createUnsettledPromise);
    const { queue } = await startQueue([buildWrite("first")], {}, { sendWrite });
    await queue.discardWrite("first");
    const [, signal] = sendWrite.mock.calls[0];
    expect(signal.aborted).toBe(true);
  });
});

describe("writes that depend on a creation", () => {
  it("wait for it on another channel", async () => {
    const { sentIds } = await startQueue([creation, { ...child, channel: "upload" }], {
      creation: ERRORS.timeout,
    });
    expect(sentIds).toEqual(["creation"]);
  });

  it("are refused with it, in one report", async () => {
    const { queue, onRefusal } = await startQueue([creation, child], { creation: ERRORS.refusal });
    expect(getStatuses(queue)).toEqual({ creation: "refused", child: "refused" });
    expect(onRefusal.mock.calls).toEqual([["opportunity_closed"]]);
  });

  it("are retried with it", async () => {
    const { queue, sentIds } = await startQueue([creation, child].map(markRefused));
    await queue.retryWrite("creation");
    await flushMicrotasks();
    expect(sentIds).toEqual(["creation", "child"]);
  });

  it("are discarded with it", async () => {
    const { queue } = await startQueue([creation, child, buildWrite("unrelated")].map(markRefused));
    await queue.discardWrite("creation");
    expect(getStatuses(queue)).toEqual({ unrelated: "refused" });
  });

  it("exclude a second creation of the record and its dependents", async () => {
    const { queue } = await startQueue(
      [creation, { ...creation, id: "secondCreation" }, child].map(markRefused),
    );
    await queue.discardWrite("creation");
    expect(Object.keys(getStatuses(queue))).toEqual(["secondCreation", "child"]);
  });
});
