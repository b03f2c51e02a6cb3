import { MINUTE_MS } from '@/domain/time/time';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean; isUserScoped?: boolean };
  }
}

/** Spread one into a query's options. A query without a policy is public and kept in memory only. */
export const CACHE_POLICIES = {
  /** Written to disk and restored at launch. It stays in memory, so it can be shown offline. */
  persisted: { gcTime: Infinity, meta: { isPersisted: true } },
  /** Discarded when the user signs in or out. */
  user: { meta: { isUserScoped: true } },
  persistedUser: { gcTime: Infinity, meta: { isPersisted: true, isUserScoped: true } },
};

/** For responses that contain forecasts, which the server recomputes hourly. */
export const FORECAST_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
