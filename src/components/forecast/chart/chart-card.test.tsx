import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { adjustChart, findChart, installForecastApp } from '../../../../test/forecast-app';
import { listUpcomingDays } from '../day-forecast';
import { buildChartLayout } from './chart-layout';
import { ChartSlider } from './chart-slider';
import { CursorReadout } from './cursor-readout';
import { createCursorStore } from './cursor-store';
import { ScrubArea } from './scrub-area';
import { WindCallouts } from './wind-callouts';
import { WindCursor } from './wind-cursor';
import { WindLabels } from './wind-labels';
import { WindPlot } from './wind-plot';

const NOON = '2027-07-15T10:00:00.000Z';

function scrubTo(x) {
  act(() => {
    fireGestureHandler(getByGestureTestId('chart-scrub'), [{ state: State.ACTIVE, x }]);
  });
}

it('says why a windy hour is in no window', async () => {
  const { openSpot, state, forecast } = await installForecastApp();
  const gustyHour = { adjWindKt: 15, gustKt: 28, tempC: null, exclusionReason: 'too_gusty' };
  state.forecastOverrides.hours = forecast.hours.map((hour) =>
    hour.time === NOON ? { ...hour, ...gustyHour } : hour,
  );
  await openSpot();

  await adjustChart('decrement');

  expect(await findChart()).toHaveAccessibilityValue({
    text: '12:00, wind 15 kt, gusts 28 kt, from SSW, No window: too gusty',
  });
});

it('reads a gap as missing data, not as calm', async () => {
  const { openSpot, state, forecast } = await installForecastApp();
  state.forecastOverrides.hours = forecast.hours.filter((hour) => hour.time !== NOON);
  await openSpot();

  await adjustChart('decrement');

  expect(await findChart()).toHaveAccessibilityValue({ text: '12:00, No data for this hour' });
});

it('stops the cursor at the last hour when the finger leaves the plot', async () => {
  const { openSpot } = await installForecastApp();
  await openSpot();
  await findChart();

  scrubTo(5000);

  expect(await findChart()).toHaveAccessibilityValue({ text: /^21:00/ });
});

it('re-renders only the readout and the cursor while scrubbing', async () => {
  const renderedNames = new Set();
  const { launchApp, forecast } = await installForecastApp({ routes: { chart: ProfiledChart } });
  const [day] = listUpcomingDays(forecast, Date.now());
  const layout = buildChartLayout(forecast, day, { width: 355, windUnit: 'kt' });
  const cursorProps = { layout, cursorStore: createCursorStore(day, Date.now()) };

  function ProfiledChart() {
    const parts = { CursorReadout, WindPlot, WindLabels, WindCursor, WindCallouts };
    return (
      <ChartSlider {...cursorProps}>
        <ScrubArea {...cursorProps}>
          {Object.entries(parts).map(([name, Part]) => (
            <Profiler key={name} id={name} onRender={() => renderedNames.add(name)}>
              <Part {...cursorProps} />
            </Profiler>
          ))}
        </ScrubArea>
      </ChartSlider>
    );
  }

  await launchApp('/chart');
  await findChart();
  renderedNames.clear();

  scrubTo(layout.getX(Date.parse(NOON)));

  expect([...renderedNames]).toEqual(['CursorReadout', 'WindCursor']);
});
