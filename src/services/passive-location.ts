import * as Location from 'expo-location';

import type { Position } from '@/domain/map-bounds';

import { hasLocationPermission } from './location';

/** Returns null without the permission. Unlike `requestPosition`, it never opens a dialog. */
export async function readPositionWithoutDialog(): Promise<Position | null> {
  if (!(await hasLocationPermission())) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lon: coords.longitude };
}
