import { SPORT_THRESHOLDS_KT, type Sport } from '@/domain/account/sport';

import type { ApiSchemas } from '../api/api-client';

// After a change of sport, a cached response keeps its wind and loses its windows and grades.

type ForecastDay = ApiSchemas['ForecastDay'];
type SpotForecast = ApiSchemas['SpotForecast'];

export type FollowList = ApiSchemas['FollowList'] & { isUngraded: boolean };

function removeGrade(day: ForecastDay): ForecastDay {
  return { ...day, bestGrade: null, isUnsafe: false, noWindowReason: null };
}

/** The server gives every day either a grade or a reason. */
export function isDayUngraded({ bestGrade, noWindowReason }: ForecastDay): boolean {
  return bestGrade === null && noWindowReason === null;
}

export function selectFollowsForSport(
  list: ApiSchemas['FollowList'] & { sport: Sport },
  sport: Sport,
): FollowList {
  if (list.sport === sport) return { ...list, isUngraded: false };
  const follows = list.follows.map((follow) => ({ ...follow, days: follow.days.map(removeGrade) }));
  return { ...list, follows, promotedWindows: [], isUngraded: true };
}

export function selectForecastForSport(forecast: SpotForecast, sport: Sport): SpotForecast {
  if (forecast.sport === sport) return forecast;
  return {
    ...forecast,
    sport,
    thresholdKt: SPORT_THRESHOLDS_KT[sport],
    days: forecast.days.map(removeGrade),
    hours: forecast.hours.map((hour) => ({ ...hour, exclusionReason: null })),
    windows: [],
    summaries: [],
  };
}
