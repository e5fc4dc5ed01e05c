import type { AppContext } from "../../src/context.ts";
import { addMilliseconds, DAY_MS } from "../../src/domain/calendar.ts";
import { createProfile, createUser } from "../factories.ts";

/** One overdue request, one close to its deadline and one recent. */
const DELETION_REQUESTS = [
  { fullName: "Hervé Nkoulou", authId: "+237670000091", ageDays: 32 },
  { fullName: "Comfort Tabi", authId: "comfort.tabi@sanaga.example", ageDays: 26 },
  { fullName: "Fadimatou Bello", authId: "+237670000093", ageDays: 3 },
];

export async function seedDeletions(context: AppContext): Promise<void> {
  for (const { fullName, authId, ageDays } of DELETION_REQUESTS) {
    const deletionRequestedAt = addMilliseconds(context.clock.now(), -ageDays * DAY_MS);
    const createdAt = addMilliseconds(deletionRequestedAt, -60 * DAY_MS);
    const user = await createUser(context, {
      authId,
      deletionRequestedAt,
      createdAt,
      consentAt: createdAt,
    });
    await createProfile(context, user, { fullName });
  }
}
