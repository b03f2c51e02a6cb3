import { z } from 'zod';

import { languageSchema, sportSchema, uuidSchema } from '../../http/schemas.ts';

export const windUnitSchema = z.enum(['kt', 'kmh', 'ms', 'bft']).meta({ id: 'WindUnit' });
const tempUnitSchema = z.enum(['c', 'f']).meta({ id: 'TempUnit' });
const themeSchema = z.enum(['system', 'light', 'dark']).meta({ id: 'Theme' });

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

export const profileSettingsSchema = userProfileSchema
  .pick({ sport: true, windUnit: true, tempUnit: true, theme: true, language: true })
  .partial()
  .meta({ id: 'ProfileSettings' });
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;

const CONTROL_CHARACTER_PATTERN =
  /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}\p{Surrogate}]/u;

const displayNameSchema = z
  .string()
  .normalize()
  .trim()
  .overwrite((name) => name.replaceAll(/\p{Space_Separator}+/gu, ' '))
  .max(40, { abort: true })
  .refine((name) => /[\p{Letter}\p{Number}]/u.test(name), 'Must contain a letter or digit')
  .refine((name) => !/\S@\S+\.\p{Letter}{2}/u.test(name), 'Must not contain an e-mail address')
  .refine((name) => !CONTROL_CHARACTER_PATTERN.test(name), 'Must not contain control characters');

export const profileChangesSchema = z
  .strictObject({ ...profileSettingsSchema.shape, displayName: displayNameSchema.optional() })
  .meta({ id: 'ProfileChanges' });
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
