import { screen } from '@testing-library/react-native';

import { findChart, installForecastApp, setClock } from '../../../test/forecast-app';
import { pressButton } from '../../../test/press-controls';
import { setDeviceOnline } from '../../../test/render-app';

it('shows the first forecast of an estimating spot without a manual refresh', async () => {
  const { openSpot, state, forecast } = await installForecastApp();
  Object.assign(state.forecastOverrides, {
    spot: { ...forecast.spot, status: 'estimating' },
    updatedAt: null,
    days: [],
  });
  await openSpot();
  await screen.findByText('First forecast on its way');

  Object.assign(state.forecastOverrides, { updatedAt: forecast.updatedAt, days: forecast.days });

  expect(await screen.findByRole('heading', { name: 'Today, 13–17' })).toBeOnTheScreen();
});

it('shows a cached forecast that is older than 48 hours as expired, without grades', async () => {
  const { openSpot } = await installForecastApp();
  await openSpot();
  await findChart();

  setDeviceOnline(false);
  setClock('2027-07-17T08:00:00Z');
  await openSpot();

  expect(await screen.findByText('This forecast has expired')).toBeOnTheScreen();
  expect(screen.queryByText('Epic')).not.toBeOnTheScreen();
});

it('loads the forecast on a retry after "slow down"', async () => {
  const { openSpot, state } = await installForecastApp();
  state.switches.refusalStatus = 429;
  await openSpot();
  await screen.findByRole('heading', { name: 'Slow down' });

  state.switches.refusalStatus = null;
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Today, 13–17' })).toBeOnTheScreen();
});

it('states the age of a forecast that the server could not refresh', async () => {
  const { openSpot, state } = await installForecastApp();
  state.forecastOverrides.updatedAt = '2027-07-15T02:30:00Z';

  await openSpot();

  expect(await screen.findByText('Forecast from 5 h ago')).toBeOnTheScreen();
});
