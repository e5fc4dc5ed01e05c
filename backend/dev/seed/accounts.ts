import type { AppContext } from "../../src/context.ts";
import type { UserRow } from "../../src/db/tables/users.ts";
import { THEMES } from "../../src/domain/enums.ts";
import { createProfile, createUser } from "../factories.ts";
import { TEST_LOGINS } from "../testLogins.ts";

export type SeedAccounts = Record<keyof typeof TEST_LOGINS, UserRow>;

export async function seedAccounts(context: AppContext): Promise<SeedAccounts> {
  const establishedBeneficiary = await createUser(context, {
    authId: TEST_LOGINS.establishedBeneficiary.identifier,
  });
  await createProfile(context, establishedBeneficiary, {
    gender: "female",
    educationLevel: "secondary",
    experienceYears: 4,
    sectors: ["construction", "transport"],
    skills: ["welding", "driving", "electrical_wiring"],
    preferredTypes: ["job", "training"],
    preferredRegions: ["littoral", "west"],
  });
  return {
    establishedBeneficiary,
    newBeneficiary: await createUser(context, { authId: TEST_LOGINS.newBeneficiary.identifier }),
    advisor: await createUser(context, {
      authId: TEST_LOGINS.advisor.identifier,
      role: "advisor",
      staffName: "Paul Etoundi",
      staffThemes: [...THEMES],
    }),
    wellbeingAdvisor: await createUser(context, {
      authId: TEST_LOGINS.wellbeingAdvisor.identifier,
      role: "advisor",
      staffName: "Clarisse Mballa",
      staffThemes: ["wellbeing"],
    }),
    coordinator: await createUser(context, {
      authId: TEST_LOGINS.coordinator.identifier,
      role: "coordinator",
      staffName: "Mireille Abena",
    }),
  };
}
