import type { AppContext } from "../../context.ts";
import { runTransaction, type Executor } from "../../db/connection.ts";
import type { UserRow } from "../../db/tables/users.ts";
import type { Theme } from "../../domain/enums.ts";
import { ApiError } from "../../http/errors.ts";
import { publishWorkloadChange } from "../../realtime/publish.ts";
import { disconnectUserSockets } from "../../realtime/rooms.ts";
import { capUserSessions, deleteUserSessions } from "../auth/repository.ts";
import { computeSessionExpiry } from "../auth/sessionService.ts";
import { findUserById, lockUser, updateUser, upsertUser } from "../users/repository.ts";
import { rankAdvisors } from "./rankAdvisors.ts";
import {
  countOpenRequestsByAdvisor,
  findStaff,
  hasProfileOrSupportRecords,
  lockActiveCoordinators,
} from "./repository.ts";
import {
  presentStaffMember,
  type AddStaffBody,
  type StaffMember,
  type UpdateStaffBody,
} from "./schemas.ts";

export async function listStaff({ database }: AppContext): Promise<StaffMember[]> {
  const staff = await findStaff(database);
  const openCounts = await countOpenRequestsByAdvisor(
    database,
    staff.map((user) => user.id),
  );
  return staff.map((user) => presentStaffMember(user, openCounts.get(user.id) ?? 0));
}

export async function listAdvisors(context: AppContext, theme: Theme): Promise<StaffMember[]> {
  return rankAdvisors(await listStaff(context), theme);
}

async function loadStaffMember(executor: Executor, user: UserRow): Promise<StaffMember> {
  const openCounts = await countOpenRequestsByAdvisor(executor, [user.id]);
  return presentStaffMember(user, openCounts.get(user.id) ?? 0);
}

/**
 * Creates the account, or converts a beneficiary account that has no profile. A request, a result
 * or a pending deletion also throws `identifier_in_use`: staff cannot read, export or erase those.
 */
export function createStaffAccount(
  { database, clock }: Pick<AppContext, "database" | "clock">,
  body: AddStaffBody,
): Promise<StaffMember> {
  return runTransaction(database, async (transaction) => {
    const now = clock.now();
    const user = await upsertUser(transaction, body.identifier, now);
    if (
      user.role !== "beneficiary" ||
      user.deletionRequestedAt ||
      (await hasProfileOrSupportRecords(transaction, user.id))
    ) {
      throw new ApiError(
        "identifier_in_use",
        "The identifier belongs to a staff member, or to an account with a profile, a request, a questionnaire result or a pending deletion.",
      );
    }
    const changes = { role: body.role, staffName: body.fullName, staffThemes: body.themes };
    await updateUser(transaction, user.id, changes);
    await capUserSessions(transaction, user.id, computeSessionExpiry(changes, now));
    return presentStaffMember({ ...user, ...changes }, 0);
  });
}

export async function addStaffMember(
  context: AppContext,
  body: AddStaffBody,
): Promise<StaffMember> {
  const member = await createStaffAccount(context, body);
  // The socket of a converted account would keep the beneficiary role of its handshake.
  disconnectUserSockets(context, member.id);
  return member;
}

function isActiveCoordinator(user: Pick<UserRow, "role" | "isActive">): boolean {
  return user.role === "coordinator" && user.isActive;
}

export async function updateStaffMember(
  context: AppContext,
  staffId: string,
  body: UpdateStaffBody,
): Promise<StaffMember> {
  const { member, hasAccessChanged } = await runTransaction(
    context.database,
    async (transaction) => {
      // Locking every coordinator first stops two of them from deactivating each other concurrently.
      const isCoordinator = (await findUserById(transaction, staffId))?.role === "coordinator";
      const coordinators = isCoordinator ? await lockActiveCoordinators(transaction) : [];
      const user = await lockUser(transaction, staffId);
      if (!user || user.role === "beneficiary")
        throw new ApiError("not_found", "No staff member has this id.");

      const changes = {
        staffName: body.fullName ?? user.staffName,
        staffThemes: body.themes ?? user.staffThemes,
        role: body.role ?? user.role,
        isActive: body.isActive ?? user.isActive,
      };
      const hasOtherCoordinator = coordinators.some(({ id }) => id !== staffId);
      if (isActiveCoordinator(user) && !isActiveCoordinator(changes) && !hasOtherCoordinator) {
        throw new ApiError(
          "invalid_transition",
          "The last active coordinator cannot be deactivated or change role.",
        );
      }

      await updateUser(transaction, staffId, changes);
      if (!changes.isActive) await deleteUserSessions(transaction, staffId);
      return {
        member: await loadStaffMember(transaction, { ...user, ...changes }),
        hasAccessChanged: changes.role !== user.role || changes.isActive !== user.isActive,
      };
    },
  );

  if (hasAccessChanged) disconnectUserSockets(context, staffId);
  publishWorkloadChange(context);
  return member;
}
