import type { ReactNode } from 'react';

import { MapCard } from '@/components/map/map-card';
import { createSpotMarker } from '@/components/map/spot-marker';
import { EUROPE_BOUNDS, getCircleBounds } from '@/domain/map/map-bounds';
import { useAppServices } from '@/hooks/app/use-app-services';
import type { Recommendation } from '@/hooks/spots/use-recommendations';
import { MAX_SPOT_COUNT, useSpotSearch } from '@/hooks/spots/use-spot-search';
import type { MapMarker } from '@/services/map-view';

import type { RecommendationArea } from './use-recommendation-area';

const MAP_HEIGHT = 196;
/** Leaves room for markers on the circle. */
const CIRCLE_MARGIN_FACTOR = 1.15;

interface RecommendMapProps {
  area: RecommendationArea;
  recommendations: Recommendation[];
  onOpenSpot: (spotId: string) => void;
}

function createNumberedMarker({ spot, window }: Recommendation, index: number): MapMarker {
  return { ...createSpotMarker(spot), kind: 'numbered', number: index + 1, grade: window.grade };
}

/** Shows the catalogue until an area is chosen, and then that area's results. */
export function RecommendMap({ area, recommendations, onOpenSpot }: RecommendMapProps): ReactNode {
  const { circle } = area;
  const { MapView } = useAppServices();
  const { data: spots = [] } = useSpotSearch(
    { query: '', limit: MAX_SPOT_COUNT },
    { isEnabled: MapView !== null },
  );

  function centerOnMarker(spotId: string): void {
    const spot = spots.find(({ id }) => id === spotId);
    if (spot) area.centerOnSpot(spot);
  }

  return (
    <MapCard
      height={MAP_HEIGHT}
      bounds={
        circle
          ? getCircleBounds(circle.center, circle.radiusKm * CIRCLE_MARGIN_FACTOR)
          : EUROPE_BOUNDS
      }
      fitKey={area.centerVersion}
      circle={circle}
      markers={circle ? recommendations.map(createNumberedMarker) : spots.map(createSpotMarker)}
      onMarkerPress={circle ? onOpenSpot : centerOnMarker}
      onAreaSearch={(bounds) => {
        area.centerOnBounds(bounds, spots);
      }}
      onLocate={area.centerOnPosition}
      isLocating={area.isLocating}
    />
  );
}
