import * as fc from "fast-check";
import { QueueSimulation } from "./QueueSimulation";
import { ERRORS, flushMicrotasks } from "./queueSupport";

const RECORD_KEYS = ["application", "favourite", "profile", "photo"];
const SEED = 20270104;
const SEQUENCE_COUNT = 1000;

async function completeAllSaves(simulation) {
  await flushMicrotasks();
  while (simulation.saves.length > 0) {
    simulation.completeSave();
    await flushMicrotasks();
  }
}

const OPERATIONS = {
  enqueueWrite: (simulation, { recordKey }) => simulation.enqueueWrite(recordKey, false),
  enqueueOnFullStorage: (simulation, { recordKey }) => simulation.enqueueWrite(recordKey, true),
  completeSave: (simulation) => simulation.completeSave(),
  completeAllSaves,
  confirmRequest: (simulation) => simulation.commitRequest(),
  loseResponse: (simulation) => simulation.commitRequest("timeout"),
  rejectRequest: (simulation, { errorName }) => simulation.rejectRequest(errorName),
  async repeatServerError(simulation) {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      simulation.rejectRequest("server");
      await completeAllSaves(simulation);
      jest.runOnlyPendingTimers();
    }
  },
  expireBackoff: () => jest.runOnlyPendingTimers(),
  disconnect: (simulation) => simulation.setOnline(false),
  reconnect: (simulation) => simulation.setOnline(true),
  retryFailedWrites: (simulation) => simulation.retryFailedWrites(),
  restart: (simulation) => simulation.restart(),
};
const WEIGHTS = { enqueueWrite: 4, completeAllSaves: 3, confirmRequest: 3, reconnect: 2 };

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.keys(OPERATIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  recordKey: fc.constantFrom(...RECORD_KEYS),
  errorName: fc.constantFrom(...Object.keys(ERRORS)),
});

async function drainQueue(simulation) {
  await completeAllSaves(simulation);
  simulation.setOnline(true);
  simulation.retryFailedWrites();
  while (!simulation.isIdle()) {
    simulation.commitRequest();
    await completeAllSaves(simulation);
  }
  simulation.queue.stopSending();
}

function listIdsOfRecord(writes, recordKey) {
  return writes.filter((write) => write.recordKey === recordKey).map(({ id }) => id);
}

function expectNoLostWrite({ acknowledgedIds, committedWrites, storedWrites }) {
  expect(storedWrites.filter(({ status }) => status !== "refused")).toEqual([]);
  expect([...committedWrites, ...storedWrites].map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
}

function expectEachWriteOnceInOrder({ writes, committedWrites }) {
  for (const recordKey of RECORD_KEYS) {
    // Only an immediate replay is idempotent: a later one would revert the writes between.
    const appliedIds = listIdsOfRecord(committedWrites, recordKey).filter(
      (id, index, ids) => id !== ids[index - 1],
    );
    expect(appliedIds).toEqual(
      listIdsOfRecord(writes, recordKey).filter((id) => appliedIds.includes(id)),
    );
  }
}

it("loses, duplicates and reorders no write in 1,000 sequences of writes, faults and restarts", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: "max" }),
    async (steps) => {
      const simulation = new QueueSimulation();
      for (const step of steps) {
        await OPERATIONS[step.operation](simulation, step);
        await flushMicrotasks();
      }
      await drainQueue(simulation);

      expectNoLostWrite(simulation);
      expectEachWriteOnceInOrder(simulation);
      expect(simulation.unpersistedSendIds).toEqual([]);
      expect(simulation.concurrentSendIds).toEqual([]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
});
