import type { Database } from "../../db/connection.ts";
import { groupByKeys } from "../../domain/groupByKeys.ts";
import { partitionOpportunities, type Partition } from "../matching/partitions.ts";
import { createIndexedOpportunity, type IndexedOpportunity } from "./indexedOpportunity.ts";
import { listOpenOpportunityVersions, listSummariesByIds } from "./repository.ts";

/** Other requests are served between two batches. */
const LOAD_BATCH_SIZE = 500;

type OpportunityGroups = ReadonlyMap<string, IndexedOpportunity[]>;

export interface IndexContent {
  /** Newest first. */
  opportunities: readonly IndexedOpportunity[];
  partitions: Partition[];
  opportunitiesByWord: OpportunityGroups;
  trainingsBySkillKey: OpportunityGroups;
}

/** Reads only the rows that `previousOpportunities` lacks or holds in another version. */
async function loadOpenOpportunities(
  database: Database,
  today: string,
  previousOpportunities: readonly IndexedOpportunity[],
): Promise<IndexedOpportunity[]> {
  const opportunitiesById = new Map(
    previousOpportunities.map((opportunity) => [opportunity.id, opportunity]),
  );
  const openVersions = await listOpenOpportunityVersions(database, today);
  const outdatedIds = openVersions
    .filter(({ id, version }) => opportunitiesById.get(id)?.version !== version)
    .map(({ id }) => id);
  while (outdatedIds.length > 0) {
    const rows = await listSummariesByIds(database, outdatedIds.splice(0, LOAD_BATCH_SIZE));
    for (const row of rows) opportunitiesById.set(row.id, createIndexedOpportunity(row));
  }
  return openVersions.flatMap(({ id }) => opportunitiesById.get(id) ?? []);
}

export async function loadIndexContent(
  database: Database,
  today: string,
  previousOpportunities: readonly IndexedOpportunity[],
): Promise<IndexContent> {
  const opportunities = await loadOpenOpportunities(database, today, previousOpportunities);
  const trainings = opportunities.filter(({ type }) => type === "training");
  return {
    opportunities,
    partitions: partitionOpportunities(opportunities),
    opportunitiesByWord: groupByKeys(opportunities, ({ searchWords }) => searchWords),
    trainingsBySkillKey: groupByKeys(trainings, ({ scoring }) => scoring.skillKeys),
  };
}
