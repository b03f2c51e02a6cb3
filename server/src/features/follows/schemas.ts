import { z } from 'zod';

import { allowNull, gradeSchema, timestampSchema, uuidSchema } from '../../http/schemas.ts';
import {
  forecastDaySchema,
  sessionWindowSchema,
  weatherSourceSchema,
} from '../forecasts/schemas.ts';
import { spotSchema } from '../spots/schemas.ts';

const followSchema = z
  .object({
    spotId: uuidSchema,
    spot: spotSchema,
    alertMinGrade: allowNull(gradeSchema),
    isLocked: z.boolean().meta({
      description: 'Past the free limit after a sign-in merged follows. It has no days or alerts.',
    }),
    checkInCount: z.int(),
    updatedAt: timestampSchema.nullable().meta({ description: 'When the weather was fetched.' }),
    days: z.array(forecastDaySchema),
  })
  .meta({ id: 'Follow' });

export const followListSchema = z
  .object({
    follows: z.array(followSchema),
    promotedWindows: z.array(sessionWindowSchema).meta({
      description:
        'The best safe window first, then the best of those that end after it, and so on.',
    }),
    followLimit: z.int().nullable().meta({ description: 'Null for Pro.' }),
    source: weatherSourceSchema,
  })
  .meta({ id: 'FollowList' });
export type FollowList = z.infer<typeof followListSchema>;

export const followParamsSchema = z.object({ spotId: uuidSchema });

export const followOptionsSchema = z.object({
  alertMinGrade: allowNull(gradeSchema).optional().meta({
    description: 'A grade needs a signed-in user. Null turns alerts off; absent keeps the value.',
  }),
});
export type FollowOptions = z.infer<typeof followOptionsSchema>;
