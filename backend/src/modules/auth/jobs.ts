import type { Job } from "../../jobs/scheduler.ts";
import { deleteExpiredCredentials } from "./repository.ts";

export const authJobs: Job[] = [
  {
    name: "purge-expired-credentials",
    cronPattern: "17 * * * *",
    run: ({ database, clock }) => deleteExpiredCredentials(database, clock.now()),
  },
];
