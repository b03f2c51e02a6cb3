import { round, uniq } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { computeDistanceKm, KM_PER_LATITUDE_DEG } from '../../domain/distance.ts';
import { FORECAST_MAX_AGE_MS } from '../../domain/forecast/forecast-age.ts';
import { type Candidate, computeRankScore, rankCandidates } from '../../domain/recommendation.ts';
import { convertToSessionWindow, type StoredWindow } from '../forecasts/window-queries.ts';
import type { Spot } from '../spots/schemas.ts';
import { getUsableTideRanges } from '../tides/service.ts';
import { getTideStation } from '../tides/stations.ts';
import type { Outlook } from './queries.ts';
import { buildReason } from './reason.ts';
import type { Recommendation, RecommendationList, RecommendationQuery } from './schemas.ts';

export const MAX_RECOMMENDATION_COUNT = 20;

interface ForecastSpot {
  spot: Spot;
  distanceKm: number;
  outlook: Outlook;
}

interface Area {
  spotCount: number;
  /** The spots whose forecast has not expired. */
  forecastSpots: ForecastSpot[];
}

interface CandidateWindow extends Candidate, ForecastSpot {
  storedWindow: StoredWindow;
}

async function loadArea(
  { spotReplica, outlookReplicas }: Dependencies,
  query: RecommendationQuery,
  now: Date,
): Promise<Area> {
  const [spots, outlooks] = await Promise.all([
    spotReplica.loadSnapshot(),
    outlookReplicas[query.sport].loadSnapshot(),
  ]);
  const area: Area = { spotCount: 0, forecastSpots: [] };
  for (const { spot } of spots.rowsBySpotId.values()) {
    // The latitude alone excludes most spots, without trigonometry.
    if (Math.abs(spot.lat - query.lat) * KM_PER_LATITUDE_DEG > query.radiusKm) continue;
    const distanceKm = computeDistanceKm(query, spot);
    if (distanceKm > query.radiusKm) continue;
    area.spotCount++;
    const outlook = outlooks.rowsBySpotId.get(spot.id);
    if (outlook && now.getTime() - outlook.updatedAt.getTime() <= FORECAST_MAX_AGE_MS) {
      area.forecastSpots.push({ spot, distanceKm: round(distanceKm, 1), outlook });
    }
  }
  return area;
}

/** The safe windows of `date` that have not ended. */
function listCandidates({ forecastSpots }: Area, date: string, now: Date): CandidateWindow[] {
  const candidates: CandidateWindow[] = [];
  for (const { spot, distanceKm, outlook } of forecastSpots) {
    for (const storedWindow of outlook.safeWindowsByDate[date] ?? []) {
      const { spotId, score, endMs, usableEndMs } = storedWindow;
      if (endMs <= now.getTime()) continue;
      const tideFit = usableEndMs > now.getTime() ? storedWindow.tideFit : 0;
      candidates.push({ spotId, score, tideFit, distanceKm, spot, outlook, storedWindow });
    }
  }
  return candidates;
}

async function buildRecommendations(
  queryable: Queryable,
  candidates: CandidateWindow[],
  now: Date,
): Promise<Recommendation[]> {
  const tidalSpots = candidates.filter(({ tideFit }) => tideFit !== null).map(({ spot }) => spot);
  const tideRanges = await getUsableTideRanges(queryable, tidalSpots);

  return candidates.map((candidate) => {
    const { spot, storedWindow, distanceKm, outlook } = candidate;
    const window = convertToSessionWindow(storedWindow);
    const tide = { station: getTideStation(spot.slug), usableRange: tideRanges.get(spot.id) };
    return {
      spot,
      window,
      rankScore: round(computeRankScore(candidate), 1),
      distanceKm,
      reason: buildReason(storedWindow, tide, now),
      isEstimate: spot.status === 'catalogue' || spot.status === 'estimating',
      warningTypes: outlook.days.find(({ date }) => date === window.date)?.warningTypes ?? [],
      updatedAt: outlook.updatedAt,
    };
  });
}

function getEmptyReason({ spotCount, forecastSpots }: Area): RecommendationList['emptyReason'] {
  if (spotCount === 0) return 'no_spots';
  return forecastSpots.length === 0 ? 'no_forecast' : 'no_window';
}

/** Prefers the dates after `date` to those before it. */
function findNextRideableDate(area: Area, date: string, now: Date): string | null {
  const dates = uniq(
    area.forecastSpots.flatMap(({ outlook }) => Object.keys(outlook.safeWindowsByDate)),
  ).sort();
  const otherDates = [
    ...dates.filter((each) => each > date),
    ...dates.filter((each) => each < date),
  ];
  const isRideableDate = (otherDate: string): boolean =>
    listCandidates(area, otherDate, now).some(({ tideFit }) => tideFit !== 0);
  return otherDates.find(isRideableDate) ?? null;
}

export async function listRecommendations(
  dependencies: Dependencies,
  query: RecommendationQuery,
): Promise<RecommendationList> {
  const { database, clock, weather } = dependencies;
  const now = clock.getTime();
  const area = await loadArea(dependencies, query, now);
  const candidates = rankCandidates(listCandidates(area, query.date, now));
  const bestCandidates = candidates.slice(0, MAX_RECOMMENDATION_COUNT);
  const recommendations = await buildRecommendations(database, bestCandidates, now);
  const isRideable = recommendations.some(({ reason }) => reason.type !== 'tide_unusable');
  return {
    recommendations,
    emptyReason: recommendations.length > 0 ? null : getEmptyReason(area),
    nextRideableDate: isRideable ? null : findNextRideableDate(area, query.date, now),
    source: weather.source,
  };
}
