import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/domain/format/formatters';

import { useAppLocale } from './use-app-locale';
import { useNowMs } from './use-now-ms';
import { useSettings } from './use-settings';

/** Formats API values in the user's units, language and clock style. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useAppLocale();
  const { windUnit, tempUnit } = useSettings();
  const nowMs = useNowMs();
  return createFormatters({ ...locale, t, windUnit, tempUnit, nowMs });
}
