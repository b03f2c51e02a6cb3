import { z } from 'zod';

import { SPOT_STATUSES, VARIANT_IDS, WATER_TYPES } from '../../domain/enums.ts';
import { createQueryNumberSchema, timestampSchema, uuidSchema } from '../../http/schemas.ts';

export const DEFAULT_SPOT_LIMIT = 50;

const spotStatusSchema = z.enum(SPOT_STATUSES).meta({ id: 'SpotStatus' });
export const variantIdSchema = z.enum(VARIANT_IDS).meta({ id: 'VariantId' });
export const modelMixSchema = z
  .record(z.string(), z.number())
  .meta({ id: 'ModelMix', description: 'Weight by model id. Empty means equal weights.' });

export const spotSchema = z
  .object({
    id: uuidSchema,
    slug: z.string(),
    name: z.string(),
    country: z.string().meta({ description: 'ISO 3166-1 alpha-2 code.' }),
    region: z.string(),
    regionTranslations: z.object({ de: z.string().optional() }),
    timeZone: z.string(),
    lat: z.number(),
    lon: z.number(),
    seawardBearingDeg: z.int(),
    waterType: z.enum(WATER_TYPES).meta({ id: 'WaterType' }),
    thermal: z.boolean(),
    isTidal: z.boolean(),
    status: spotStatusSchema,
    modelMix: modelMixSchema,
    variantId: variantIdSchema,
    addedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Spot' });
export type Spot = z.infer<typeof spotSchema>;

export const spotListSchema = z.object({ spots: z.array(spotSchema) }).meta({ id: 'SpotList' });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const latitudeBoundSchema = createQueryNumberSchema(latitudeSchema).optional();
const longitudeBoundSchema = createQueryNumberSchema(longitudeSchema).optional();

export const spotSearchSchema = z
  .object({
    query: z.string().trim().max(100).optional(),
    country: z.string().trim().length(2).toUpperCase().optional(),
    status: spotStatusSchema.optional(),
    south: latitudeBoundSchema,
    west: longitudeBoundSchema,
    north: latitudeBoundSchema,
    east: longitudeBoundSchema,
    sort: z.enum(['relevance', 'popular']).optional().meta({
      description:
        '`relevance`, the default, starts with name matches; `popular` with the most followed.',
    }),
    limit: createQueryNumberSchema(z.int().min(1).max(500))
      .optional()
      .meta({
        description: `Defaults to ${DEFAULT_SPOT_LIMIT}.`,
      }),
  })
  .refine(
    ({ south, west, north, east }) =>
      [west, north, east].every((bound) => (bound === undefined) === (south === undefined)),
    'south, west, north and east must be given together',
  )
  .refine(({ south = -90, north = 90 }) => south <= north, 'south must not exceed north');
export type SpotSearch = z.infer<typeof spotSearchSchema>;
