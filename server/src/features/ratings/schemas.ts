import { z } from 'zod';

import { allowNull, isoTimeSchema, sportSchema, storableYearCheck } from '../../http/schemas.ts';
import { sessionWindowSchema } from '../forecasts/schemas.ts';

const starsSchema = z.int().min(1).max(5);

export const windowRatingSchema = z
  .object({
    window: sessionWindowSchema,
    stars: starsSchema.nullable().meta({ description: "The caller's own rating." }),
  })
  .meta({ id: 'WindowRating' });
export type WindowRating = z.infer<typeof windowRatingSchema>;

export const ratingListQuerySchema = z.object({ sport: sportSchema });

export const ratingListSchema = z
  .object({
    ratings: z.array(windowRatingSchema).meta({ description: 'Newest first.' }),
    runningWindow: allowNull(sessionWindowSchema).meta({
      description: 'The window that has started and can be rated once it ends.',
    }),
  })
  .meta({ id: 'RatingList' });
export type RatingList = z.infer<typeof ratingListSchema>;

export const newRatingSchema = z.object({
  sport: sportSchema,
  windowStart: isoTimeSchema.check(storableYearCheck),
  stars: starsSchema,
});
export type NewRating = z.infer<typeof newRatingSchema>;
