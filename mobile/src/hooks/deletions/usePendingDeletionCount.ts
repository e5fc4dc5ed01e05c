import { usePendingDeletions } from "./usePendingDeletions";

export function usePendingDeletionCount(): number {
  return usePendingDeletions().data?.totalCount ?? 0;
}
