export function usePendingDeletionCount(): number {
  return 0;
}
