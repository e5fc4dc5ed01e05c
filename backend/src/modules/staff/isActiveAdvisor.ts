import type { UserRow } from "../../db/tables/users.ts";

export function isActiveAdvisor(user: Pick<UserRow, "role" | "isActive"> | undefined): boolean {
  return user?.role === "advisor" && user.isActive;
}
