import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export type PositionResult =
  | { status: 'granted'; lat: number; lon: number }
  /** When `canAskAgain` is false, only the system settings can grant the permission. */
  | { status: 'denied'; canAskAgain: boolean }
  /** Location services are off, or no position arrived in time. */
  | { status: 'unavailable' };

/** Does not prompt. */
export async function hasLocationPermission(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted;
}

export async function requestLocationPermission(): Promise<boolean> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  return granted;
}

function readFreshPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`));
    }, POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(timer);
      });
  });
}

/** Prompts for the permission if necessary and returns an approximate position. Never rejects. */
export async function requestPosition(): Promise<PositionResult> {
  try {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await readFreshPosition());
    return { status: 'granted', lat: coords.latitude, lon: coords.longitude };
  } catch {
    return { status: 'unavailable' };
  }
}
