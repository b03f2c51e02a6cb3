import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';

import { GoogleMapView } from './google-map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const REGION = { latitude: 46, longitude: 11, latitudeDelta: 2, longitudeDelta: 4 };
const REGION_BOUNDS = { south: 45, west: 9, north: 47, east: 13 };

function renderReadyMap() {
  const animateToRegion = jest.fn();
  const props = {
    bounds: { south: 40, west: 0, north: 50, east: 20 },
    size: { width: 400, height: 200 },
    markers: [{ id: 'torbole-id', label: 'Torbole', kind: 'ready', lat: 45.87, lon: 10.87 }],
    onMarkerPress: jest.fn(),
    onRegionChange: jest.fn(),
  };
  render(<GoogleMapView {...props} />, { createNodeMock: () => ({ animateToRegion }) });
  const map = screen.UNSAFE_getByType(NativeMapView);
  fireEvent(map, 'mapReady');
  animateToRegion.mockClear();
  return { map, props, animateToRegion };
}

it('reports the visible bounds after a gesture', () => {
  const { map, props } = renderReadyMap();

  fireEvent(map, 'regionChangeComplete', REGION, { isGesture: true });

  expect(props.onRegionChange).toHaveBeenCalledWith(REGION_BOUNDS);
});

it('does not report its own camera movement', () => {
  const { map, props } = renderReadyMap();

  fireEvent(map, 'regionChangeComplete', REGION, { isGesture: false });

  expect(props.onRegionChange).not.toHaveBeenCalled();
});

it('moves the camera once for repeated equal bounds', () => {
  const { props, animateToRegion } = renderReadyMap();

  screen.rerender(<GoogleMapView {...props} bounds={REGION_BOUNDS} />);
  screen.rerender(<GoogleMapView {...props} bounds={{ ...REGION_BOUNDS }} />);

  expect(animateToRegion.mock.calls).toEqual([[REGION, expect.any(Number)]]);
});

it('reports the id of a pressed marker', () => {
  const { props } = renderReadyMap();

  fireEvent.press(screen.getByLabelText('Torbole'));

  expect(props.onMarkerPress).toHaveBeenCalledWith('torbole-id');
});
