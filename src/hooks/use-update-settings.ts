import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/services/settings-store';

import { useErrorToast } from './use-error-toast';

/** The returned function applies a change at once, and tells the user if it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const showErrorToast = useErrorToast();
  return (changes) => {
    updateSettings(changes).catch(showErrorToast);
  };
}
