import type { ComponentType } from 'react';

import type { Grade } from '@/domain/forecast/grade';
import type { MapBounds, Position } from '@/domain/map/map-bounds';

export type MapMarker = Position & { id: string; label: string } & (
    { kind: 'ready' | 'catalogue' } | { kind: 'numbered'; number: number; grade: Grade }
  );

export interface MapCircle {
  center: Position;
  radiusKm: number;
}

export interface MapViewProps {
  /** The map fits this area at first and whenever one of its four values changes. */
  bounds: MapBounds;
  /** A new value fits unchanged `bounds` again, after the user has moved the map. */
  fitKey?: string | number;
  /** In descending order of importance: a marker that would cover an earlier one becomes a dot. */
  markers: MapMarker[];
  circle?: MapCircle;
  onMarkerPress: (markerId: string) => void;
  /** Receives the visible area after the user has panned or zoomed, never after a fit. */
  onRegionChange: (visibleBounds: MapBounds) => void;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface SizedMapViewProps extends MapViewProps {
  size: MapSize;
}

/** Screens show it through `MapCard`. */
export type MapView = ComponentType<SizedMapViewProps>;
