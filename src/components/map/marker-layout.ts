import type { Position } from '@/domain/map/map-bounds';
import { removeOverlappingBoxes, type Box } from '@/domain/map/map-overlap';
import type { MapMarker } from '@/services/map-view';

import { getMarkerAnchorY, MARKER_SIZE, type MarkerSymbolProps } from './marker-symbol';

export interface PlacedMarker extends MarkerSymbolProps, Box {
  zIndex: number;
}

/** `projectPosition` converts to points. Pins lie above dots, and earlier markers above later ones. */
export function placeMarkers(
  markers: MapMarker[],
  projectPosition: (position: Position) => { x: number; y: number },
): PlacedMarker[] {
  const boxes = markers.map((marker) => ({
    marker,
    ...projectPosition(marker),
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));
  const uncoveredBoxes = new Set(removeOverlappingBoxes(boxes));

  return boxes.map((box, index) => {
    const isCovered = !uncoveredBoxes.has(box);
    const anchorY = getMarkerAnchorY({ marker: box.marker, isCovered });
    return {
      ...box,
      y: box.y - (anchorY - 0.5) * MARKER_SIZE,
      isCovered,
      zIndex: markers.length * (isCovered ? 1 : 2) - index,
    };
  });
}
