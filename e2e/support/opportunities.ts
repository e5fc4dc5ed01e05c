import { createOpportunity } from "../../backend/dev/factories.ts";
import { buildSeedOpportunities } from "../../backend/dev/seed/opportunities.ts";
import { getButton } from "./controls.ts";
import { expect } from "./fixtures.ts";

export const YAOUNDE = { region: "centre", town: "Yaoundé", lat: 3.848, lng: 11.502 };

export async function insertSeedOpportunities({ context }) {
  for (const row of buildSeedOpportunities(context.clock.now()))
    await createOpportunity(context, row);
}

export function getCard(page, title) {
  return getButton(page, new RegExp(`^${title},`));
}

/** Compares positions, because a virtualised list does not keep its rows in document order. */
export async function expectCardAbove(page, upperTitle, lowerTitle) {
  await expect(async () => {
    const upperBox = await getCard(page, upperTitle).boundingBox();
    const lowerBox = await getCard(page, lowerTitle).boundingBox();
    expect(upperBox.y).toBeLessThan(lowerBox.y);
  }).toPass({ timeout: 15_000 });
}
