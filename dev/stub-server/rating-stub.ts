import type { Sport } from '@/domain/account/sport';
import { addDays } from '@/domain/time/local-time';
import { DAY_MS, getEpochMs } from '@/domain/time/time';
import type { ApiSchemas } from '@/services/api/api-client';

import { findUser, requireUser, StubError, type CoreState } from './core';
import type { ForecastState } from './forecast-stub';
import type { FeatureStub } from './handlers';

type SessionWindow = ApiSchemas['SessionWindow'];

export interface RatingState {
  readonly starsByRatingKey: Map<string, number>;
}

function getRatingKey(userId: string | undefined, { spotId, sport, start }: SessionWindow): string {
  return JSON.stringify([userId, spotId, sport, start]);
}

function hasPassed(time: string): boolean {
  return getEpochMs(time) <= Date.now();
}

function moveToPreviousDay(window: SessionWindow): SessionWindow {
  const subtractDay = (time: string): string => new Date(getEpochMs(time) - DAY_MS).toISOString();
  const { date, start, end } = window;
  return { ...window, date: addDays(date, -1), start: subtractDay(start), end: subtractDay(end) };
}

export function createRatingStub(
  core: CoreState,
  { getForecast }: ForecastState,
): FeatureStub<RatingState> {
  const starsByRatingKey = new Map<string, number>();

  /** Newest first. The previous day repeats the forecast's first window. */
  function listStartedWindows(spotId: string, sport: Sport): SessionWindow[] {
    const windows = getForecast(spotId, sport).windows.slice(0, 1);
    return [...windows, ...windows.map(moveToPreviousDay)].filter(({ start }) => hasPassed(start));
  }

  return {
    state: { starsByRatingKey },
    handlers: {
      listRatings(request) {
        const userId = findUser(core, request)?.id;
        const windows = listStartedWindows(request.params.id, request.query.sport as Sport);
        const getStars = (window: SessionWindow): number | null =>
          starsByRatingKey.get(getRatingKey(userId, window)) ?? null;
        return {
          ratings: windows
            .filter(({ end }) => hasPassed(end))
            .map((window) => ({ window, stars: getStars(window) })),
          runningWindow: windows.find(({ end }) => !hasPassed(end)) ?? null,
        };
      },
      rateWindow(request) {
        const user = requireUser(core, request);
        const { sport, windowStart, stars } = request.body;
        const windows = listStartedWindows(request.params.id, sport);
        const window = windows.find(({ start }) => start === windowStart);
        if (!window) throw new StubError(404, 'window_not_found');
        starsByRatingKey.set(getRatingKey(user.id, window), stars);
        return { window, stars };
      },
    },
  };
}
