import type { Executor } from "../../db/connection.ts";
import type { SupportRequestRow } from "../../db/tables/requests.ts";
import type { UserRow } from "../../db/tables/users.ts";
import { getAllowedActions } from "./allowedActions.ts";
import { findLastMessages } from "./messageRepository.ts";
import { findBeneficiarySummaries, findStaffNames } from "./participantRepository.ts";
import { countUnreadMessages, findReadRequestIds } from "./readMarkerRepository.ts";
import type { RequestSummary } from "./schemas.ts";
import { isOpenState } from "./stateMachine.ts";

/** Builds `reader`'s view of each request, in a number of queries that does not depend on their count. */
export async function summariseRequests(
  executor: Executor,
  reader: UserRow,
  requests: SupportRequestRow[],
): Promise<RequestSummary[]> {
  if (requests.length === 0) return [];
  const requestIds = requests.map((request) => request.id);
  const advisorIds = requests.flatMap((request) => request.advisorId ?? []);
  const ownerIds = requests.flatMap((request) => request.userId ?? []);
  const [lastMessages, unreadCounts, advisorNames, beneficiaries, readRequestIds] =
    await Promise.all([
      findLastMessages(executor, requestIds),
      countUnreadMessages(executor, reader, requestIds),
      findStaffNames(executor, advisorIds),
      reader.role === "beneficiary" ? [] : findBeneficiarySummaries(executor, ownerIds),
      // Only for an advisor does the description count as an unread message.
      reader.role === "advisor" ? findReadRequestIds(executor, reader.id, requestIds) : requestIds,
    ]);

  return requests.map((request) => {
    const isDescriptionUnread = isOpenState(request.state) && !readRequestIds.includes(request.id);
    return {
      id: request.id,
      theme: request.theme,
      description: request.description,
      contactChannel: request.contactChannel,
      state: request.state,
      advisorId: request.advisorId,
      advisorName: request.advisorId && (advisorNames.get(request.advisorId) ?? null),
      beneficiary: beneficiaries.find(({ id }) => id === request.userId) ?? null,
      lastMessage: lastMessages.find(({ requestId }) => requestId === request.id) ?? null,
      unreadCount: (unreadCounts.get(request.id) ?? 0) + (isDescriptionUnread ? 1 : 0),
      waitingSince: request.waitingSince,
      allowedActions: getAllowedActions(reader, request),
      createdAt: request.createdAt,
      updatedAt: request.updatedAt,
    };
  });
}
