import { dropWhile } from 'es-toolkit';

import { normalizeDegrees } from '../angles.ts';
import type { Grade, Language, Sport } from '../enums.ts';
import type { GradedDay } from '../forecast/engine.ts';
import type { ExclusionReason, ShoreAngle, WarningType } from '../forecast/enums.ts';
import { rankWindows } from '../forecast/windows.ts';
import { getLocalHour, type TimeRange } from '../local-time.ts';

/** A time range belongs to the first period that contains it. */
const DAY_PERIODS = [
  { name: 'early_hours', startHour: 0, endHour: 6 },
  { name: 'early_morning', startHour: 0, endHour: 9 },
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'midday', startHour: 10, endHour: 14 },
  { name: 'evening', startHour: 17, endHour: 24 },
  { name: 'afternoon', startHour: 12, endHour: 19 },
  { name: 'from_afternoon', startHour: 14, endHour: 24 },
  { name: 'from_midday', startHour: 11, endHour: 24 },
  { name: 'until_afternoon', startHour: 0, endHour: 15 },
] as const;
export type DayPeriod = (typeof DAY_PERIODS)[number]['name'] | 'all_day' | 'intermittent';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export type NoWindowReason = ExclusionReason | 'windows_ended';

export interface WindowFacts {
  period: DayPeriod;
  grade: Grade;
  isSafe: boolean;
  /** False when the tide is outside the usable range for the whole window. */
  isTideUsable: boolean;
  isSteady: boolean;
  compassPoint: CompassPoint | null;
  shoreAngle: ShoreAngle | null;
}

/**
 * All that a summary may state. It holds no numbers, so the text suits every unit and clock format,
 * and a small change of the forecast needs no new text.
 */
export interface SummaryFacts {
  /** The windows that have not ended, best first. */
  windows: WindowFacts[];
  noWindowReason: NoWindowReason | null;
  warnings: { type: WarningType; period: DayPeriod }[];
}

/** `spotName` comes from the catalogue. No text that a user wrote may enter a prompt. */
export interface SummarySubject {
  spotName: string;
  sport: Sport;
  language: Language;
  facts: SummaryFacts;
}

function classifyPeriod(ranges: readonly TimeRange[], timeZone: string): DayPeriod {
  const firstHour = getLocalHour(Math.min(...ranges.map(({ startMs }) => startMs)), timeZone);
  const lastHour = getLocalHour(Math.max(...ranges.map(({ endMs }) => endMs)) - 1, timeZone);
  const period = DAY_PERIODS.find(
    ({ startHour, endHour }) => firstHour >= startHour && lastHour < endHour,
  );
  return period?.name ?? (ranges.length > 1 ? 'intermittent' : 'all_day');
}

function getCompassPoint(dirDeg: number | null): CompassPoint | null {
  if (dirDeg === null) return null;
  const pointWidthDeg = 360 / COMPASS_POINTS.length;
  return (
    COMPASS_POINTS[Math.floor(normalizeDegrees(dirDeg + pointWidthDeg / 2) / pointWidthDeg)] ?? null
  );
}

export function isWindowRideable({ isSafe, isTideUsable }: WindowFacts): boolean {
  return isSafe && isTideUsable;
}

export function extractSummaryFacts(day: GradedDay, timeZone: string, nowMs: number): SummaryFacts {
  const remainingWindows = dropWhile(day.windows, ({ endMs }) => endMs <= nowMs);
  return {
    windows: rankWindows(remainingWindows).map((window) => ({
      period: classifyPeriod([window], timeZone),
      grade: window.grade,
      isSafe: window.isSafe,
      isTideUsable: window.tideFit !== 0,
      isSteady: window.isSteady,
      compassPoint: getCompassPoint(window.dirDeg),
      shoreAngle: window.shoreAngle,
    })),
    noWindowReason:
      remainingWindows.length > 0 ? null : (day.overview.noWindowReason ?? 'windows_ended'),
    warnings: day.overview.warningTypes.map((type) => {
      const warnings = day.warnings.filter((warning) => warning.type === type);
      return { type, period: classifyPeriod(warnings, timeZone) };
    }),
  };
}
