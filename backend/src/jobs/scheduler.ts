import { Cron } from "croner";
import type { AppContext } from "../context.ts";

/** Every server process runs every job, so `run` must have its effect once when called concurrently. */
export interface Job {
  name: string;
  cronPattern: string;
  run(context: AppContext): Promise<void>;
}

/** Runs each job at start-up, to catch up after downtime, and then on its schedule. Returns the stop function. */
export function scheduleJobs(context: AppContext, jobs: Job[]): () => void {
  const schedules = jobs.map((job) => {
    const logFailure = (error: unknown): void =>
      context.logger.error({ err: error, job: job.name }, "Job failed");
    return new Cron(job.cronPattern, { protect: true, catch: logFailure }, () => job.run(context));
  });
  for (const schedule of schedules) void schedule.trigger();
  return () => schedules.forEach((schedule) => schedule.stop());
}
