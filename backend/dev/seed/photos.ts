import type { AppContext } from "../../src/context.ts";
import { findOpenRequests } from "../../src/modules/requests/repository.ts";
import { createPhoto } from "../photoFactories.ts";
import type { SeedAccounts } from "./accounts.ts";

export async function seedPhotos(
  context: AppContext,
  { establishedBeneficiary }: SeedAccounts,
): Promise<void> {
  await createPhoto(context, establishedBeneficiary, null, "portrait");
  const [request] = await findOpenRequests(context.database, establishedBeneficiary.id);
  if (!request) return;
  await createPhoto(context, establishedBeneficiary, request.id, "letter");
  await createPhoto(context, establishedBeneficiary, request.id, "house");
}
