import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { getBoundsCenter, type MapBounds, type Position } from '@/domain/map-bounds';
import { DEFAULT_RADIUS_KM, findMatchingRadiusKm } from '@/domain/recommendation';
import type { ApiSchemas } from '@/services/api/api-client';
import { hasLocationPermission, requestPosition, type PositionResult } from '@/services/location';
import type { MapCircle } from '@/services/map-view';

type Spot = ApiSchemas['Spot'];

interface AreaCenter {
  source: 'position' | 'map' | 'spot';
  position: Position;
  spot?: Spot;
}

export interface RecommendationArea {
  /** Absent, like `circle`, until the user has chosen an area or the device's position is known. */
  center?: AreaCenter;
  circle?: MapCircle;
  /** Increases with each choice of a centre, also of an equal one. */
  centerVersion: number;
  isLocating: boolean;
  locationFailure: 'denied' | 'unavailable' | null;
  setRadiusKm: (radiusKm: number) => void;
  centerOnPosition: () => void;
  centerOnSpot: (spot: Spot) => void;
  centerOnBounds: (bounds: MapBounds) => void;
}

/** To about 1 km, so that the server never receives an exact position. */
function roundCoordinate(angleDeg: number): number {
  return Math.round(angleDeg * 100) / 100;
}

async function readPosition(canPrompt: boolean): Promise<PositionResult | null> {
  return canPrompt || (await hasLocationPermission()) ? requestPosition() : null;
}

/** Starts at the device's position if the permission has been granted before. */
export function useRecommendationArea(): RecommendationArea {
  const [center, setCenter] = useState<AreaCenter>();
  const [centerVersion, setCenterVersion] = useState(0);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const positionRequest = useMutation({ mutationFn: readPosition });
  const positionStatus = positionRequest.data?.status ?? 'granted';

  function chooseCenter(nextCenter: AreaCenter): void {
    // Also discards a pending position, which would replace the user's choice.
    positionRequest.reset();
    setCenter(nextCenter);
    setCenterVersion((version) => version + 1);
  }

  function locateDevice({ canPrompt }: { canPrompt: boolean }): void {
    positionRequest.mutate(canPrompt, {
      onSuccess: (result) => {
        if (result?.status !== 'granted') return;
        const position = { lat: roundCoordinate(result.lat), lon: roundCoordinate(result.lon) };
        chooseCenter({ source: 'position', position });
      },
    });
  }

  const handleMount = useEffectEvent(() => {
    locateDevice({ canPrompt: false });
  });
  useEffect(() => {
    handleMount();
  }, []);

  return {
    center,
    circle: center && { center: center.position, radiusKm },
    centerVersion,
    isLocating: positionRequest.isPending,
    locationFailure: positionStatus === 'granted' ? null : positionStatus,
    setRadiusKm,
    centerOnPosition() {
      locateDevice({ canPrompt: true });
    },
    centerOnSpot(spot) {
      chooseCenter({ source: 'spot', position: { lat: spot.lat, lon: spot.lon }, spot });
    },
    centerOnBounds(bounds) {
      chooseCenter({ source: 'map', position: getBoundsCenter(bounds) });
      setRadiusKm(findMatchingRadiusKm(bounds));
    },
  };
}
