import { z } from 'zod';

import {
  createQueryNumberSchema,
  localDateSchema,
  sportSchema,
  storableYearCheck,
  timestampSchema,
} from '../../http/schemas.ts';
import {
  forecastDaySchema,
  sessionWindowSchema,
  weatherSourceSchema,
} from '../forecasts/schemas.ts';
import { latitudeSchema, longitudeSchema, spotSchema } from '../spots/schemas.ts';

const MAX_RADIUS_KM = 500;

export const recommendationQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
  radiusKm: createQueryNumberSchema(z.number().positive().max(MAX_RADIUS_KM)),
  date: localDateSchema.check(storableYearCheck),
  sport: sportSchema,
});
export type RecommendationQuery = z.infer<typeof recommendationQuerySchema>;

const reasonSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('wind'),
      isSteady: z.boolean(),
      shoreAngle: sessionWindowSchema.shape.shoreAngle,
    }),
    z.object({ type: z.literal('tide_usable') }),
    z.object({
      type: z.literal('tide_partial'),
      usableSpans: z.array(z.object({ start: timestampSchema, end: timestampSchema })),
    }),
    z.object({ type: z.literal('tide_unusable') }),
  ])
  .meta({ id: 'RecommendationReason' });
export type RecommendationReason = z.infer<typeof reasonSchema>;

const recommendationSchema = z
  .object({
    spot: spotSchema,
    window: sessionWindowSchema,
    rankScore: z.number().meta({ description: "The window's score times its tide fit." }),
    distanceKm: z.number().meta({ description: 'Great-circle distance from lat and lon.' }),
    reason: reasonSchema,
    isEstimate: z.boolean().meta({ description: 'The status is catalogue or estimating.' }),
    warningTypes: forecastDaySchema.shape.warningTypes,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Recommendation' });
export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommendationListSchema = z
  .object({
    recommendations: z.array(recommendationSchema).meta({ description: 'Best first.' }),
    emptyReason: z.enum(['no_spots', 'no_forecast', 'no_window']).nullable(),
    nextRideableDate: localDateSchema.nullable().meta({
      description: 'If nothing is rideable on date: the first later date that is, else the first.',
    }),
    source: weatherSourceSchema,
  })
  .meta({ id: 'RecommendationList' });
export type RecommendationList = z.infer<typeof recommendationListSchema>;
