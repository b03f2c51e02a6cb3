import { z } from 'zod';

import { allowNull, languageSchema } from '../../http/schemas.ts';

export const adQuerySchema = z.object({ language: languageSchema.default('en') });

const sponsoredAdSchema = z
  .object({
    kind: z.literal('sponsored'),
    id: z.int(),
    text: z.string(),
    url: z.string().meta({ description: 'Always HTTPS.' }),
  })
  .meta({ id: 'SponsoredAd' });
export type SponsoredAd = z.infer<typeof sponsoredAdSchema>;

const proPromotionSchema = z
  .object({ kind: z.literal('pro_promotion') })
  .meta({ id: 'ProPromotion', description: 'The app supplies its text and opens the paywall.' });

const adSchema = z.discriminatedUnion('kind', [sponsoredAdSchema, proPromotionSchema]);
export type Ad = z.infer<typeof adSchema>;

export const currentAdSchema = z.object({ ad: allowNull(adSchema) }).meta({ id: 'CurrentAd' });
