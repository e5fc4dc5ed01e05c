import { createCachedQuery, updateCachedQuery } from "../../src/offline/cachedQuery";
import { createMemoryStorage } from "../../src/offline/memoryStorage";
import { createQueryClient } from "../../src/offline/queryClient";
import { QueryPersister } from "../../src/offline/queryPersister";

/** Three entries of this text fit in the cache; four do not. */
const LARGE_TEXT = "a".repeat(600_000);

async function openCache(storage = createMemoryStorage()) {
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, storage);
  await persister.restoreQueries();
  persister.startPersisting();
  return { queryClient, storage };
}

function fetchText(queryClient, name, text, persistence = "essential") {
  return queryClient.fetchQuery(
    createCachedQuery([name], async () => ({ body: { text }, etag: '"1"' }), persistence),
  );
}

async function listRestoredNames(storage) {
  const { queryClient } = await openCache(storage);
  return queryClient.getQueriesData({}).map(([[name]]) => name);
}

async function startRefetch() {
  const { queryClient } = await openCache();
  await fetchText(queryClient, "list", "original");
  let respond;
  const query = createCachedQuery(["list"], () => new Promise((resolve) => (respond = resolve)));
  const refetch = queryClient.prefetchQuery({ ...query, staleTime: 0 });
  async function completeRefetch(response) {
    respond(response);
    await refetch;
  }
  return { queryClient, query, completeRefetch };
}

describe("size bound", () => {
  it("evicts the oldest evictable entry before an older essential one", async () => {
    const { queryClient, storage } = await openCache();
    await fetchText(queryClient, "essential", LARGE_TEXT);
    for (const name of ["first", "second", "third"])
      await fetchText(queryClient, name, LARGE_TEXT, "evictable");
    expect(await listRestoredNames(storage)).toEqual(["essential", "second", "third"]);
  });

  it("holds when every entry is essential", async () => {
    const { queryClient, storage } = await openCache();
    for (const name of ["first", "second", "third", "fourth"])
      await fetchText(queryClient, name, LARGE_TEXT);
    expect(await listRestoredNames(storage)).toEqual(["second", "third", "fourth"]);
  });

  it("measures an entry in bytes, not characters", async () => {
    const { queryClient, storage } = await openCache();
    await fetchText(queryClient, "accents", "é".repeat(600_000));
    expect(await listRestoredNames(storage)).toEqual([]);
  });

  it("stores no query that has no persistence", async () => {
    const { queryClient, storage } = await openCache();
    queryClient.setQueryData(["search"], { text: "results" });
    expect(await listRestoredNames(storage)).toEqual([]);
  });
});

describe("revalidation", () => {
  it("sends the stored ETag after a restart", async () => {
    const { queryClient, storage } = await openCache();
    await fetchText(queryClient, "list", "original");
    const fetchIfModified = jest.fn(async () => null);
    await (
      await openCache(storage)
    ).queryClient.fetchQuery(createCachedQuery(["list"], fetchIfModified));
    expect(fetchIfModified).toHaveBeenCalledWith('"1"');
  });

  it("sends no ETag for data that was edited locally", async () => {
    const { queryClient } = await openCache();
    await fetchText(queryClient, "list", "original");
    queryClient.setQueryData(["list"], { text: "edited" });
    const fetchIfModified = jest.fn(async () => ({ body: { text: "original" } }));
    await queryClient.fetchQuery({ ...createCachedQuery(["list"], fetchIfModified), staleTime: 0 });
    expect(fetchIfModified).toHaveBeenCalledWith(undefined);
  });

  it("keeps an edit made while a 304 was in flight", async () => {
    const { queryClient, completeRefetch } = await startRefetch();
    queryClient.setQueryData(["list"], { text: "edited" });
    await completeRefetch(null);
    expect(queryClient.getQueryData(["list"])).toEqual({ text: "edited" });
  });

  it("keeps a confirmed write when an older response arrives after it", async () => {
    const { queryClient, query, completeRefetch } = await startRefetch();
    await updateCachedQuery(queryClient, query, () => ({ text: "confirmed" }));
    await completeRefetch({ body: { text: "outdated" } });
    expect(queryClient.getQueryData(["list"])).toEqual({ text: "confirmed" });
  });
});
