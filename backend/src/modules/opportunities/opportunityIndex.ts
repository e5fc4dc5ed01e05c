import type { Dependencies } from "../../context.ts";
import { getToday } from "../../domain/calendar.ts";
import { loadIndexContent, type IndexContent, type OpportunityGroups } from "./indexContent.ts";
import type { IndexedOpportunity } from "./indexedOpportunity.ts";
import { getOpportunitySetVersion } from "./repository.ts";

export interface OpportunityIndex {
  /** Newest first. All requests share the array until an opportunity or the date changes. */
  getOpenOpportunities(): Promise<readonly IndexedOpportunity[]>;
  getOpportunitiesByWord(): Promise<OpportunityGroups>;
  getTrainingsBySkillKey(): Promise<OpportunityGroups>;
}

interface Snapshot {
  version: number;
  today: string;
  /** A promise, so that concurrent requests wait for one load. */
  content: Promise<IndexContent>;
}

/** Every call reads the version row, so a write by another server process is visible at once. */
export function createOpportunityIndex({ database, clock }: Dependencies): OpportunityIndex {
  let snapshot: Snapshot | null = null;
  let previousOpportunities: IndexedOpportunity[] = [];

  async function loadContent(today: string): Promise<IndexContent> {
    try {
      const content = await loadIndexContent(database, today, previousOpportunities);
      previousOpportunities = content.opportunities;
      return content;
    } catch (error) {
      // Otherwise the rejected promise would be served until the version changes.
      snapshot = null;
      throw error;
    }
  }

  async function getCurrentContent(): Promise<IndexContent> {
    // Read before the rows, so that the rows are never older than the recorded version.
    const version = await getOpportunitySetVersion(database);
    const today = getToday(clock);
    if (snapshot?.version !== version || snapshot.today !== today)
      snapshot = { version, today, content: loadContent(today) };
    return snapshot.content;
  }

  return {
    getOpenOpportunities: async () => (await getCurrentContent()).opportunities,
    getOpportunitiesByWord: async () => (await getCurrentContent()).opportunitiesByWord,
    getTrainingsBySkillKey: async () => (await getCurrentContent()).trainingsBySkillKey,
  };
}
