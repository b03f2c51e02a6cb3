import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { WindArrow } from '@/components/ui/content/wind-arrow';
import { useFormatters } from '@/hooks/app/use-formatters';

import { WindowLabel } from '../window-label';
import { CHART_ROWS, type ChartLayout } from './chart-layout';
import {
  AXIS_LABEL_X,
  AXIS_TAG_CLEARANCE,
  AxisTag,
  getCenteredStyle,
  PlotLabel,
} from './plot-label';

const ARROW_BOX = { width: 16, height: 16 };

export function WindLabels({ layout }: { layout: ChartLayout }): ReactNode {
  return (
    <>
      <SpeedAxisLabels layout={layout} />
      <HourRows layout={layout} />
      {layout.day.windows.map((window) => (
        <WindowLabel
          key={window.start}
          window={window}
          getX={layout.getX}
          top={CHART_ROWS.windowLabels}
        />
      ))}
    </>
  );
}

function SpeedAxisLabels({
  layout: { ticksKt, thresholdKt, getY },
}: {
  layout: ChartLayout;
}): ReactNode {
  const { formatWindValue, windUnitLabel } = useFormatters();
  const visibleTicksKt = ticksKt.filter(
    (tickKt) => Math.abs(getY(tickKt) - getY(thresholdKt)) > AXIS_TAG_CLEARANCE,
  );

  return (
    <>
      <PlotLabel x={AXIS_LABEL_X} y={CHART_ROWS.plotTop - 17} text={windUnitLabel} />
      {visibleTicksKt.map((tickKt) => (
        <PlotLabel key={tickKt} x={AXIS_LABEL_X} y={getY(tickKt)} text={formatWindValue(tickKt)} />
      ))}
      <AxisTag y={getY(thresholdKt)} text={formatWindValue(thresholdKt)} />
    </>
  );
}

/** Wind directions and temperatures under the plot. */
function HourRows({ layout: { day, thresholdKt, getX } }: { layout: ChartLayout }): ReactNode {
  const { formatShortTemp } = useFormatters();

  return day.slots.map(({ timeMs, hour }) => {
    const { dirDeg = null, tempC = null, adjWindKt = 0 } = hour ?? {};
    const x = getX(timeMs);
    const isTick = day.axis.ticksMs.includes(timeMs);
    const isWindy = adjWindKt >= thresholdKt;

    return (
      <Fragment key={timeMs}>
        {dirDeg !== null && (
          <View style={getCenteredStyle(x, CHART_ROWS.arrows, ARROW_BOX)}>
            <WindArrow dirDeg={dirDeg} size={isWindy ? 16 : 12} color={isWindy ? 'text' : 'gust'} />
          </View>
        )}
        {isTick && tempC !== null && (
          <PlotLabel x={x} y={CHART_ROWS.temperatures} text={formatShortTemp(tempC)} color="text" />
        )}
      </Fragment>
    );
  });
}
