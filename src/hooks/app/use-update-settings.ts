import type { Settings } from '@/domain/account/settings';
import { chooseSettings } from '@/services/account/profile-sync';

import { useErrorToast } from '../ui/use-error-toast';

/** The returned function applies a change at once, and tells the user if it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const showErrorToast = useErrorToast();
  return (changes) => {
    chooseSettings(changes).catch(showErrorToast);
  };
}
