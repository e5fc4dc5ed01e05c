import type { Job } from "../../jobs/scheduler.ts";
import { closeExpiredRequests } from "./stateService.ts";

export const requestJobs: Job[] = [
  { name: "close-expired-requests", cronPattern: "7 * * * *", run: closeExpiredRequests },
];
