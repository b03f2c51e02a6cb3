import { createContext, use } from 'react';

import type { AppLocale } from '@/domain/format/language';

interface LocaleSettings extends AppLocale {
  is24Hour: boolean;
  deviceTimeZone: string;
}

export const LocaleContext = createContext<LocaleSettings | null>(null);

export function useAppLocale(): LocaleSettings {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useAppLocale requires a LocaleContext provider');
  return locale;
}
