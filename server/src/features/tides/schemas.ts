import { z } from 'zod';

/** Chart datum is near the lowest tide, and no covered coast has a range above 6 m. */
const tideHeightSchema = z.number().min(-1).max(6).nullable();

const tideRangeShape = {
  minM: tideHeightSchema.describe('Lowest usable height above chart datum; null is no limit'),
  maxM: tideHeightSchema.describe('Highest usable height above chart datum; null is no limit'),
};

export const tideRangeSchema = z
  .object(tideRangeShape)
  .refine(({ minM, maxM }) => minM === null || maxM === null || minM < maxM, {
    path: ['maxM'],
    error: 'maxM must be greater than minM',
  })
  .meta({ id: 'TideRange' });

export const usableTideRangeSchema = z
  .object({
    ...tideRangeShape,
    isEstimate: z.boolean().describe('True for the catalogue estimate, false after a user edit'),
  })
  .meta({ id: 'UsableTideRange' });
export type UsableTideRange = z.infer<typeof usableTideRangeSchema>;

export const tideStationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    chartDatum: z.string().describe('Level that heights refer to, such as LAT'),
    credit: z.string(),
    license: z.string(),
    url: z.url(),
  })
  .meta({ id: 'TideStation' });
