import { z } from 'zod';

import { IDENTITY_PROVIDERS } from '../../clients/id-token-client.ts';
import { languageSchema } from '../../http/schemas.ts';
import { profileSettingsSchema, userProfileSchema } from '../users/schemas.ts';

/** Unlike `z.email()`, it accepts internationalised addresses such as nina@müller.de. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}._+'&=-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, { abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), 'Expected one e-mail address');

const codeSchema = z
  .string()
  .overwrite((code) => code.replaceAll(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Expected six digits');

const providerSchema = z.enum(IDENTITY_PROVIDERS).meta({ id: 'IdentityProvider' });
export const providerListSchema = z.object({ providers: z.array(providerSchema) });

const nonceSchema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a nonce from POST /auth/nonce');
export const nonceResponseSchema = z.object({ nonce: nonceSchema });

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

const platformCredentialSchema = z
  .object({
    provider: providerSchema,
    idToken: z.string().max(8192),
    nonce: nonceSchema,
  })
  .meta({ id: 'PlatformCredential' });
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  initialSettings: profileSettingsSchema.optional(),
  credentialToLink: platformCredentialSchema.optional(),
});
export type CodeSignIn = z.infer<typeof codeSignInSchema>;

export const platformSignInSchema = z.object({
  ...platformCredentialSchema.shape,
  initialSettings: profileSettingsSchema.optional(),
});
export type PlatformSignIn = z.infer<typeof platformSignInSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userProfileSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;
