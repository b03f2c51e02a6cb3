import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { pickProfileSettings } from '@/domain/account/profile-settings';
import type { PlatformIdentity, PlatformSignIn } from '@/services/account/platform-sign-in';
import { startSyncedSession } from '@/services/account/profile-sync';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { hasErrorCode } from '@/services/api/api-error';

import { useApi } from '../app/use-api';
import { useAppLocale } from '../app/use-app-locale';
import { useAppServices } from '../app/use-app-services';
import { useSettings } from '../app/use-settings';

export type PlatformCredential = ApiSchemas['PlatformCredential'];

interface CodeSignIn {
  email: string;
  code: string;
  credentialToLink?: PlatformCredential;
}

export interface PlatformSignInResult {
  identity: PlatformIdentity;
  /** Set instead of a session when the server requires an e-mail code first. */
  credentialToLink?: PlatformCredential;
}

function useInitialSettings(): ApiSchemas['ProfileSettings'] {
  const settings = useSettings();
  const { language } = useAppLocale();
  return { ...pickProfileSettings(settings), language };
}

export function useCodeRequestMutation(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { language } = useAppLocale();

  return useMutation({
    async mutationFn(email) {
      await unwrapResponse(api.POST('/auth/code', { body: { email, language } }));
    },
  });
}

export function useCodeSignInMutation(): UseMutationResult<void, Error, CodeSignIn> {
  const api = useApi();
  const { tokenStorage } = useAppServices();
  const initialSettings = useInitialSettings();

  return useMutation({
    async mutationFn(signIn) {
      const request = api.POST('/auth/verify', { body: { ...signIn, initialSettings } });
      await startSyncedSession(tokenStorage, await unwrapResponse(request));
    },
  });
}

/** Returns the device's platform sign-in once the server has confirmed that it accepts it. */
export function useAcceptedPlatformSignIn(): PlatformSignIn | null {
  const api = useApi();
  const { platformSignIn } = useAppServices();
  const { data } = useQuery({
    queryKey: ['identity-providers'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/auth/providers', { signal })),
    enabled: platformSignIn !== null,
  });
  return platformSignIn && data?.providers.includes(platformSignIn.provider)
    ? platformSignIn
    : null;
}

export type PlatformSignInMutation = UseMutationResult<
  PlatformSignInResult | null,
  Error,
  PlatformSignIn
>;

/** The result is `null` when the user cancels the provider's dialog. */
export function usePlatformSignInMutation(): PlatformSignInMutation {
  const api = useApi();
  const { tokenStorage } = useAppServices();
  const initialSettings = useInitialSettings();

  return useMutation({
    async mutationFn({ provider, requestIdentity }) {
      const { nonce } = await unwrapResponse(api.POST('/auth/nonce'));
      const identity = await requestIdentity(nonce);
      if (!identity) return null;

      const credential = { provider, idToken: identity.idToken, nonce };
      try {
        const request = api.POST('/auth/platform', { body: { ...credential, initialSettings } });
        await startSyncedSession(tokenStorage, await unwrapResponse(request));
        return { identity };
      } catch (error) {
        if (!hasErrorCode(error, 'email_code_required')) throw error;
        return { identity, credentialToLink: credential };
      }
    },
  });
}
