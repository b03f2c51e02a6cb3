import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';

import { selectAppLocale } from '@/domain/format/language';
import { selectClockSettings } from '@/domain/time/clock-settings';
import { LocaleContext } from '@/hooks/app/use-app-locale';
import { i18n } from '@/services/i18n';

export function DeviceLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { language, languageTag } = selectAppLocale(useLocales());
  const { is24Hour, deviceTimeZone } = selectClockSettings(useCalendars());

  // Android changes the language without restarting the app.
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <LocaleContext value={{ language, languageTag, is24Hour, deviceTimeZone }}>
      {children}
    </LocaleContext>
  );
}
