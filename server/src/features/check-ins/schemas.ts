import { z } from 'zod';

import { allowNull, sportSchema, timestampSchema, uuidSchema } from '../../http/schemas.ts';

export const checkInRequestSchema = z.object({ spotId: uuidSchema, sport: sportSchema });
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkInSchema = z
  .object({
    id: uuidSchema,
    spotId: uuidSchema,
    spotName: z.string(),
    sport: sportSchema,
    startedAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'CheckIn' });
export type CheckIn = z.infer<typeof checkInSchema>;

export const currentCheckInSchema = z.object({ checkIn: allowNull(checkInSchema) });

export const occupancySchema = z
  .object({
    spotId: uuidSchema,
    checkInCount: z.int(),
    countsBySport: z.object({ windsurf: z.int(), kitesurf: z.int(), wingfoil: z.int() }),
    revision: z.int().meta({ description: 'A count with a lower revision is out of date.' }),
  })
  .meta({ id: 'Occupancy' });
export type Occupancy = z.infer<typeof occupancySchema>;
