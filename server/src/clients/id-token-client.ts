import { mapValues } from 'es-toolkit';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import type { Clock } from '../domain/time.ts';

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export interface PlatformIdentity {
  provider: IdentityProvider;
  subject: string;
  nonce: string;
  email: string | null;
  /** True when the token proves that its subject owns `email`. */
  isEmailProven: boolean;
}

export interface IdTokenClient {
  isProviderConfigured: (provider: IdentityProvider) => boolean;
  /** Resolves with `null` for an invalid token. Rejects when the provider's keys cannot be read. */
  verifyIdToken: (provider: IdentityProvider, idToken: string) => Promise<PlatformIdentity | null>;
}

interface IdTokenClientOptions {
  clock: Clock;
  /** The accepted `aud` claims. */
  clientIds: Record<IdentityProvider, string[]>;
  jwksUrls?: Record<IdentityProvider, string>;
}

const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
const JWKS_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};
/** jose reports an error status or a malformed body of the key set with its generic code. */
const JWKS_ERROR_CODES = [errors.JOSEError.code, errors.JWKSInvalid.code, errors.JWKSTimeout.code];

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  email: z.string().toLowerCase().max(254).default(''),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

/** Google verifies a third-party address only once, and its owner can have changed since. */
function isEmailProven(provider: IdentityProvider, claims: Claims): boolean {
  if (!claims.email || !claims.email_verified) return false;
  return provider === 'apple' || claims.email.endsWith('@gmail.com') || Boolean(claims.hd);
}

function isTokenError(error: unknown): boolean {
  return error instanceof errors.JOSEError && !JWKS_ERROR_CODES.includes(error.code);
}

export function createIdTokenClient({
  clock,
  clientIds,
  jwksUrls = JWKS_URLS,
}: IdTokenClientOptions): IdTokenClient {
  const keySets = mapValues(jwksUrls, (url) => createRemoteJWKSet(new URL(url)));

  async function verifyClaims(provider: IdentityProvider, idToken: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify(idToken, keySets[provider], {
        algorithms: ['RS256'],
        issuer: ISSUERS[provider],
        audience: clientIds[provider],
        requiredClaims: ['exp'],
        currentDate: clock.getTime(),
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (isTokenError(error)) return null;
      throw error;
    }
  }

  return {
    isProviderConfigured: (provider) => clientIds[provider].length > 0,
    async verifyIdToken(provider, idToken) {
      const claims = await verifyClaims(provider, idToken);
      if (!claims) return null;
      return {
        provider,
        subject: claims.sub,
        nonce: claims.nonce,
        email: claims.email || null,
        isEmailProven: isEmailProven(provider, claims),
      };
    },
  };
}
