import type { AppContext } from "../../src/context.ts";
import { opportunities, type OpportunityRow } from "../../src/db/tables/opportunities.ts";
import { addMilliseconds, DAY_MS, getDoualaDate } from "../../src/domain/calendar.ts";
import {
  educationLevelSchema,
  OPPORTUNITY_TYPES,
  opportunityStatusSchema,
  type OpportunityType,
} from "../../src/domain/enums.ts";
import { normaliseSearchText } from "../../src/domain/text.ts";
import { incrementOpportunitySetVersion } from "../../src/modules/opportunities/repository.ts";
import { buildOpportunity } from "../factories.ts";
import type { SeedAccounts } from "./accounts.ts";
import entrepreneurship from "./opportunityData/entrepreneurship.json" with { type: "json" };
import internships from "./opportunityData/internships.json" with { type: "json" };
import jobs from "./opportunityData/jobs.json" with { type: "json" };
import { COORDINATES_BY_ADDRESS, LOCATIONS_BY_TOWN } from "./opportunityData/locations.ts";
import trainings from "./opportunityData/trainings.json" with { type: "json" };

// The adverts in opportunityData/ are model-written, and every organiser is fictional.

type Advert = (
  typeof jobs | typeof internships | typeof trainings | typeof entrepreneurship
)[number];

const ADVERTS_BY_TYPE: Record<OpportunityType, Advert[]> = {
  job: jobs,
  internship: internships,
  training: trainings,
  entrepreneurship,
};

const HOW_TO_APPLY_BY_TYPE = {
  job: {
    howToApplyFr:
      "Appelez pour prendre rendez-vous, ou déposez votre CV et une copie de votre pièce d’identité sur place, du lundi au vendredi.",
    howToApplyEn:
      "Call for an appointment, or hand in your CV and a copy of your ID in person, Monday to Friday.",
  },
  internship: {
    howToApplyFr:
      "Envoyez par e-mail votre CV et quelques lignes sur ce que vous voulez apprendre.",
    howToApplyEn: "E-mail your CV and a few lines about what you want to learn.",
  },
  training: {
    howToApplyFr:
      "Inscrivez-vous par téléphone ou à l’accueil du centre. L’inscription est gratuite.",
    howToApplyEn: "Enrol by phone or at the centre’s front desk. Enrolment is free.",
  },
  entrepreneurship: {
    howToApplyFr:
      "Décrivez votre projet en une page, sur le site ou sur papier. Un conseiller peut vous aider à l’écrire.",
    howToApplyEn:
      "Describe your project in one page, on the website or on paper. An advisor can help you write it.",
  },
};

function buildSeedOpportunity(now: Date, type: OpportunityType, advert: Advert): OpportunityRow {
  const { deadlineInDays, ageInDays, minEducation, status, ...fields } = advert;
  const location = LOCATIONS_BY_TOWN[advert.town];
  if (!location) throw new Error(`LOCATIONS_BY_TOWN has no entry for "${advert.town}".`);
  const domain = `${normaliseSearchText(advert.organiser).replaceAll(" ", "-")}.example`;
  return buildOpportunity(addMilliseconds(now, -ageInDays * DAY_MS), {
    ...fields,
    ...location,
    ...COORDINATES_BY_ADDRESS[advert.address],
    ...HOW_TO_APPLY_BY_TYPE[type],
    type,
    status: opportunityStatusSchema.parse(status),
    minEducation: minEducation === null ? null : educationLevelSchema.parse(minEducation),
    deadline:
      deadlineInDays === null ? null : getDoualaDate(addMilliseconds(now, deadlineInDays * DAY_MS)),
    contactPhone: type === "internship" ? null : "+237670000099",
    contactEmail: `contact@${domain}`,
    contactUrl: type === "entrepreneurship" ? `https://${domain}` : null,
  });
}

/** Deadlines and creation times are relative to `now`. */
export function buildSeedOpportunities(now: Date): OpportunityRow[] {
  return OPPORTUNITY_TYPES.flatMap((type) =>
    ADVERTS_BY_TYPE[type].map((advert) => buildSeedOpportunity(now, type, advert)),
  );
}

export async function seedOpportunities(
  { database, clock }: AppContext,
  { coordinator }: SeedAccounts,
): Promise<void> {
  const rows = buildSeedOpportunities(clock.now());
  await database
    .insert(opportunities)
    .values(rows.map((row) => ({ ...row, createdBy: coordinator.id })));
  await incrementOpportunitySetVersion(database);
}
