import * as Location from 'expo-location';

import type { Position } from '@/domain/map/map-bounds';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/time';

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

/** To about 1 km, so that the server never receives an exact position. */
function roundPosition({ coords }: Location.LocationObject): Position {
  const roundCoordinate = (angleDeg: number): number => Math.round(angleDeg * 100) / 100;
  return { lat: roundCoordinate(coords.latitude), lon: roundCoordinate(coords.longitude) };
}

/** Prompts for the permission if necessary and returns an approximate position. Never rejects. */
export async function requestPosition(): Promise<PositionResult> {
  try {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await readFreshPosition());
    return { status: 'granted', ...roundPosition(location) };
  } catch {
    return { status: 'unavailable' };
  }
}

/** Returns null without the permission. Unlike `requestPosition`, it never opens a dialog. */
export async function readPositionWithoutDialog(): Promise<Position | null> {
  if (!(await hasLocationPermission())) return null;
  const options = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false };
  return roundPosition(await Location.getCurrentPositionAsync(options));
}
