import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type Details,
  type LatLng,
  type MapMarkerProps,
  type Region,
} from 'react-native-maps';

import { DURATIONS_MS, SIZES } from '@/constants/theme';
import {
  createBounds,
  getBoundsCenter,
  getLongitudeSpanDeg,
  type MapBounds,
  type Position,
} from '@/domain/map/map-bounds';
import { useHasElapsed } from '@/hooks/ui/use-has-elapsed';
import { useTheme } from '@/hooks/ui/use-theme';
import type { SizedMapViewProps } from '@/services/map-view';

import { buildGoogleMapStyle } from './google-map-style';
import { placeMarkers } from './marker-layout';
import {
  CenterSymbol,
  CIRCLE_FILL_ALPHA_HEX,
  getMarkerAnchorY,
  MarkerSymbol,
} from './marker-symbol';

const VIEW_TRACKING_DURATION_MS = 500;

function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToRegion(bounds: MapBounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLongitudeSpanDeg(bounds),
  };
}

/**
 * The map copies a tracked marker's view to a bitmap on every frame, so tracking ends once the
 * view has been drawn. A different look therefore needs a different `key`.
 */
function StaticMarker(props: MapMarkerProps): ReactNode {
  const isTracking = !useHasElapsed(VIEW_TRACKING_DURATION_MS);

  return <Marker {...props} tracksViewChanges={isTracking} />;
}

/** Only an entry point may import this: react-native-maps throws without its native module. */
export function GoogleMapView({
  bounds,
  fitKey,
  size,
  markers,
  circle,
  onMarkerPress,
  onRegionChange,
}: SizedMapViewProps): ReactNode {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(bounds));
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);
  const placedMarkers = placeMarkers(isReady ? markers : [], ({ lat, lon }) => ({
    x: (lon / visibleRegion.longitudeDelta) * size.width,
    y: (-lat / visibleRegion.latitudeDelta) * size.height,
  }));

  const fitBounds = useEffectEvent(() => {
    mapRef.current?.animateToRegion(convertToRegion(bounds), DURATIONS_MS.long);
  });
  useEffect(() => {
    if (isReady) fitBounds();
  }, [isReady, fitKey, bounds.south, bounds.west, bounds.north, bounds.east]);

  function handleRegionChangeComplete(region: Region, { isGesture }: Details): void {
    const center = { lat: region.latitude, lon: region.longitude };
    setVisibleRegion(region);
    if (isGesture)
      onRegionChange(createBounds(center, region.latitudeDelta, region.longitudeDelta));
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      customMapStyle={buildGoogleMapStyle(colors)}
      initialRegion={initialRegion}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => {
        setIsReady(true);
      }}
      onRegionChangeComplete={handleRegionChangeComplete}
      style={StyleSheet.absoluteFill}
    >
      {isReady && circle && (
        <>
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusKm * 1000}
            fillColor={`${colors.link}${CIRCLE_FILL_ALPHA_HEX}`}
            strokeColor={colors.link}
            strokeWidth={SIZES.outline}
          />
          <StaticMarker
            key={scheme}
            coordinate={convertToLatLng(circle.center)}
            anchor={{ x: 0.5, y: 0.5 }}
          >
            <CenterSymbol />
          </StaticMarker>
        </>
      )}
      {placedMarkers.map(({ marker, isCovered, zIndex }) => (
        <StaticMarker
          key={JSON.stringify([marker, isCovered, scheme])}
          accessibilityLabel={marker.label}
          coordinate={convertToLatLng(marker)}
          anchor={{ x: 0.5, y: getMarkerAnchorY({ marker, isCovered }) }}
          zIndex={zIndex}
          onPress={() => {
            onMarkerPress(marker.id);
          }}
        >
          <MarkerSymbol marker={marker} isCovered={isCovered} />
        </StaticMarker>
      ))}
    </NativeMapView>
  );
}
