import type { Job } from "../../jobs/scheduler.ts";

export const photoJobs: Job[] = [];
