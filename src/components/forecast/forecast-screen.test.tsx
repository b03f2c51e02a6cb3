import { screen } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { findChart, installForecastApp, setClock } from '../../../test/forecast-app';
import { pressButton, pressRadio } from '../../../test/press-controls';

it('shows the day that is selected in the list in the summary and the chart', async () => {
  const { openSpot } = await installForecastApp();
  await openSpot();

  await pressRadio(/^Saturday, Epic 13–17/);

  expect(await screen.findByRole('heading', { name: 'Saturday, 13–17' })).toBeOnTheScreen();
  expect(await findChart()).toHaveAccessibilityValue({ text: /^13:00, wind 24 kt, gusts 32 kt/ });
});

it('offers the next window on a linked day that has none', async () => {
  const { openSpot } = await installForecastApp();

  await openSpot({ date: '2027-07-19' });

  expect(await screen.findByText('Monday, too light')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next window: Wednesday, 13–17' })).toBeOnTheScreen();
});

it('suggests a sail size as a guide for the body weight', async () => {
  const { openSpot } = await installForecastApp({ settings: { bodyWeightKg: 75 } });

  await openSpot();

  expect(await screen.findByText('5.6 m²')).toBeOnTheScreen();
  expect(screen.getByText('Guide for 75 kg')).toBeOnTheScreen();
});

it('leads to Recommend when the week has no window', async () => {
  const { openSpot, state, getRoute } = await installForecastApp();
  state.forecastOverrides.windows = [];
  await openSpot();

  await pressButton('Find wind elsewhere');

  expect(getRoute()).toBe('/recommend');
});

it('labels the time zone of a spot whose clock differs from the phone', async () => {
  const { openSpot } = await installForecastApp();

  await openSpot({ spot: STUB_SPOTS.vassiliki });

  expect(await screen.findByText('Local time, UTC+3')).toBeOnTheScreen();
});

it('credits a summary that the AI wrote', async () => {
  const { openSpot } = await installForecastApp();

  await openSpot();

  expect(await screen.findByText(/The summary is written by AI/)).toBeOnTheScreen();
});

it('gives the measured errors in knots when the unit is Beaufort', async () => {
  const { openSpot } = await installForecastApp({ settings: { windUnit: 'bft' } });

  await openSpot();

  expect(await screen.findByText('2.1 kt')).toBeOnTheScreen();
  expect(screen.getByText('4.6 kt')).toBeOnTheScreen();
});

it('reduces a summary to its warning once a window that it describes has ended', async () => {
  const { openSpot, state, forecast } = await installForecastApp();
  state.forecastOverrides.summaries = [
    {
      ...forecast.summaries[0],
      text: 'A great session from 13 to 17. Watch out for thunderstorms.',
      warning: 'Watch out for thunderstorms.',
      generatedAt: '2027-07-15T09:41:00+02:00',
    },
  ];
  setClock('2027-07-15T17:30:00+02:00');

  await openSpot();

  expect(await screen.findByText('Watch out for thunderstorms.')).toBeOnTheScreen();
});

it('names the usable times of a window that the tide cuts short', async () => {
  const { openSpot } = await installForecastApp();

  await openSpot({ spot: STUB_SPOTS.stPeterOrding });

  expect(await screen.findByText('Usable 13:00–15:30')).toBeOnTheScreen();
});

it("gives no end to a usable tide that lasts beyond the chart's edge", async () => {
  const { openSpot } = await installForecastApp();

  await openSpot({ spot: STUB_SPOTS.stPeterOrding });

  expect(await screen.findByText('Usable 08:30–15:30, from 20:30')).toBeOnTheScreen();
});
