import type { Job } from '../../jobs/job.ts';
import { pruneForecastHistory } from './prune.ts';
import { refreshDueSpots } from './refresh.ts';

export const refreshForecastsJob: Job = {
  name: 'refresh-forecasts',
  schedule: '* * * * *',
  run: refreshDueSpots,
};

export const pruneForecastsJob: Job = {
  name: 'prune-forecasts',
  schedule: '40 3 * * *',
  run: pruneForecastHistory,
};

export const forecastJobs: Job[] = [refreshForecastsJob, pruneForecastsJob];
