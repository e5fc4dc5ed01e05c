import { randomUUID } from "node:crypto";
import type { AppContext } from "../src/context.ts";
import { opportunities, type OpportunityRow } from "../src/db/tables/opportunities.ts";
import { profiles, type ProfileRow } from "../src/db/tables/profiles.ts";
import { users, type UserRow } from "../src/db/tables/users.ts";
import { incrementOpportunitySetVersion } from "../src/modules/opportunities/repository.ts";

// Row factories for the seed, the tests and the benchmarks. `build…` returns a row; `create…` also inserts it.

export type FactoryContext = Pick<AppContext, "database" | "clock">;

export function buildUser(now: Date, overrides: Partial<UserRow> = {}): UserRow {
  const id = randomUUID();
  const role = overrides.role ?? "beneficiary";
  return {
    id,
    authId: `user-${randomUUID().slice(0, 13)}@sanaga.example`,
    role,
    language: "fr",
    consentAt: now,
    consentVersion: "1",
    personalisationEnabled: true,
    isActive: true,
    staffName: role === "beneficiary" ? null : "Paul Etoundi",
    staffThemes: [],
    lastNotifiedAt: null,
    deletionRequestedAt: null,
    createdAt: now,
    ...overrides,
  };
}

export async function createUser(
  { database, clock }: FactoryContext,
  overrides: Partial<UserRow> = {},
): Promise<UserRow> {
  const user = buildUser(clock.now(), overrides);
  await database.insert(users).values(user);
  return user;
}

/** Without overrides the profile holds step 1 only, so it counts as empty. */
export function buildProfile(
  now: Date,
  userId: string,
  overrides: Partial<ProfileRow> = {},
): ProfileRow {
  return {
    userId,
    fullName: "Aïcha Ngono",
    category: "returnee",
    gender: null,
    birthYear: 1996,
    guardianConsentAt: null,
    region: "littoral",
    town: "Douala",
    educationLevel: null,
    experienceYears: null,
    sectors: [],
    skills: [],
    preferredTypes: [],
    preferredRegions: [],
    updatedAt: now,
    ...overrides,
  };
}

export async function createProfile(
  { database, clock }: FactoryContext,
  user: Pick<UserRow, "id">,
  overrides: Partial<ProfileRow> = {},
): Promise<ProfileRow> {
  const profile = buildProfile(clock.now(), user.id, overrides);
  await database.insert(profiles).values(profile);
  return profile;
}

export function buildOpportunity(
  now: Date,
  overrides: Partial<OpportunityRow> = {},
): OpportunityRow {
  return {
    id: randomUUID(),
    type: "job",
    titleFr: "Soudeur et chauffeur-livreur",
    titleEn: "Welder and delivery driver",
    descriptionFr: "Fabriquer des portails à l’atelier, puis les livrer dans Douala.",
    descriptionEn: "Make gates in the workshop, then deliver them around Douala.",
    requirementsFr: "",
    requirementsEn: "",
    howToApplyFr: "Déposez votre dossier à l’atelier.",
    howToApplyEn: "Hand in your file at the workshop.",
    organiser: "Ateliers du Wouri",
    sectors: [],
    skills: [],
    minEducation: null,
    region: "littoral",
    town: "Douala",
    address: "",
    lat: 4.0483,
    lng: 9.7043,
    deadline: null,
    contactPhone: null,
    contactEmail: null,
    contactUrl: null,
    status: "open",
    version: 1,
    createdBy: null,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

export async function createOpportunity(
  { database, clock }: FactoryContext,
  overrides: Partial<OpportunityRow> = {},
): Promise<OpportunityRow> {
  const opportunity = buildOpportunity(clock.now(), overrides);
  await database.insert(opportunities).values(opportunity);
  await incrementOpportunitySetVersion(database);
  return opportunity;
}
