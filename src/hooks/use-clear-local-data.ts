import { useQueryClient } from '@tanstack/react-query';

import { clearLocalData } from '@/services/local-data';

import { useAppServices } from './use-app-services';

/** The returned function signs out, erases everything on the device and returns to onboarding. */
export function useClearLocalData(): () => Promise<void> {
  const { tokenStorage } = useAppServices();
  const queryClient = useQueryClient();
  return () => clearLocalData(tokenStorage, queryClient);
}
