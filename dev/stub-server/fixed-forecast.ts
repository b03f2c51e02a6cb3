import { addDays, getLocalDate, getUtcOffsetMinutes } from '@/domain/time/local-time';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/time';
import type { ApiSchemas } from '@/services/api/api-client';

import type { Spot } from './spots';

export type SpotForecast = ApiSchemas['SpotForecast'];

interface FixedDay {
  /** The grade of the window from 13:00 to 17:00, or null for a day without one. */
  grade: ApiSchemas['Grade'] | null;
  score: number;
  windKt: number;
  gustKt: number;
  hasWarning?: boolean;
}

const FIXED_DAYS: FixedDay[] = [
  { grade: 'great', score: 72, windKt: 18, gustKt: 22 },
  { grade: 'good', score: 52, windKt: 16, gustKt: 20 },
  { grade: 'epic', score: 90, windKt: 24, gustKt: 32, hasWarning: true },
  { grade: 'great', score: 78, windKt: 20, gustKt: 25 },
  { grade: null, score: 0, windKt: 7, gustKt: 10 },
  { grade: null, score: 0, windKt: 9, gustKt: 12 },
  { grade: 'fair', score: 30, windKt: 14, gustKt: 22 },
];
const START_HOUR = 13;
const END_HOUR = 17;
const LIGHT_WIND = { windKt: 6, gustKt: 9 };
const DIRECTION_DEG = 200;
const HOURS_OF_DAY = Array.from({ length: 24 }, (_, hour) => hour);
const TIDE_HEIGHTS_M = [3.2, 3, 2.5, 1.8, 1.1, 0.6, 0.4, 0.6, 1.1, 1.8, 2.5, 3];

export const STUB_SOURCE = { name: 'Fixed sample data', url: null, license: null };

const TIDE_STATION = {
  id: 'sample',
  name: 'Sample station',
  lat: 54.1,
  lon: 8.9,
  chartDatum: 'LAT',
  credit: 'Fixed sample data',
  license: 'CC0',
  url: 'https://example.com/',
};

function listDays({
  timeZone,
}: Spot): (FixedDay & { date: string; getTime: (hour: number) => string })[] {
  return FIXED_DAYS.map((day, index) => {
    const date = addDays(getLocalDate(Date.now(), timeZone), index);
    const offsetMs = getUtcOffsetMinutes(`${date}T12:00:00Z`, timeZone) * MINUTE_MS;
    const getTime = (hour: number): string =>
      new Date(Date.parse(date) - offsetMs + hour * HOUR_MS).toISOString();
    return { ...day, date, getTime };
  });
}

/** The same week for every spot and sport, starting today. */
export function buildFixedForecast(
  spot: Spot,
  sport: ApiSchemas['Sport'],
  isAiFailing = false,
): SpotForecast {
  const days = listDays(spot);
  const updatedAt = new Date().toISOString();
  const summaryText = isAiFailing
    ? 'The wind is strongest in the afternoon.'
    : 'The breeze fills in after lunch and fades towards evening.';
  const warningText = 'Watch out for strong gusts.';

  return {
    spot,
    sport,
    thresholdKt: 14,
    updatedAt,
    hours: days.flatMap((day) =>
      HOURS_OF_DAY.map((hour) => {
        const isAfternoon = hour >= START_HOUR && hour < END_HOUR;
        const { windKt, gustKt } = isAfternoon ? day : LIGHT_WIND;
        return {
          time: day.getTime(hour),
          windKt,
          gustKt,
          adjWindKt: windKt,
          dirDeg: DIRECTION_DEG,
          tempC: 24,
          tideM: spot.isTidal ? (TIDE_HEIGHTS_M[hour % TIDE_HEIGHTS_M.length] ?? null) : null,
          exclusionReason: isAfternoon && day.grade ? null : 'too_light',
        };
      }),
    ),
    days: days.map(({ date, grade, windKt, hasWarning }) => ({
      date,
      bestGrade: grade,
      isUnsafe: false,
      noWindowReason: grade ? null : 'too_light',
      peakWindKt: windKt,
      maxTempC: 24,
      sky: 'clear',
      confidence: 'high',
      warningTypes: hasWarning ? ['strong_gusts'] : [],
    })),
    windows: days.flatMap(({ date, getTime, grade, score, windKt, gustKt }) =>
      grade === null
        ? []
        : {
            spotId: spot.id,
            sport,
            date,
            start: getTime(START_HOUR),
            end: getTime(END_HOUR),
            grade,
            score,
            isSafe: true,
            minWindKt: windKt,
            maxWindKt: windKt,
            maxGustKt: gustKt,
            dirDeg: DIRECTION_DEG,
            shoreAngle: 'side_onshore',
            isSteady: true,
            sky: 'clear',
            tideFit: spot.isTidal ? 0.6 : null,
          },
    ),
    warnings: days
      .filter(({ hasWarning }) => hasWarning)
      .map(({ date, getTime, gustKt }) => ({
        date,
        type: 'strong_gusts',
        start: getTime(START_HOUR),
        end: getTime(END_HOUR),
        peakKt: gustKt,
      })),
    summaries: days.map(({ date, hasWarning }) => ({
      spotId: spot.id,
      date,
      sport,
      text: hasWarning ? `${summaryText} ${warningText}` : summaryText,
      warning: hasWarning ? warningText : null,
      generatedAt: updatedAt,
      source: isAiFailing ? 'rules' : 'ai',
    })),
    variantId: spot.variantId,
    modelMix: spot.modelMix,
    modelNames: { dwd_icon_d2: 'ICON-D2', ecmwf_ifs: 'ECMWF IFS', ncep_gfs_global: 'GFS' },
    learning: {
      reportCount: spot.status === 'ready' ? 120 : 0,
      requiredReportCount: 20,
      stationHourCount: 0,
      meanCorrectionKt: 2,
      peakCorrectionKt: 6,
      accuracy: spot.status === 'ready' ? { maeKt: 2.1, blendMaeKt: 4.6 } : null,
    },
    terrain: null,
    tide: spot.isTidal
      ? {
          station: TIDE_STATION,
          usableRange: { minM: 1.5, maxM: null, isEstimate: true },
          extremes: days.flatMap(({ getTime }) => [
            { time: getTime(6), type: 'low', heightM: 0.4 },
            { time: getTime(12), type: 'high', heightM: 3.2 },
            { time: getTime(18), type: 'low', heightM: 0.4 },
          ]),
        }
      : null,
    source: STUB_SOURCE,
  };
}
