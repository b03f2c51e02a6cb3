/** The simulated phone. Tests change it before rendering; it is reset before each test. */
export const device = buildDefaultDevice();

function buildDefaultDevice() {
  return {
    languageTag: 'en-GB',
    timeZone: 'Europe/Berlin',
    uses24hourClock: true,
    /** Null means that the user denies the location permission. */
    position: null as { lat: number; lon: number } | null,
    isOnline: true,
  };
}

export function resetDevice() {
  Object.assign(device, buildDefaultDevice());
}

function getLocales() {
  const [languageCode, regionCode] = device.languageTag.split('-');
  const temperatureUnit = regionCode === 'US' ? 'fahrenheit' : 'celsius';
  return [{ languageTag: device.languageTag, languageCode, regionCode, temperatureUnit }];
}

function getCalendars() {
  return [{ timeZone: device.timeZone, uses24hourClock: device.uses24hourClock }];
}

export const fakeLocalization = {
  getLocales,
  getCalendars,
  useLocales: getLocales,
  useCalendars: getCalendars,
};

async function getLocationPermission() {
  return { granted: device.position !== null, canAskAgain: false };
}

async function getPosition() {
  return (
    device.position && { coords: { latitude: device.position.lat, longitude: device.position.lon } }
  );
}

export const fakeLocation = {
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: getLocationPermission,
  requestForegroundPermissionsAsync: getLocationPermission,
  getLastKnownPositionAsync: getPosition,
  getCurrentPositionAsync: getPosition,
};

const connectivityListeners = new Set<(state: object) => void>();

export function notifyConnectivityListeners() {
  for (const listener of connectivityListeners) {
    listener({ isConnected: device.isOnline, isInternetReachable: device.isOnline });
  }
}

export const fakeNetInfo = {
  configure: () => undefined,
  refresh: async () => notifyConnectivityListeners(),
  addEventListener(listener: (state: object) => void) {
    connectivityListeners.add(listener);
    notifyConnectivityListeners();
    return () => connectivityListeners.delete(listener);
  },
};
