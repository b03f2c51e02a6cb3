import { z } from 'zod';

import {
  gradeSchema,
  languageSchema,
  localDateSchema,
  sportSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { windUnitSchema } from '../users/schemas.ts';

/** The acknowledgement of this many alerts fits into one request body. */
export const MAX_ALERTS_PER_CLAIM = 400;

const alertSchema = z
  .object({
    id: uuidSchema.meta({ description: 'The same for every grade of one user, spot and date.' }),
    spotId: uuidSchema,
    spotName: z.string(),
    timeZone: z.string(),
    date: localDateSchema,
    start: timestampSchema,
    end: timestampSchema,
    grade: gradeSchema,
    minWindKt: z.number(),
    maxWindKt: z.number(),
    maxGustKt: z.number(),
    sport: sportSchema,
    windUnit: windUnitSchema,
    language: languageSchema,
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const alertListSchema = z.object({ alerts: z.array(alertSchema) });

const acknowledgementSchema = z
  .object({ id: uuidSchema, grade: gradeSchema })
  .meta({ id: 'AlertAcknowledgement' });
export type AlertAcknowledgement = z.infer<typeof acknowledgementSchema>;

export const acknowledgementListSchema = z.object({
  alerts: z.array(acknowledgementSchema).max(MAX_ALERTS_PER_CLAIM),
});

export const alertDeviceSchema = z.object({
  token: uuidSchema.meta({ description: "The installation's random UUID." }),
});

export const alertGradeSchema = z.object({ alertMinGrade: gradeSchema });
