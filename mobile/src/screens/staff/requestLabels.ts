import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";
import type { Schemas } from "../../api/types";

export function getBeneficiaryName(
  t: TFunction,
  { beneficiary }: Schemas["RequestSummary"],
): string {
  if (!beneficiary) return t("staff.erasedAccount");
  return beneficiary.fullName ?? t("enums.role.beneficiary");
}

/** The time from `since` to `now` in its largest whole unit, such as "3 hours". */
export function formatWaitingTime(t: TFunction, since: string, now: number): string {
  const minutes = differenceInMinutes(now, since);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return t("staff.duration.days", { count: days });
  if (hours > 0) return t("staff.duration.hours", { count: hours });
  return t("staff.duration.minutes", { minutes: Math.max(1, minutes) });
}

/** The last message with its author when that is staff, or the description when there is none. */
export function getMessagePreview(
  t: TFunction,
  { lastMessage, description }: Schemas["RequestSummary"],
  readerId: string,
): string {
  if (!lastMessage?.authorName) return lastMessage?.body ?? description;
  const author =
    lastMessage.authorId === readerId ? t("staff.you") : lastMessage.authorName.split(" ")[0];
  return t("staff.inbox.preview", { author, text: lastMessage.body });
}
