import { eq } from "drizzle-orm";
import type { AppContext } from "../../src/context.ts";
import { opportunities } from "../../src/db/tables/opportunities.ts";
import { addMilliseconds, DAY_MS, getDoualaDate } from "../../src/domain/calendar.ts";
import type { ApplicationStatus } from "../../src/domain/enums.ts";
import { createApplication, updateApplication } from "../../src/modules/applications/service.ts";
import { saveFavourite } from "../../src/modules/favourites/service.ts";
import { listRecommendations } from "../../src/modules/matching/service.ts";
import type { SeedAccounts } from "./accounts.ts";

const FAVOURITE_COUNT = 2;
const INTERVIEW_DAY_OFFSET = 4;

/** Day offsets are relative to the time of seeding. */
const APPLICATIONS: {
  status: ApplicationStatus;
  appliedDayOffset: number;
  updatedDayOffset: number;
  note?: string;
}[] = [
  {
    status: "interview",
    appliedDayOffset: -6,
    updatedDayOffset: -1,
    note: "Apporter mon permis et les photos de mon dernier chantier. Demander les horaires.",
  },
  { status: "applied", appliedDayOffset: -2, updatedDayOffset: -2 },
  {
    status: "applied",
    appliedDayOffset: -15,
    updatedDayOffset: -15,
    note: "Dossier déposé à l’accueil.",
  },
  { status: "accepted", appliedDayOffset: -30, updatedDayOffset: -8 },
  { status: "rejected", appliedDayOffset: -40, updatedDayOffset: -21 },
];

export async function seedApplications(
  context: AppContext,
  { establishedBeneficiary: user }: SeedAccounts,
): Promise<void> {
  const getInstant = (dayOffset: number): Date =>
    addMilliseconds(context.clock.now(), dayOffset * DAY_MS);
  const interviewAt = `${getDoualaDate(getInstant(INTERVIEW_DAY_OFFSET))}T09:30:00+01:00`;
  const { items: recommendations } = await listRecommendations(context, user, undefined);
  const closedOpportunities = await context.database
    .select()
    .from(opportunities)
    .where(eq(opportunities.status, "closed"))
    .limit(1);

  for (const { id } of [...closedOpportunities, ...recommendations.slice(0, FAVOURITE_COUNT)]) {
    await saveFavourite(context, user, id, undefined);
  }

  for (const [
    index,
    { status, appliedDayOffset, updatedDayOffset, note },
  ] of APPLICATIONS.entries()) {
    const opportunity = recommendations[FAVOURITE_COUNT + index];
    if (!opportunity) return;
    await createApplication(context, user, {
      opportunityId: opportunity.id,
      occurredAt: getInstant(appliedDayOffset).toISOString(),
    });
    await updateApplication(context, user, opportunity.id, {
      status,
      note,
      occurredAt: getInstant(updatedDayOffset).toISOString(),
      ...(status === "interview" && {
        interviewAt,
        interviewLocation: `${opportunity.organiser}, ${opportunity.town}`,
      }),
    });
  }
}
