import { authJobs } from "../modules/auth/jobs.ts";
import { photoJobs } from "../modules/photos/jobs.ts";
import { requestJobs } from "../modules/requests/jobs.ts";
import { realtimeJobs } from "../realtime/jobs.ts";
import type { Job } from "./scheduler.ts";

export const jobs: Job[] = [...authJobs, ...photoJobs, ...requestJobs, ...realtimeJobs];
