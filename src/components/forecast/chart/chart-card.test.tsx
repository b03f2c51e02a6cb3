import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { adjustChart, findChart, installForecastApp } from '../../../../test/forecast-app';
import { listUpcomingDays } from '../day-forecast';
import { ChartCard } from './chart-card';
import { ChartLegend } from './chart-legend';
import { ChartSlider } from './chart-slider';
import { CursorReadout } from './cursor-readout';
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

it('re-renders only the slider, the readout and the cursor while scrubbing', async () => {
  const { openSpot } = await installForecastApp();
  await openSpot();
  await findChart();
  const components = [
    ChartCard,
    ChartSlider,
    CursorReadout,
    ScrubArea,
    WindPlot,
    WindLabels,
    WindCursor,
    WindCallouts,
    ChartLegend,
  ];
  // A component that renders passes a new props object to its first child.
  const getOutputProps = (component) => screen.UNSAFE_getByType(component).children[0].props;
  const propsBefore = components.map(getOutputProps);

  scrubTo(5000);

  const renderedComponents = components.filter(
    (component, index) => getOutputProps(component) !== propsBefore[index],
  );
  expect(renderedComponents).toEqual([ChartSlider, CursorReadout, WindCursor]);
});

it('commits once for several scrub events within one hour', async () => {
  const onRender = jest.fn();
  const { launchApp, forecast } = await installForecastApp({ routes: { chart: ProfiledChart } });
  function ProfiledChart() {
    return (
      <Profiler id="chart" onRender={onRender}>
        <ChartCard forecast={forecast} day={day} />
      </Profiler>
    );
  }
  const [day] = listUpcomingDays(forecast, Date.now());
  await launchApp('/chart');
  await findChart();
  onRender.mockClear();

  for (const x of [38, 40, 42]) scrubTo(x);

  expect(onRender).toHaveBeenCalledTimes(1);
});
