import { IDENTITY_PROVIDERS } from '../../clients/id-token-client.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { sendCode } from './codes.ts';
import { createNonce } from './nonces.ts';
import {
  codeRequestSchema,
  codeSignInSchema,
  nonceResponseSchema,
  platformSignInSchema,
  providerListSchema,
  signInResultSchema,
} from './schemas.ts';
import { signInWithCode, signInWithPlatform } from './service.ts';
import { deleteSession } from './sessions.ts';

const PROVIDER_ERRORS = { 403: ['provider_not_configured'], 503: ['provider_unavailable'] };

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'sendCode',
    summary: 'Mails a six-digit sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: codeRequestSchema,
    errors: { 503: ['mail_unavailable'] },
    handleRequest: (dependencies, { body, clientAddress }) =>
      sendCode(dependencies, body, clientAddress),
  }),
  defineRoute({
    operationId: 'signInWithCode',
    summary:
      "Signs in with a mailed code, creates the account if needed and merges the device's follows",
    method: 'post',
    path: '/auth/verify',
    access: 'guest',
    body: codeSignInSchema,
    response: signInResultSchema,
    errors: { 400: ['code_incorrect', 'code_expired'], ...PROVIDER_ERRORS },
    handleRequest: (dependencies, { body, caller, clientAddress }) =>
      signInWithCode(dependencies, body, { clientAddress, deviceId: caller.deviceId }),
  }),
  defineRoute({
    operationId: 'listProviders',
    summary: 'Lists the providers whose ID tokens this server accepts',
    method: 'get',
    path: '/auth/providers',
    access: 'public',
    response: providerListSchema,
    handleRequest: ({ idTokens }) =>
      Promise.resolve({ providers: IDENTITY_PROVIDERS.filter(idTokens.isProviderConfigured) }),
  }),
  defineRoute({
    operationId: 'createNonce',
    summary: 'Issues the single-use nonce that an ID token must carry',
    method: 'post',
    path: '/auth/nonce',
    access: 'public',
    response: nonceResponseSchema,
    handleRequest: async (dependencies, { clientAddress }) => ({
      nonce: await createNonce(dependencies, clientAddress),
    }),
  }),
  defineRoute({
    operationId: 'signInWithPlatform',
    summary:
      'Signs in with an Apple or Google ID token. After email_code_required, ' +
      'POST /auth/verify accepts the same credential as credentialToLink',
    method: 'post',
    path: '/auth/platform',
    access: 'guest',
    body: platformSignInSchema,
    response: signInResultSchema,
    errors: {
      400: ['id_token_invalid', 'nonce_invalid'],
      409: ['email_code_required'],
      ...PROVIDER_ERRORS,
    },
    handleRequest: (dependencies, { body, caller, clientAddress }) =>
      signInWithPlatform(dependencies, body, { clientAddress, deviceId: caller.deviceId }),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: "Ends the token's session",
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    handleRequest: ({ database }, { caller }) => deleteSession(database, caller.sessionId),
  }),
];
