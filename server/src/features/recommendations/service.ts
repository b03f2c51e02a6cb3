import { orderBy, round } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { computeRankScore, rankCandidates } from '../../domain/recommendation.ts';
import { selectForecastOverviews } from '../forecasts/queries.ts';
import { selectSessionWindows } from '../forecasts/window-queries.ts';
import { selectSpotsByIds } from '../spots/queries.ts';
import { getUsableTideRanges } from '../tides/service.ts';
import { getTideStation } from '../tides/stations.ts';
import {
  type CandidateWindow,
  selectAreaCoverage,
  selectCandidateWindows,
  selectNextRideableDate,
} from './queries.ts';
import { buildReason } from './reason.ts';
import type { Recommendation, RecommendationList, RecommendationQuery } from './schemas.ts';

export const MAX_RECOMMENDATION_COUNT = 20;

async function loadRecommendations(
  queryable: Queryable,
  candidates: CandidateWindow[],
  { sport, date }: RecommendationQuery,
  now: Date,
): Promise<Recommendation[]> {
  const spotIds = candidates.map(({ spotId }) => spotId);
  const [spots, windows, overviews] = await Promise.all([
    selectSpotsByIds(queryable, spotIds),
    selectSessionWindows(queryable, { spotIds, sport, date, endsAfter: now }),
    selectForecastOverviews(queryable, spotIds, sport),
  ]);
  const tidalSpots = spots.filter(({ isTidal }) => isTidal);
  const tideRanges = await getUsableTideRanges(queryable, tidalSpots);

  const recommendations = candidates.flatMap(({ spotId, start, distanceKm }) => {
    const spot = spots.find(({ id }) => id === spotId);
    const overview = overviews.find((each) => each.spotId === spotId);
    const window = windows.find(
      (each) => each.spotId === spotId && each.start === start.toISOString(),
    );
    // A refresh between the two reads may have replaced the window.
    if (!spot || !overview || !window?.isSafe) return [];

    const tide = { station: getTideStation(spot.slug), usableRange: tideRanges.get(spotId) };
    const reason = buildReason(window, tide, now);
    return {
      spot,
      window,
      // The stored tide fit still includes a usable span that has passed.
      rankScore: reason.type === 'tide_unusable' ? 0 : round(computeRankScore(window), 1),
      distanceKm,
      reason,
      isEstimate: spot.status === 'catalogue' || spot.status === 'estimating',
      warningTypes: overview.days.find((day) => day.date === date)?.warningTypes ?? [],
      updatedAt: overview.updatedAt,
    };
  });
  return orderBy(recommendations, ['rankScore'], ['desc']);
}

async function findEmptyReason(
  queryable: Queryable,
  query: RecommendationQuery,
  now: Date,
): Promise<RecommendationList['emptyReason']> {
  const { spotCount, forecastCount } = await selectAreaCoverage(queryable, query, now);
  if (spotCount === 0) return 'no_spots';
  return forecastCount === 0 ? 'no_forecast' : 'no_window';
}

export async function listRecommendations(
  { database, clock, weather }: Dependencies,
  query: RecommendationQuery,
): Promise<RecommendationList> {
  const now = clock.getTime();
  const candidates = rankCandidates(await selectCandidateWindows(database, query, now));
  const bestCandidates = candidates.slice(0, MAX_RECOMMENDATION_COUNT);
  const recommendations = await loadRecommendations(database, bestCandidates, query, now);
  const isRideable = recommendations.some(({ reason }) => reason.type !== 'tide_unusable');
  const [emptyReason, nextRideableDate] = await Promise.all([
    recommendations.length > 0 ? null : findEmptyReason(database, query, now),
    isRideable ? null : selectNextRideableDate(database, query, now),
  ]);
  return { recommendations, emptyReason, nextRideableDate, source: weather.source };
}
