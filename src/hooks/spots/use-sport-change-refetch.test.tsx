import { screen } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { findChart, installForecastApp } from '../../../test/forecast-app';
import { pressButton, pressRadio, pressTab } from '../../../test/press-controls';
import { setDeviceOnline } from '../../../test/render-app';

const TORBOLE_CARD_NAME = /^Torbole\. /;

async function changeSportOffline() {
  const { state, openSpot } = await installForecastApp();
  state.follows.set(STUB_SPOTS.torbole.id, null);
  await openSpot();
  await findChart();
  await pressButton('Back');
  await screen.findByRole('button', { name: TORBOLE_CARD_NAME });
  setDeviceOnline(false);
  await pressTab('Settings');
  await pressRadio('Kitesurf');
  await pressTab('My spots');
}

describe('after an offline change of sport', () => {
  it('shows the cached wind on Home without grades', async () => {
    await changeSportOffline();

    expect(await screen.findByRole('button', { name: TORBOLE_CARD_NAME })).toHaveAccessibleName(
      /Today: Not graded, 18 kt/,
    );
  });

  it('shows the cached wind on the Forecast tab without windows', async () => {
    await changeSportOffline();

    await pressButton(TORBOLE_CARD_NAME);

    expect(
      await screen.findByRole('radio', { name: /^Today, Not graded, Up to 18 kt/ }),
    ).toBeOnTheScreen();
  });

  it('shows grades again after reconnecting', async () => {
    await changeSportOffline();

    setDeviceOnline(true);

    expect(await screen.findByText('Best today')).toBeOnTheScreen();
  });
});

it('refetches the grades after an online change of sport', async () => {
  const { state, launchApp } = await installForecastApp();
  state.follows.set(STUB_SPOTS.torbole.id, null);
  await launchApp();
  await screen.findByText('Best today');
  state.forecastOverrides.windows = [];

  await pressTab('Settings');
  await pressRadio('Kitesurf');
  await pressTab('My spots');

  expect(await screen.findByText('No session in sight')).toBeOnTheScreen();
});
