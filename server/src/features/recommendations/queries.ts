import { type Queryable, selectRow, selectRows, type SqlFragment } from '../../db/database.ts';
import { convertToDegrees, convertToRadians } from '../../domain/angles.ts';
import { FORECAST_MAX_AGE_MS } from '../../domain/forecast/forecast-age.ts';
import type { Candidate } from '../../domain/recommendation.ts';
import { addMilliseconds } from '../../domain/time.ts';
import type { RecommendationQuery } from './schemas.ts';

const EARTH_RADIUS_KM = 6370;

export interface CandidateWindow extends Candidate {
  start: Date;
}

function buildDistanceKm({ lat, lon }: RecommendationQuery): SqlFragment {
  return {
    sql: 'ST_Distance_Sphere(POINT(spots.lon, spots.lat), POINT(?, ?)) / 1000',
    values: [lon, lat],
  };
}

/** The bounding box lets the index on the position skip most spots. */
function buildAreaCondition(query: RecommendationQuery): SqlFragment {
  const { lat, lon, radiusKm } = query;
  const latOffsetDeg = convertToDegrees(radiusKm / EARTH_RADIUS_KM);
  const polewardLat = Math.min(Math.abs(lat) + latOffsetDeg, 90);
  const lonOffsetDeg = latOffsetDeg / Math.cos(convertToRadians(polewardLat));
  const box = [lat - latOffsetDeg, lat + latOffsetDeg, lon - lonOffsetDeg, lon + lonOffsetDeg];
  const distance = buildDistanceKm(query);
  return {
    sql: `spots.lat BETWEEN ? AND ? AND spots.lon BETWEEN ? AND ? AND ${distance.sql} <= ?`,
    values: [...box, ...distance.values, radiusKm],
  };
}

/**
 * The area's safe windows that have not ended and whose forecast has not expired. STRAIGHT_JOIN
 * starts at the spots, so that the cost depends on the area and not on the catalogue. The
 * expired forecasts are few, so excluding them is faster than looking up each spot's forecast.
 */
function buildWindowSource(query: RecommendationQuery, now: Date): SqlFragment {
  const area = buildAreaCondition(query);
  return {
    sql: `FROM spots
      STRAIGHT_JOIN session_windows AS windows ON windows.spot_id = spots.id
      WHERE ${area.sql} AND windows.sport = ? AND windows.is_safe AND windows.end_time > ?
        AND spots.id NOT IN (SELECT spot_id FROM forecasts WHERE updated_at < ?)`,
    values: [...area.values, query.sport, now, addMilliseconds(now, -FORECAST_MAX_AGE_MS)],
  };
}

/** Selects only the columns that ranking needs. */
export function selectCandidateWindows(
  queryable: Queryable,
  query: RecommendationQuery,
  now: Date,
): Promise<CandidateWindow[]> {
  const distance = buildDistanceKm(query);
  const source = buildWindowSource(query, now);
  return selectRows(
    queryable,
    `SELECT spots.id AS spotId, windows.start_time AS start, windows.score,
       windows.tide_fit AS tideFit, ROUND(${distance.sql}, 1) AS distanceKm
     ${source.sql} AND windows.local_date = ?`,
    [...distance.values, ...source.values, query.date],
  );
}

/** Prefers the dates after `query.date` to those before it. */
export async function selectNextRideableDate(
  queryable: Queryable,
  query: RecommendationQuery,
  now: Date,
): Promise<string | null> {
  const source = buildWindowSource(query, now);
  const row = await selectRow<{ date: string }>(
    queryable,
    `SELECT windows.local_date AS date
     ${source.sql} AND windows.local_date <> ? AND COALESCE(windows.tide_fit, 1) > 0
     ORDER BY windows.local_date < ?, windows.local_date LIMIT 1`,
    [...source.values, query.date, query.date],
  );
  return row?.date ?? null;
}

interface AreaCoverage {
  spotCount: number;
  /** Forecasts that have not expired. */
  forecastCount: number;
}

export async function selectAreaCoverage(
  queryable: Queryable,
  query: RecommendationQuery,
  now: Date,
): Promise<AreaCoverage> {
  const area = buildAreaCondition(query);
  const coverage = await selectRow<AreaCoverage>(
    queryable,
    `SELECT COUNT(*) AS spotCount, COUNT(forecasts.spot_id) AS forecastCount FROM spots
     LEFT JOIN forecasts
       ON forecasts.spot_id = spots.id AND forecasts.sport = ? AND forecasts.updated_at >= ?
     WHERE ${area.sql}`,
    [query.sport, addMilliseconds(now, -FORECAST_MAX_AGE_MS), ...area.values],
  );
  return coverage ?? { spotCount: 0, forecastCount: 0 };
}
