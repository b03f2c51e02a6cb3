import { lazy } from 'react';
import { Platform } from 'react-native';

import { buildConfig } from '@/services/build-config';
import type { MapView } from '@/services/map-view';

async function importMapView(): Promise<MapView> {
  if (buildConfig.googleMapsPlatforms.includes(Platform.OS)) {
    return (await import('./google-map-view')).GoogleMapView;
  }
  return (await import('./preview-map/preview-map-view')).PreviewMapView;
}

/** Loaded on first use: react-native-maps throws in a browser, and the preview's outlines are large. */
export const DevMapView: MapView = lazy(async () => ({ default: await importMapView() }));
