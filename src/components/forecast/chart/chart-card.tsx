import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/layout/card';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useSettings } from '@/hooks/app/use-settings';

import type { DayForecast } from '../day-forecast';
import type { SpotForecast } from '../forecast-types';
import { TideSection } from '../tide/tide-section';
import { useCardWidth } from '../use-card-width';
import { buildChartLayout } from './chart-layout';
import { ChartLegend } from './chart-legend';
import { ChartSlider } from './chart-slider';
import { CursorReadout } from './cursor-readout';
import { createCursorStore } from './cursor-store';
import { ScrubArea } from './scrub-area';
import { WindCallouts } from './wind-callouts';
import { WindCursor } from './wind-cursor';
import { WindLabels } from './wind-labels';
import { WindPlot } from './wind-plot';

export function ChartCard({
  forecast,
  day,
}: {
  forecast: SpotForecast;
  day: DayForecast;
}): ReactNode {
  const { windUnit } = useSettings();
  const width = useCardWidth();
  const nowMs = useNowMs();
  const [cursorStore] = useState(() => createCursorStore(day, nowMs));
  const layout = buildChartLayout(forecast, day, { width, windUnit });
  const cursorProps = { layout, cursorStore };

  return (
    <Card isFlush>
      <ChartSlider {...cursorProps}>
        <CursorReadout {...cursorProps} />
        <ScrubArea {...cursorProps}>
          <WindPlot layout={layout} />
          <WindLabels layout={layout} />
          <WindCursor {...cursorProps} />
          <WindCallouts layout={layout} />
        </ScrubArea>
        <ChartLegend sport={forecast.sport} hasTerrainEffect={layout.hasTerrainEffect} />
      </ChartSlider>
      {forecast.tide && <TideSection tide={forecast.tide} {...cursorProps} />}
    </Card>
  );
}
