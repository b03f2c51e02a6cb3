import { useTranslation } from 'react-i18next';

import { getAuthorName } from '@/domain/community/author-name';
import { describeTideRange } from '@/domain/forecast/tide-range-text';
import { useFormatters } from '@/hooks/app/use-formatters';
import type { SpotDetail } from '@/hooks/community/use-spot-details';

interface DetailTexts {
  formatValue: (detail: Pick<SpotDetail, 'field' | 'value'>) => string;
  /** "Giulia, 3 days ago" */
  formatByline: (detail: SpotDetail) => string;
}

export function useDetailTexts(): DetailTexts {
  const { t } = useTranslation();
  const { formatAge, formatDecimal } = useFormatters();

  return {
    formatValue({ field, value }) {
      if (!value) return t(field === 'tide' ? 'details.tide.estimate' : 'details.noValue');
      if (typeof value === 'string') return value;
      const range = describeTideRange(value, t, formatDecimal);
      return range ? t('details.tide.range', { range }) : t('details.tide.unlimited');
    },
    formatByline: ({ editedBy, editedAt, restoredRevision }) =>
      t(restoredRevision === null ? 'details.byline' : 'details.history.revertByline', {
        name: getAuthorName(editedBy, t),
        age: formatAge(editedAt),
      }),
  };
}
