import { z } from 'zod';

import {
  CONFIDENCE_LEVELS,
  EXCLUSION_REASONS,
  SHORE_ANGLES,
  SKY_TYPES,
  WARNING_TYPES,
} from '../../domain/forecast/enums.ts';
import {
  allowNull,
  gradeSchema,
  isoTimeSchema,
  languageSchema,
  localDateSchema,
  sportSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { modelMixSchema, spotSchema, variantIdSchema } from '../spots/schemas.ts';
import { tideStationSchema, usableTideRangeSchema } from '../tides/schemas.ts';

const skyTypeSchema = z.enum(SKY_TYPES).meta({ id: 'SkyType' });
const exclusionReasonSchema = z.enum(EXCLUSION_REASONS).meta({ id: 'ExclusionReason' });
const warningTypeSchema = z.enum(WARNING_TYPES).meta({ id: 'WarningType' });

export const weatherSourceSchema = z
  .object({
    name: z.string(),
    url: z.string().nullable(),
    license: z.object({ name: z.string(), url: z.string() }).nullable(),
  })
  .meta({ id: 'WeatherSource' });

const forecastHourSchema = z
  .object({
    time: isoTimeSchema,
    windKt: z.number(),
    gustKt: z.number().meta({ description: 'Before terrain, like windKt.' }),
    dirDeg: z.int().nullable(),
    tempC: z.number().nullable(),
    adjWindKt: z.number(),
    tideM: z.number().nullable(),
    exclusionReason: allowNull(exclusionReasonSchema),
  })
  .meta({ id: 'ForecastHour' });

export const sessionWindowSchema = z
  .object({
    spotId: uuidSchema,
    sport: sportSchema,
    date: localDateSchema,
    start: isoTimeSchema,
    end: isoTimeSchema,
    grade: gradeSchema,
    score: z.int().min(0).max(100),
    isSafe: z.boolean(),
    minWindKt: z.number(),
    maxWindKt: z.number(),
    maxGustKt: z.number(),
    dirDeg: z.int().nullable(),
    shoreAngle: allowNull(z.enum(SHORE_ANGLES).meta({ id: 'ShoreAngle' })),
    isSteady: z.boolean(),
    sky: allowNull(skyTypeSchema),
    tideFit: z.number().nullable().meta({
      description: 'Share of the window inside the usable tide range; null without a range.',
    }),
  })
  .meta({ id: 'SessionWindow' });
export type SessionWindow = z.infer<typeof sessionWindowSchema>;

export const forecastDaySchema = z
  .object({
    date: localDateSchema,
    bestGrade: allowNull(gradeSchema),
    isUnsafe: z.boolean().meta({ description: 'The day has windows, and none is safe.' }),
    noWindowReason: allowNull(exclusionReasonSchema),
    peakWindKt: z.number().nullable().meta({ description: 'Highest adjWindKt in daylight.' }),
    maxTempC: z.number().nullable(),
    sky: allowNull(skyTypeSchema),
    confidence: z.enum(CONFIDENCE_LEVELS).meta({ id: 'ConfidenceLevel' }),
    warningTypes: z.array(warningTypeSchema),
  })
  .meta({ id: 'ForecastDay' });
export type ForecastDay = z.infer<typeof forecastDaySchema>;

const warningSchema = z
  .object({
    date: localDateSchema,
    type: warningTypeSchema,
    start: isoTimeSchema,
    end: isoTimeSchema,
    peakKt: z.number().nullable().meta({
      description: 'Highest gust for strong_gusts, highest wind for rapid_rise, otherwise null.',
    }),
  })
  .meta({ id: 'ForecastWarning' });

const summarySchema = z
  .object({
    spotId: uuidSchema,
    date: localDateSchema,
    sport: sportSchema,
    text: z.string(),
    warning: z.string().nullable(),
    generatedAt: isoTimeSchema,
    source: z.enum(['ai', 'rules']),
  })
  .meta({ id: 'AiSummary' });

const learningSchema = z
  .object({
    reportCount: z.int(),
    requiredReportCount: z.int().meta({ description: 'Reports that end the estimating status.' }),
    stationHourCount: z.int(),
    meanCorrectionKt: z.number().meta({ description: "Mean over this forecast's daylight hours." }),
    peakCorrectionKt: z.number().meta({ description: 'Signed value of the largest magnitude.' }),
    accuracy: z.object({ maeKt: z.number(), blendMaeKt: z.number() }).nullable().meta({
      description: 'Mean absolute error on days left out of the fit; null with too few reports.',
    }),
  })
  .meta({ id: 'ForecastLearning' });

const terrainSchema = z
  .object({ factors: z.array(z.number()), hasLandCover: z.boolean() })
  .meta({ id: 'SpotTerrain', description: 'One factor per 10° sector, clockwise from north.' });

const tideSchema = z
  .object({
    station: tideStationSchema,
    usableRange: allowNull(usableTideRangeSchema),
    extremes: z.array(
      z.object({ time: isoTimeSchema, type: z.enum(['high', 'low']), heightM: z.number() }),
    ),
  })
  .meta({ id: 'ForecastTide' });

export const spotForecastSchema = z
  .object({
    spot: spotSchema,
    sport: sportSchema,
    thresholdKt: z.number(),
    updatedAt: isoTimeSchema.nullable().meta({
      description: 'When the weather was fetched. Null, with empty lists, until the first refresh.',
    }),
    hours: z.array(forecastHourSchema),
    days: z.array(forecastDaySchema),
    windows: z.array(sessionWindowSchema),
    warnings: z.array(warningSchema),
    summaries: z.array(summarySchema),
    variantId: variantIdSchema,
    modelMix: modelMixSchema,
    modelNames: z.record(z.string(), z.string()),
    learning: learningSchema,
    terrain: allowNull(terrainSchema),
    tide: allowNull(tideSchema),
    source: weatherSourceSchema,
  })
  .meta({ id: 'SpotForecast' });
export type SpotForecast = z.infer<typeof spotForecastSchema>;

export const forecastQuerySchema = z.object({
  sport: sportSchema,
  language: languageSchema.default('en'),
});
