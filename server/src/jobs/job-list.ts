import { alertJobs } from '../features/alerts/jobs.ts';
import { authJobs } from '../features/auth/jobs.ts';
import { checkInJobs } from '../features/check-ins/jobs.ts';
import { forecastJobs } from '../features/forecasts/jobs.ts';
import { learningJobs } from '../features/learning/jobs.ts';
import { summaryJobs } from '../features/summaries/jobs.ts';
import { terrainJobs } from '../features/terrain/jobs.ts';
import type { Job } from './job.ts';

export const jobs: Job[] = [
  ...forecastJobs,
  ...summaryJobs,
  ...alertJobs,
  ...learningJobs,
  ...terrainJobs,
  ...checkInJobs,
  ...authJobs,
];
