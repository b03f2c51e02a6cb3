import type { GeoProjection } from 'd3-geo';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { placeMarkers, type PlacedMarker } from '@/components/map/marker-layout';
import { CenterSymbol, CIRCLE_FILL_ALPHA_HEX, MarkerSymbol } from '@/components/map/marker-symbol';
import { Text } from '@/components/ui/content/text';
import { getCircleStyle } from '@/components/ui/surface-styles';
import { SIZES, TEXT_STYLES } from '@/constants/theme';
import { convertKmToLatitudeDeg } from '@/domain/map/map-bounds';
import { hasOverlap, type Box } from '@/domain/map/map-overlap';
import { useTheme } from '@/hooks/ui/use-theme';
import type { MapCircle, MapMarker, SizedMapViewProps } from '@/services/map-view';

import { projectPosition } from './camera';

const ESTIMATED_CHARACTER_WIDTH = 7.5;

interface Label extends Box {
  marker: MapMarker;
  align: 'left' | 'right';
}

/** Puts each pin's name to its right or left, and omits a name that fits on neither side. */
function placeLabels(placedMarkers: PlacedMarker[], mapWidth: number): Label[] {
  const pins = placedMarkers.filter(
    ({ isCovered, marker }) => !isCovered && marker.kind !== 'numbered',
  );
  const obstacles = placedMarkers.map((box) =>
    box.isCovered ? { ...box, width: 7, height: 7 } : box,
  );
  const labels: Label[] = [];
  for (const { marker, x, y, width: pinWidth } of pins) {
    const width = marker.label.length * ESTIMATED_CHARACTER_WIDTH;
    const offsetX = (pinWidth + width) / 2 + 1;
    const shared = { marker, y, width, height: TEXT_STYLES.caption.lineHeight };
    const candidates: Label[] = [
      { ...shared, x: x + offsetX, align: 'left' },
      { ...shared, x: x - offsetX, align: 'right' },
    ];
    const label = candidates
      .filter((box) => box.x > width / 2 && box.x < mapWidth - width / 2)
      .find((box) => !hasOverlap(box, [...obstacles, ...labels]));
    if (label) labels.push(label);
  }
  return labels;
}

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function RadiusCircle({
  center,
  radiusKm,
  projection,
}: MapCircle & { projection: GeoProjection }): ReactNode {
  const { colors } = useTheme();
  const centerPoint = projectPosition(projection, center);
  const northPoint = projectPosition(projection, {
    ...center,
    lat: center.lat + convertKmToLatitudeDeg(radiusKm),
  });
  const diameter = 2 * (centerPoint.y - northPoint.y);

  return (
    <View
      style={[
        styles.circle,
        getCircleStyle(diameter),
        getBoxStyle({ ...centerPoint, width: diameter, height: diameter }),
        { borderColor: colors.link, backgroundColor: `${colors.link}${CIRCLE_FILL_ALPHA_HEX}` },
      ]}
    >
      <CenterSymbol />
    </View>
  );
}

interface MarkerLayerProps extends Pick<
  SizedMapViewProps,
  'markers' | 'circle' | 'size' | 'onMarkerPress'
> {
  projection: GeoProjection;
}

/** Hidden from screen readers, because the list under the map has the same spots. */
export function MarkerLayer({
  markers,
  circle,
  size,
  projection,
  onMarkerPress,
}: MarkerLayerProps): ReactNode {
  const viewport = { x: size.width / 2, y: size.height / 2, ...size };
  const placedMarkers = placeMarkers(markers, (position) =>
    projectPosition(projection, position),
  ).filter((box) => hasOverlap(box, [viewport]));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {circle && <RadiusCircle {...circle} projection={projection} />}
      {placeLabels(placedMarkers, size.width).map((label) => (
        <View key={label.marker.id} style={getBoxStyle(label)}>
          <Text variant="caption" align={label.align} numberOfLines={1} allowFontScaling={false}>
            {label.marker.label}
          </Text>
        </View>
      ))}
      {placedMarkers.map(({ marker, isCovered, zIndex, ...box }) => (
        <Pressable
          key={marker.id}
          testID={`map-marker-${marker.label}`}
          tabIndex={-1}
          onPress={() => {
            onMarkerPress(marker.id);
          }}
          style={[getBoxStyle(box), { zIndex }]}
        >
          <MarkerSymbol marker={marker} isCovered={isCovered} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderWidth: SIZES.outline },
});
