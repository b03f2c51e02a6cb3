import { Cron } from 'croner';

import type { Dependencies } from '../dependencies.ts';
import { type Job, runJobIfDue } from './job.ts';

/** Checks for due jobs now and then every minute. Returns a function that stops the checks. */
export function startScheduler(dependencies: Dependencies, jobs: Job[]): () => void {
  const startDueJobs = (): void => {
    for (const job of jobs) {
      dependencies.backgroundTasks.startTask(job.name, (signal) =>
        runJobIfDue(dependencies, job, signal),
      );
    }
  };
  startDueJobs();
  const timer = new Cron('* * * * *', startDueJobs);
  return () => timer.stop();
}
