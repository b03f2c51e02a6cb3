import { parseDecimalInput } from '../format/decimal-input';
import { convertFromKnots, convertToKnots, type WindUnit } from '../format/units';

export const MAX_WIND_KT = 70;
export const MAX_GUST_KT = 100;
export const MAX_NOTE_LENGTH = 280;

/** A preset and at most one step come within a knot of every usual speed, or give its force. */
export const SPEED_PRESETS: Record<WindUnit, number[]> = {
  kt: [6, 9, 12, 15, 18, 21, 24, 27, 30, 33],
  kmh: [15, 20, 25, 30, 35, 40, 45, 50, 55, 60],
  ms: [3, 5, 6, 7, 8, 9, 10, 12, 14, 16],
  bft: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
};

export interface ReportDraft {
  unit: WindUnit;
  windText: string;
  gustText: string;
  dirDeg: number | null;
  note: string;
}

export interface ReportValues {
  windKt: number;
  gustKt: number | null;
  dirDeg: number | null;
  note: string;
}

export type SpeedError = 'missing' | 'notNumber' | 'notWhole' | 'outOfRange' | 'belowWind';

export interface ReportErrors {
  wind?: SpeedError;
  gust?: SpeedError;
  note?: 'tooLong';
}

/** The highest whole value in `unit` that does not exceed `maxKt`. */
export function getMaxSpeed(maxKt: number, unit: WindUnit): number {
  return Math.floor(convertFromKnots(maxKt, unit));
}

export function convertToReportedKnots(speed: number, unit: WindUnit): number {
  return Math.round(convertToKnots(speed, unit) * 10) / 10;
}

/** Returns the next whole value above or below `text`, which counts as 0 unless it is a number. */
export function stepWindText(text: string, step: 1 | -1, unit: WindUnit): string {
  const speed = parseDecimalInput(text) ?? 0;
  const nextSpeed = step > 0 ? Math.floor(speed) + 1 : Math.ceil(speed) - 1;
  return String(Math.min(Math.max(nextSpeed, 0), getMaxSpeed(MAX_WIND_KT, unit)));
}

function parseSpeedKt(text: string, unit: WindUnit, maxKt: number): number | SpeedError {
  if (text.trim() === '') return 'missing';
  const speed = parseDecimalInput(text);
  if (speed === null) return 'notNumber';
  if (speed < 0 || speed > getMaxSpeed(maxKt, unit)) return 'outOfRange';
  if (unit === 'bft' && !Number.isInteger(speed)) return 'notWhole';
  return convertToReportedKnots(speed, unit);
}

/** `values` is null when any field has an error. */
export function parseReportDraft({ unit, windText, gustText, dirDeg, note }: ReportDraft): {
  values: ReportValues | null;
  errors: ReportErrors;
} {
  const values: ReportValues = { windKt: 0, gustKt: null, dirDeg, note: note.trim() };
  const errors: ReportErrors = {};

  const windKt = parseSpeedKt(windText, unit, MAX_WIND_KT);
  if (typeof windKt === 'string') errors.wind = windKt;
  else values.windKt = windKt;

  if (gustText.trim() !== '') {
    const gustKt = parseSpeedKt(gustText, unit, MAX_GUST_KT);
    if (typeof gustKt === 'string') errors.gust = gustKt;
    else if (gustKt < values.windKt) errors.gust = 'belowWind';
    else values.gustKt = gustKt;
  }

  if (values.note.length > MAX_NOTE_LENGTH) errors.note = 'tooLong';
  return { values: Object.keys(errors).length === 0 ? values : null, errors };
}
