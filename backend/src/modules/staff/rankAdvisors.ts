import type { Theme } from "../../domain/enums.ts";
import { isActiveAdvisor } from "./isActiveAdvisor.ts";
import type { StaffMember } from "./schemas.ts";

/** Keeps the active advisors: those who cover `theme` first, then by fewest open requests. Stable. */
export function rankAdvisors(members: StaffMember[], theme: Theme): StaffMember[] {
  const advisors = members
    .filter(isActiveAdvisor)
    .toSorted((first, second) => first.openRequestCount - second.openRequestCount);
  return [
    ...advisors.filter((advisor) => advisor.themes.includes(theme)),
    ...advisors.filter((advisor) => !advisor.themes.includes(theme)),
  ];
}
