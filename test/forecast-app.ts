import { fireEvent, screen } from '@testing-library/react-native';

import { STUB_SPOTS } from '../dev/stub-server/spots';
import { installApp } from './render-app';

/** A Thursday, 09:41 in Berlin. */
const FORECAST_TIME = '2027-07-15T07:41:00Z';

const getRealNowMs = Date.now;

afterEach(() => {
  Date.now = getRealNowMs;
});

/** Moves the clock of the app and the stub server. It keeps running from there. */
export function setClock(time: string) {
  const offsetMs = Date.parse(time) - getRealNowMs();
  Date.now = () => getRealNowMs() + offsetMs;
}

/** Installs the app on a morning before the stub forecast's daily window, from 13:00 to 17:00. */
export async function installForecastApp(options?: Parameters<typeof installApp>[0]) {
  setClock(FORECAST_TIME);
  const app = await installApp(options);
  app.state.forecastOverrides.updatedAt = FORECAST_TIME;

  return {
    ...app,
    forecast: app.state.getForecast(STUB_SPOTS.torbole.id, 'windsurf'),
    openSpot: ({ spot = STUB_SPOTS.torbole, date = '' } = {}) =>
      app.launchApp(`/spot/${spot.id}${date && `?date=${date}`}`),
  };
}

export function findChart() {
  return screen.findByRole('adjustable', { name: 'Wind by the hour' });
}

export async function adjustChart(actionName: 'increment' | 'decrement') {
  fireEvent(await findChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}
