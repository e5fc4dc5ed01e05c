import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { getAccessLog } from "../../api/account";
import type { Schemas } from "../../api/types";

/** What one staff member opened on one day. */
export interface StaffVisit {
  id: string;
  staff: Schemas["AccessLogEntry"]["staff"];
  lastReadAt: string;
  entries: Schemas["AccessLogEntry"][];
}

type StaffVisitPages = InfiniteData<{ items: StaffVisit[] }>;

/** Returns a single page, because the entries of one visit can span two server pages. */
function groupEntries({
  pages,
  pageParams,
}: InfiniteData<Schemas["AccessLogPage"]>): StaffVisitPages {
  const visits = new Map<string, StaffVisit>();
  for (const entry of pages.flatMap((page) => page.items)) {
    const { staff, lastReadAt } = entry;
    const id = `${staff.id}:${new Date(lastReadAt).toDateString()}`;
    const visit = visits.get(id) ?? { id, staff, lastReadAt, entries: [] };
    visit.entries.push(entry);
    visits.set(id, visit);
  }
  return { pages: [{ items: [...visits.values()] }], pageParams };
}

export function useAccessLog(): UseInfiniteQueryResult<StaffVisitPages> {
  return useInfiniteQuery({
    queryKey: ["accessLog"],
    queryFn: ({ pageParam }) => getAccessLog(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: groupEntries,
    staleTime: 0,
  });
}
