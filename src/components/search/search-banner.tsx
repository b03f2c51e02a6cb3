import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';

import type { SearchCriteria } from './use-search-criteria';

interface SearchBannerProps {
  criteria: SearchCriteria;
  /** 0 until the current search has a result. */
  resultCount: number;
}

/** Says why locating failed, or that the list is limited to a map area. */
export function SearchBanner({ criteria, resultCount }: SearchBannerProps): ReactNode {
  const { t } = useTranslation();
  const positionStatus = criteria.positionResult?.status;

  if (positionStatus === 'denied' || positionStatus === 'unavailable') {
    return (
      <Banner
        tone="info"
        icon={MapPinOff}
        title={t(`search.location.${positionStatus}.title`)}
        detail={t(`search.location.${positionStatus}.detail`)}
      />
    );
  }
  if (!criteria.area || resultCount === 0) return null;

  return (
    <Banner
      tone="info"
      icon={MapIcon}
      title={t('search.area.count', { count: resultCount })}
      action={{ label: t('search.area.reset'), onPress: criteria.clearCriteria }}
    />
  );
}
