import type { AppContext } from "../../src/context.ts";
import { users } from "../../src/db/tables/users.ts";
import { seedAccounts, type SeedAccounts } from "./accounts.ts";
import { seedApplications } from "./applications.ts";
import { seedDeletions } from "./deletions.ts";
import { seedOpportunities } from "./opportunities.ts";
import { seedPhotos } from "./photos.ts";
import { seedQuestionnaires } from "./questionnaires.ts";
import { seedRequests } from "./requests.ts";

export async function seedDatabase(context: AppContext): Promise<SeedAccounts> {
  const accounts = await seedAccounts(context);
  await seedOpportunities(context, accounts);
  await seedApplications(context, accounts);
  await seedQuestionnaires(context, accounts);
  await seedRequests(context, accounts);
  await seedPhotos(context, accounts);
  await seedDeletions(context);
  return accounts;
}

export async function seedDatabaseOnce(context: AppContext): Promise<void> {
  const userCount = await context.database.$count(users);
  if (userCount === 0) await seedDatabase(context);
}
