import { useRequestCounts } from "./useRequestLists";

export function useStaffBadgeCounts(): { inboxCount: number; assignmentCount: number } {
  const { data: counts } = useRequestCounts();
  return { inboxCount: counts?.waitingCount ?? 0, assignmentCount: counts?.unassignedCount ?? 0 };
}
