import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCircleBounds } from '@/domain/map/map-bounds';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { device } from '../../../test/fake-device';
import { installForecastApp } from '../../../test/forecast-app';
import { pressButton, pressRadio } from '../../../test/press-controls';

const ROVERETO = { lat: 45.8904, lon: 11.0401 };

async function openRecommendTab(position: typeof device.position, options = {}) {
  device.position = position;
  const app = await installForecastApp(options);
  await app.launchApp('/recommend');
  return app;
}

const findRow = (name: string | RegExp) => screen.findByRole('button', { name });

it('ranks the spots around the current location', async () => {
  await openRecommendTab(ROVERETO);

  expect(
    await findRow('1. Torbole, Great, 13–17, 18 kt, 13 km, Steady · Side-onshore'),
  ).toBeOnTheScreen();
  expect(await findRow(/^2\. Brenzone, .*, Estimate$/)).toBeOnTheScreen();
});

it('gives the map numbered markers and a circle around the rounded position', async () => {
  await openRecommendTab(ROVERETO);
  await findRow(/^1\. Torbole/);

  expect(screen.getByTestId('map').props).toMatchObject({
    circle: { center: { lat: 45.89, lon: 11.04 }, radiusKm: 100 },
    markers: [
      { label: 'Torbole', number: 1, grade: 'great' },
      { label: 'Brenzone', number: 2, grade: 'great' },
    ],
  });
});

it('opens a result on the selected day', async () => {
  const { getRoute } = await openRecommendTab(ROVERETO);

  await pressRadio('Saturday');
  await pressButton(/^1\. Torbole, Epic, .*, Strong gusts$/);

  await waitFor(() => expect(getRoute()).toBe(`/spot/${STUB_SPOTS.torbole.id}?date=2027-07-17`));
});

it('asks for a map area when location is denied', async () => {
  await openRecommendTab(null);
  await screen.findByTestId('map-marker-Torbole');

  fireEvent.press(screen.getByText('Use my location'));

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  expect(screen.getByText(/^Move the map to an area/)).toBeOnTheScreen();
});

it('takes the centre and radius from a map area', async () => {
  await openRecommendTab(null);

  fireEvent(screen.getByTestId('map'), 'regionChange', getCircleBounds(STUB_SPOTS.walchensee, 45));
  await pressButton('Search this area');

  expect(await findRow(/^1\. Walchensee/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '50 km' })).toBeChecked();
});

it('uses a searched spot as the centre without a map', async () => {
  await openRecommendTab(null, { services: { MapView: null } });

  await pressButton('Search around a spot');
  fireEvent.changeText(screen.getByRole('searchbox'), 'brenz');
  await pressButton(/^Brenzone/);

  expect(await findRow(/^2\. Brenzone, .*, 0 km/)).toBeOnTheScreen();
  expect(screen.getByText('Around Brenzone')).toBeOnTheScreen();
});

it("labels hours in a time zone that differs from the phone's", async () => {
  await openRecommendTab(STUB_SPOTS.vassiliki);

  expect(await screen.findByText('Local time, UTC+3')).toBeOnTheScreen();
});

it('offers the next rideable day', async () => {
  await openRecommendTab(ROVERETO);

  await pressRadio('Monday');
  await pressButton('Wind ahead: Wednesday');

  expect(await findRow(/^1\. Torbole, Fair/)).toBeOnTheScreen();
});

it('offers a wider radius in an area without spots', async () => {
  await openRecommendTab({ lat: 49, lon: 11 });
  await screen.findByText('No spots in this area');

  await pressButton('Widen to 250 km');

  expect(await findRow(/^1\. Walchensee/)).toBeOnTheScreen();
});

it('takes today from the spots in a map area when the phone has another date', async () => {
  device.timeZone = 'Pacific/Honolulu';
  await openRecommendTab(null);
  await screen.findByTestId('map-marker-Torbole');

  fireEvent(screen.getByTestId('map'), 'regionChange', getCircleBounds(ROVERETO, 45));
  await pressButton('Search this area');

  expect(await findRow(/^1\. Torbole, Great/)).toBeOnTheScreen();
});
