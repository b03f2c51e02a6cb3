import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBoundsCenter } from '@/domain/map/map-bounds';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { device } from '../../../test/fake-device';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';

async function openSearch(options = {}) {
  const app = await renderApp({ route: '/search', ...options });
  await screen.findByText('Walchensee');
  return app;
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Search spots'), text);
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, (Ready|Catalogue)$/ })
    .map((row) => row.props.accessibilityLabel);
}

it('lists matches as ready or catalogue in a build without a map', async () => {
  await openSearch({ services: { MapView: null } });

  typeQuery(' garda ');

  await waitFor(() =>
    expect(getRowLabels()).toEqual([
      'Torbole, Lake Garda, Italy, Ready',
      'Brenzone, Lake Garda, Italy, Catalogue',
    ]),
  );
});

it('marks a followed spot', async () => {
  const { state, launchApp } = await installApp();
  state.follows.set(STUB_SPOTS.torbole.id, null);

  await launchApp('/search');

  expect(await screen.findByText('Lake Garda, Italy · Following')).toBeVisible();
});

it('opens the spot of a pressed marker', async () => {
  const { getRoute } = await openSearch();

  fireEvent.press(screen.getByTestId('map-marker-Torbole'));

  await waitFor(() => expect(getRoute()).toBe(`/spot/${STUB_SPOTS.torbole.id}`));
});

it('searches the visible map area', async () => {
  await openSearch();

  fireEvent(screen.getByTestId('map'), 'regionChange', {
    south: 38,
    west: 20,
    north: 39,
    east: 21,
  });
  await pressButton('Search this area');

  await screen.findByText('1 spot in this area');
  expect(getRowLabels()).toEqual(['Vassiliki, Lefkada, Greece, Ready']);
});

it('searches around the position of the device', async () => {
  device.position = { lat: 48.14, lon: 11.58 };
  await openSearch();

  await pressButton('Use my location');

  await waitFor(() => expect(getRowLabels()).toEqual(['Walchensee, Bavaria, Germany, Ready']));
});

it('explains a denied location permission', async () => {
  await openSearch();

  await pressButton('Use my location');

  expect(await screen.findByText('Location access is off')).toBeVisible();
});

it('leads from a search without matches back to all spots', async () => {
  await openSearch();
  typeQuery('Atlantis');
  await screen.findByText(/Nothing matches “Atlantis”/);

  await pressButton('Show all spots');

  expect(await screen.findByText('Walchensee')).toBeVisible();
});

it('repeats a rate-limited search on request', async () => {
  const { state } = await openSearch();
  state.switches.refusalStatus = 429;
  typeQuery('Torbole');
  await screen.findByText('Slow down');
  state.switches.refusalStatus = null;

  await pressButton('Try again');

  await waitFor(() => expect(getRowLabels()).toEqual(['Torbole, Lake Garda, Italy, Ready']));
});

it('shows the stored list after an offline restart', async () => {
  const { launchApp } = await openSearch();
  setDeviceOnline(false);

  await launchApp('/search');

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(await screen.findByText('Walchensee')).toBeVisible();
});

it('rounds the position of the device to two decimals', async () => {
  device.position = { lat: 48.1374, lon: 11.5761 };
  await openSearch();

  await pressButton('Use my location');

  await screen.findByText('1 spot in this area');
  expect(getBoundsCenter(screen.getByTestId('map').props.bounds)).toEqual({
    lat: expect.closeTo(48.14, 6),
    lon: expect.closeTo(11.58, 6),
  });
});
