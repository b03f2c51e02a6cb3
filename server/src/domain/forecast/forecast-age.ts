import { HOUR_MS } from '../time.ts';

/** The app shows an older forecast as expired, so it is neither recommended nor alerted. */
export const FORECAST_MAX_AGE_MS = 48 * HOUR_MS;
