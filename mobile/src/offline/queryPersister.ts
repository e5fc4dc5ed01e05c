import { hashKey, type Query, type QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import type { AccountStorage } from "./accountStorage";
import { etagsByData, type Persistence } from "./cachedQuery";
import { encodeJson } from "./encryption";

const ENTRY_PREFIX = "query:";
/** Bytes of JSON. With base64 this is under half of AsyncStorage's 6 MB on Android, which leaves room for the queue. */
const MAX_CACHE_SIZE = 2_000_000;
/** Android cannot read an AsyncStorage entry above 2 MB. */
const MAX_ENTRY_SIZE = 1_000_000;

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.looseObject({}),
  etag: z.string().optional(),
  updatedAt: z.number(),
  persistence: z.enum(["essential", "evictable"]),
});

interface EntrySummary {
  name: string;
  size: number;
  updatedAt: number;
  persistence: Persistence;
}

function compareEvictionOrder(first: EntrySummary, second: EntrySummary): number {
  if (first.persistence !== second.persistence) return first.persistence === "evictable" ? -1 : 1;
  return first.updatedAt - second.updatedAt;
}

/** Mirrors each query that has `meta.persistence` to its own storage entry. */
export class QueryPersister {
  private readonly summaries = new Map<string, EntrySummary>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: AccountStorage,
  ) {}

  async restoreQueries(): Promise<void> {
    const names = await this.storage.listEntryNames(ENTRY_PREFIX);
    // An unreadable entry is a copy of server data, so it is removed and fetched again.
    await Promise.all(
      names.map((name) => this.restoreQuery(name).catch(() => this.removeEntry(name))),
    );
  }

  /** Returns the function that stops persisting. */
  startPersisting(): () => void {
    const reportFailure = (error: unknown): void =>
      console.warn("Query persistence failed.", error);
    return this.queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      const name = ENTRY_PREFIX + query.queryHash;
      if (event.type === "updated" && event.action.type === "success")
        this.saveQuery(name, query).catch(reportFailure);
      if (event.type === "removed" && this.summaries.has(name))
        this.removeEntry(name).catch(reportFailure);
    });
  }

  private async restoreQuery(name: string): Promise<void> {
    const entry = entrySchema.parse(await this.storage.readEntry(name));
    const { queryKey, data, etag, updatedAt, persistence } = entry;
    if (etag) etagsByData.set(data, etag);
    this.queryClient.setQueryData(queryKey, data, { updatedAt });
    this.queryClient.getQueryCache().get(hashKey(queryKey))?.invalidate();
    this.summaries.set(name, { name, size: encodeJson(entry).length, updatedAt, persistence });
  }

  private async saveQuery(name: string, query: Query): Promise<void> {
    // A restored query has no meta until a screen uses it.
    const persistence = query.meta?.persistence ?? this.summaries.get(name)?.persistence;
    if (!persistence) return;
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const entry = {
      queryKey: query.queryKey,
      data,
      etag: etagsByData.get(data as object),
      updatedAt,
      persistence,
    };
    const size = encodeJson(entry).length;
    if (size > MAX_ENTRY_SIZE) return this.removeEntry(name);

    this.summaries.set(name, { name, size, updatedAt, persistence });
    // Storage operations run in call order, so the removals free their space before the write.
    const operations = this.selectExcessEntryNames().map((excessName) =>
      this.removeEntry(excessName),
    );
    if (this.summaries.has(name)) operations.push(this.storage.writeEntry(name, entry));
    await Promise.all(operations);
  }

  private selectExcessEntryNames(): string[] {
    const summaries = [...this.summaries.values()].sort(compareEvictionOrder);
    let totalSize = summaries.reduce((sum, summary) => sum + summary.size, 0);
    const names: string[] = [];
    for (const summary of summaries) {
      if (totalSize <= MAX_CACHE_SIZE) break;
      totalSize -= summary.size;
      names.push(summary.name);
    }
    return names;
  }

  private removeEntry(name: string): Promise<void> {
    this.summaries.delete(name);
    return this.storage.removeEntry(name);
  }
}
