import { usePendingDeletions } from "./usePendingDeletions";

export function usePendingDeletionCount(): number {
  return usePendingDeletions().data?.pages[0]?.totalCount ?? 0;
}
