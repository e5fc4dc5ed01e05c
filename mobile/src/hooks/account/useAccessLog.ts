import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { getAccessLog } from "../../api/account";
import type { Schemas } from "../../api/types";

/** What one staff member opened on one day. */
export interface StaffVisit {
  key: string;
  staff: Schemas["AccessLogEntry"]["staff"];
  lastReadAt: string;
  entries: Schemas["AccessLogEntry"][];
}

function groupEntries({ pages }: InfiniteData<Schemas["AccessLogPage"]>): StaffVisit[] {
  const visits = new Map<string, StaffVisit>();
  for (const entry of pages.flatMap((page) => page.items)) {
    const { staff, lastReadAt } = entry;
    const key = `${staff.id}:${new Date(lastReadAt).toDateString()}`;
    const visit = visits.get(key) ?? { key, staff, lastReadAt, entries: [] };
    visit.entries.push(entry);
    visits.set(key, visit);
  }
  return [...visits.values()];
}

export function useAccessLog(): UseInfiniteQueryResult<StaffVisit[]> {
  return useInfiniteQuery({
    queryKey: ["accessLog"],
    queryFn: ({ pageParam }) => getAccessLog(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: groupEntries,
    staleTime: 0,
  });
}
