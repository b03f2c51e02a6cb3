import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/ui/controls/icon-button';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { Screen } from '@/components/ui/layout/screen';
import { isRecommendationCurrent } from '@/domain/map/recommendation';
import { getLocalDate } from '@/domain/time/local-time';
import { useAppLocale } from '@/hooks/app/use-app-locale';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useRecommendations } from '@/hooks/spots/use-recommendations';
import { openSpot } from '@/services/navigation';

import { AreaPrompt } from './area-prompt';
import { CenterSheet } from './center-sheet';
import { DayControl, RadiusControl } from './criteria-controls';
import { RecommendMap } from './recommend-map';
import { RecommendationResults } from './recommendation-results';
import { useRecommendationArea } from './use-recommendation-area';

export function RecommendScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceTimeZone } = useAppLocale();
  const nowMs = useNowMs();
  const area = useRecommendationArea();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { center, circle, locationFailure } = area;
  const timeZone = center?.timeZone ?? deviceTimeZone;
  const today = getLocalDate(nowMs, timeZone);
  const date = chosenDate !== null && chosenDate > today ? chosenDate : today;
  const query = useRecommendations(circle, date);
  const recommendations = (query.data?.recommendations ?? []).filter((recommendation) =>
    isRecommendationCurrent(recommendation, nowMs),
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [center]);

  function openResult(id: string): void {
    openSpot(id, date);
  }

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  return (
    <Screen
      title={t('common.tabs.recommend')}
      subtitle={center && t(`recommend.centers.${center.source}`, { name: center.spotName })}
      headerAction={
        circle && (
          <IconButton icon={Search} label={t('recommend.picker.open')} onPress={openSheet} />
        )
      }
      scrollRef={scrollRef}
      onRefresh={async () => circle && query.refetch()}
    >
      <DayControl date={date} timeZone={timeZone} onChange={setChosenDate} />
      {circle && <RadiusControl radiusKm={circle.radiusKm} onChange={area.setRadiusKm} />}
      <RecommendMap area={area} recommendations={recommendations} onOpenSpot={openResult} />
      {circle && locationFailure && (
        <Banner
          tone="info"
          icon={MapPinOff}
          title={t(`search.location.${locationFailure}.title`)}
          detail={t(`recommend.locationHints.${locationFailure}`)}
        />
      )}
      <QueryBanner query={query} />
      {circle ? (
        <RecommendationResults
          query={query}
          recommendations={recommendations}
          radiusKm={circle.radiusKm}
          timeZone={timeZone}
          onOpenSpot={openResult}
          onDateChange={setChosenDate}
          onRadiusChange={area.setRadiusKm}
          onSearch={openSheet}
        />
      ) : (
        <AreaPrompt area={area} onSearch={openSheet} />
      )}
      <CenterSheet
        area={area}
        isVisible={isSheetVisible}
        onClose={() => {
          setIsSheetVisible(false);
        }}
      />
    </Screen>
  );
}
