import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { getAccessLog } from "../../api/account";
import type { Schemas } from "../../api/types";

/** What one staff member opened on one day. */
export interface AccessLogGroup {
  id: string;
  staff: Schemas["AccessLogEntry"]["staff"];
  lastReadAt: string;
  entries: Schemas["AccessLogEntry"][];
}

type AccessLogPages = InfiniteData<{ items: AccessLogGroup[] }>;

/** Returns a single page, because the entries of one group can span two server pages. */
function groupEntries({
  pages,
  pageParams,
}: InfiniteData<Schemas["AccessLogPage"]>): AccessLogPages {
  const groups = new Map<string, AccessLogGroup>();
  for (const entry of pages.flatMap((page) => page.items)) {
    const { staff, lastReadAt } = entry;
    const id = `${staff.id}:${new Date(lastReadAt).toDateString()}`;
    const group = groups.get(id) ?? { id, staff, lastReadAt, entries: [] };
    group.entries.push(entry);
    groups.set(id, group);
  }
  return { pages: [{ items: [...groups.values()] }], pageParams };
}

export function useAccessLog(): UseInfiniteQueryResult<AccessLogPages> {
  return useInfiniteQuery({
    queryKey: ["accessLog"],
    queryFn: ({ pageParam }) => getAccessLog(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: groupEntries,
    staleTime: 0,
  });
}
