import type { Settings } from '@/domain/settings';
import { chooseSettings } from '@/services/profile-sync';

import { useErrorToast } from './use-error-toast';

/** The returned function applies a change at once, and tells the user if it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const showErrorToast = useErrorToast();
  return (changes) => {
    chooseSettings(changes).catch(showErrorToast);
  };
}
