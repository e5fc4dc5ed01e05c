import type { Dependencies } from "../../context.ts";
import { getToday } from "../../domain/calendar.ts";
import { loadIndexContent, type IndexContent } from "./indexContent.ts";
import type { IndexedOpportunity } from "./indexedOpportunity.ts";
import { getOpportunitySetVersion } from "./repository.ts";

export interface OpportunityIndex {
  /** All requests share the content until an opportunity or the date changes. */
  getContent(): Promise<IndexContent>;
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
  let previousOpportunities: readonly IndexedOpportunity[] = [];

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

  async function getContent(): Promise<IndexContent> {
    // Read before the rows, so that the rows are never older than the recorded version.
    const version = await getOpportunitySetVersion(database);
    const today = getToday(clock);
    if (snapshot?.version !== version || snapshot.today !== today)
      snapshot = { version, today, content: loadContent(today) };
    return snapshot.content;
  }

  return { getContent };
}
