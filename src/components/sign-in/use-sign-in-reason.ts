import { useLocalSearchParams } from 'expo-router';

import { SIGN_IN_REASONS, type SignInReason } from '@/domain/account/sign-in-reason';

/** Returns `undefined` for a missing or unknown `reason` parameter, which a deep link can carry. */
export function useSignInReason(): SignInReason | undefined {
  const params = useLocalSearchParams();
  return SIGN_IN_REASONS.find((reason) => reason === params.reason);
}
