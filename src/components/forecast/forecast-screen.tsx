import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ads/ad-banner';
import { FeedbackPrompts } from '@/components/report/feedback-prompts';
import { SceneScreen } from '@/components/scene/scene-screen';
import { useSpotHeader } from '@/components/spot/use-spot-header';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { SPACING } from '@/constants/theme';
import { getForecastStatus } from '@/domain/forecast/forecast-status';
import { deriveScene } from '@/domain/forecast/scene';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { useSpotForecast } from '@/hooks/spots/use-spot-forecast';

import { ChartCard } from './chart/chart-card';
import { findPeakSlot, findSelectedDay, listUpcomingDays } from './day-forecast';
import { DayList } from './days/day-list';
import { DayStepper } from './days/day-stepper';
import { ForecastCredits } from './forecast-credits';
import { ForecastFallback } from './forecast-fallback';
import { ForecastNotices } from './forecast-notices';
import { MethodSection } from './method/method-section';
import { SummaryCard } from './summary/summary-card';
import { useScrollAnchor } from './use-scroll-anchor';

export function ForecastScreen(): ReactNode {
  const spot = useCurrentSpot();
  const headerProps = useSpotHeader();
  const query = useSpotForecast(spot.id);
  const nowMs = useNowMs();
  const params = useLocalSearchParams<{ date?: string }>();
  const { scrollRef, handleScroll, handleLayout, holdPosition, scrollToStart } = useScrollAnchor();

  const forecast = query.data;
  const days = forecast ? listUpcomingDays(forecast, nowMs) : [];
  const day = findSelectedDay(days, params.date, nowMs);
  if (!forecast || !day || getForecastStatus(forecast.updatedAt, nowMs) !== 'current') {
    return <ForecastFallback query={query} />;
  }

  // The summary's height differs between days, and the stepper must stay under the user's finger.
  function stepToDate(date: string): void {
    holdPosition();
    router.setParams({ date });
  }

  function openDate(date: string): void {
    scrollToStart();
    router.setParams({ date });
  }

  return (
    <SceneScreen
      {...headerProps}
      scene={deriveScene({ waterType: spot.waterType, window: day.featuredWindow, day })}
      banner={<QueryBanner query={query} updatedAt={forecast.updatedAt} />}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
      onScroll={handleScroll}
    >
      <View onLayout={handleLayout} style={styles.summary}>
        <SummaryCard forecast={forecast} days={days} day={day} onSelectDate={openDate} />
        <ForecastNotices forecast={forecast} fetchedAtMs={query.dataUpdatedAt} />
        <FeedbackPrompts knownSpots={[spot]} onlySpotId={spot.id} />
      </View>
      <DayStepper
        days={days}
        selectedDate={day.date}
        timeZone={spot.timeZone}
        onSelectDate={stepToDate}
      />
      <ChartCard key={`${day.date}/${forecast.sport}`} forecast={forecast} day={day} />
      <DayList days={days} selectedDay={day} timeZone={spot.timeZone} onSelectDate={openDate} />
      <MethodSection
        forecast={forecast}
        dirDeg={day.featuredWindow?.dirDeg ?? findPeakSlot(day)?.hour?.dirDeg ?? null}
      />
      <ForecastCredits forecast={forecast} isAiSummary={day.summary?.source === 'ai'} />
      <AdBanner />
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xl },
});
