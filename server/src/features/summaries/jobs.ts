import type { Job } from '../../jobs/job.ts';
import { replaceExpiredSummaries } from './expiry.ts';
import { generatePendingSummaries } from './generation.ts';

export const generateSummariesJob: Job = {
  name: 'generate-summaries',
  schedule: '* * * * *',
  run: generatePendingSummaries,
};

/** Windows end on the hour. */
export const expireSummariesJob: Job = {
  name: 'expire-summaries',
  schedule: '0 * * * *',
  run: replaceExpiredSummaries,
};

export const summaryJobs: Job[] = [expireSummariesJob, generateSummariesJob];
