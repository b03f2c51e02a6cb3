import { useExpiredSessionRedirect } from '@/hooks/use-expired-session-redirect';
import { useProfileSync } from '@/hooks/use-profile-sync';

/** Runs the hooks that belong to no screen. Mounted after onboarding, beside the navigator. */
export function AppEffects(): null {
  useExpiredSessionRedirect();
  useProfileSync();
  return null;
}
