import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { SignInReason } from '@/domain/account/sign-in-reason';
import { sessionStore, type UserProfile } from '@/services/account/session-store';

/** Receives the user, because a closure created for a guest has captured none. */
type SignedInAction = (user: UserProfile) => void;

/** Sign-in is complete only once the user has chosen a display name. */
function getNamedUser(): UserProfile | undefined {
  const user = sessionStore.getState().session?.user;
  return user?.displayName ? user : undefined;
}

/**
 * The returned function runs `action` at once for a signed-in user. For a guest it opens sign-in
 * above the calling screen, which stays mounted with its input. When that screen regains the
 * focus, `action` runs if the guest has signed in and is dropped otherwise.
 */
export function useRequireSignIn(): (reason: SignInReason, action: SignedInAction) => void {
  const pendingActionRef = useRef<SignedInAction | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      const user = getNamedUser();
      pendingActionRef.current = null;
      if (user) pendingAction?.(user);
    }, []),
  );

  return (reason, action) => {
    const user = getNamedUser();
    if (user) {
      action(user);
      return;
    }
    pendingActionRef.current = action;
    router.navigate({ pathname: '/sign-in', params: { reason } });
  };
}
