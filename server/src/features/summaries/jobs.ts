import type { Job } from '../../jobs/job.ts';
import { generatePendingSummaries } from './generation.ts';

export const generateSummariesJob: Job = {
  name: 'generate-summaries',
  schedule: '* * * * *',
  run: generatePendingSummaries,
};

export const summaryJobs: Job[] = [generateSummariesJob];
