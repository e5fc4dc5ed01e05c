import { z } from "zod";
import type { AppContext } from "../../context.ts";
import { createPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { findDailyAccessEntries } from "./repository.ts";
import type { AccessLogEntry } from "./schemas.ts";

export async function listAccessLog(
  { database }: AppContext,
  beneficiaryId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AccessLogEntry>> {
  const beforeId = decodeCursor(cursor, z.int());
  const entries = await findDailyAccessEntries(database, beneficiaryId, {
    beforeId,
    limit: limit + 1,
  });
  return createPage(entries, limit, (entry) => entry.id);
}
