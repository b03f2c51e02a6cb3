import { z } from 'zod';

import { languageSchema, sportSchema, uuidSchema } from '../../http/schemas.ts';

export const windUnitSchema = z.enum(['kt', 'kmh', 'ms', 'bft']).meta({ id: 'WindUnit' });
export const tempUnitSchema = z.enum(['c', 'f']).meta({ id: 'TempUnit' });
export const themeSchema = z.enum(['system', 'light', 'dark']).meta({ id: 'Theme' });

export const userProfileSchema = z
  .object({
    id: uuidSchema,
    email: z.string().nullable(),
    displayName: z.string().nullable().meta({ description: 'Null until the user chooses one.' }),
    sport: sportSchema,
    isPro: z.boolean(),
    isModerator: z.boolean(),
    windUnit: windUnitSchema,
    tempUnit: tempUnitSchema,
    theme: themeSchema,
    language: languageSchema,
  })
  .meta({ id: 'UserProfile' });
export type UserProfile = z.infer<typeof userProfileSchema>;
