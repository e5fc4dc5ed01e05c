import { randomUUID } from "node:crypto";
import { dropDatabasesWithPrefix } from "../../dev/database.ts";

/** Names the databases of this run, and returns the teardown that drops them. */
export default function setUpTestRun(project) {
  const databasePrefix = `sanaga_test_${randomUUID().slice(0, 8)}_`;
  project.provide("databasePrefix", databasePrefix);
  return () => dropDatabasesWithPrefix(databasePrefix);
}
