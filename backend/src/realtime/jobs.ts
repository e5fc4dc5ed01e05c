import type { AppContext } from "../context.ts";
import type { Job } from "../jobs/scheduler.ts";
import { findStaff } from "../modules/staff/repository.ts";
import { STAFF_ROLES } from "../modules/staff/schemas.ts";
import { getRoleRoom, getUserRoom } from "./rooms.ts";

/** Covers a deactivation or role change that another process could not relay because Redis was down. */
export async function disconnectRevokedStaff({
  database,
  socketServer,
}: AppContext): Promise<void> {
  const staff = await findStaff(database);
  for (const role of STAFF_ROLES) {
    const activeMembers = staff.filter((member) => member.isActive && member.role === role);
    socketServer.local
      .in(getRoleRoom(role))
      .except(activeMembers.map(({ id }) => getUserRoom(id)))
      .disconnectSockets(true);
  }
}

export const realtimeJobs: Job[] = [
  { name: "disconnect-revoked-staff", cronPattern: "*/10 * * * * *", run: disconnectRevokedStaff },
];
