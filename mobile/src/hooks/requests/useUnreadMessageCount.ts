import { useOwnRequests } from "./useOwnRequests";

export function useUnreadMessageCount(): number {
  return useOwnRequests().requests.reduce((sum, request) => sum + request.unreadCount, 0);
}
