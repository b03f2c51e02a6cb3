import { meanBy } from 'es-toolkit';

import type { Grade, Sport } from '../enums.ts';
import type { ForecastHour } from './forecast-hour.ts';
import type { ForecastSite } from './forecast-site.ts';
import { classifyShoreAngle, computeShoreAngleDeg } from './shore.ts';
import { SPORT_PROFILES, type SportProfile } from './sport-profiles.ts';

export interface ScoringContext {
  sport: Sport;
  site: ForecastSite;
}

export interface WindowScore {
  score: number;
  grade: Grade;
  isSafe: boolean;
  isSteady: boolean;
}

const MAX_UNSAFE_SCORE = 39;
const MAX_STEADY_GUST_FACTOR = 1.45;

type Point = [x: number, y: number];

/** Linear between `points`, which ascend in x, and constant outside them. */
function interpolateLinearly(x: number, [firstPoint, ...points]: [Point, ...Point[]]): number {
  let [startX, startY] = firstPoint;
  if (x <= startX) return startY;
  for (const [endX, endY] of points) {
    if (x <= endX) return startY + ((endY - startY) * (x - startX)) / (endX - startX);
    [startX, startY] = [endX, endY];
  }
  return startY;
}

function computeStrength(windKt: number, profile: SportProfile): number {
  return interpolateLinearly(windKt, [
    [profile.thresholdKt, 0.4],
    // The last knot is steep, so that only a wind at the plateau is epic.
    [profile.plateauStartKt - 1, 0.8],
    [profile.plateauStartKt, 1],
    [profile.plateauEndKt, 1],
    [profile.unsafeWindKt, 0.4],
  ]);
}

function computeSteadiness(gustFactor: number): number {
  return interpolateLinearly(gustFactor, [
    [1.2, 1],
    [1.6, 0.65],
  ]);
}

/** Lowers the score before a gust reaches the limit that caps it. */
function computeGustMargin(maxGustKt: number, { unsafeGustKt }: SportProfile): number {
  return interpolateLinearly(maxGustKt, [
    [unsafeGustKt - 10, 1],
    [unsafeGustKt, 0.5],
  ]);
}

/** A lake has no shore break and a shore on every side, so every direction suits it. */
function computeDirectionSuitability(dirDeg: number | null, site: ForecastSite): number {
  if (dirDeg === null || site.waterType === 'lake') return 1;
  return interpolateLinearly(computeShoreAngleDeg(dirDeg, site), [
    [0, 0.9],
    [45, 1],
    [100, 1],
    [135, 0.7],
  ]);
}

function isHourUnsafe(hour: ForecastHour, { sport, site }: ScoringContext): boolean {
  const { unsafeWindKt, unsafeGustKt } = SPORT_PROFILES[sport];
  return (
    hour.hasThunderstorm ||
    hour.windKt >= unsafeWindKt ||
    hour.gustKt >= unsafeGustKt ||
    (site.waterType === 'sea' && classifyShoreAngle(hour.dirDeg, site) === 'offshore')
  );
}

export function convertScoreToGrade(score: number): Grade {
  if (score >= 85) return 'epic';
  if (score >= 65) return 'great';
  return score >= 40 ? 'good' : 'fair';
}

export function scoreWindow(hours: readonly ForecastHour[], context: ScoringContext): WindowScore {
  const meanAdjWindKt = meanBy(hours, ({ adjWindKt }) => adjWindKt);
  const gustFactor = meanBy(hours, ({ gustKt, windKt }) => gustKt / windKt);
  const maxGustKt = Math.max(...hours.map(({ gustKt }) => gustKt));
  const profile = SPORT_PROFILES[context.sport];
  const quality =
    computeStrength(meanAdjWindKt, profile) *
    computeSteadiness(gustFactor) *
    computeGustMargin(maxGustKt, profile) *
    meanBy(hours, ({ dirDeg }) => computeDirectionSuitability(dirDeg, context.site));

  const isSafe = !hours.some((hour) => isHourUnsafe(hour, context));
  const score = Math.min(Math.round(100 * quality), isSafe ? 100 : MAX_UNSAFE_SCORE);
  const isSteady = gustFactor <= MAX_STEADY_GUST_FACTOR;
  return { score, grade: convertScoreToGrade(score), isSafe, isSteady };
}
