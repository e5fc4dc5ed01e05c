export function useStaffBadgeCounts(): { inboxCount: number; assignmentCount: number } {
  return { inboxCount: 0, assignmentCount: 0 };
}
