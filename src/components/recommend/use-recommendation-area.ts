import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  findNearestPosition,
  getBoundsCenter,
  type MapBounds,
  type Position,
} from '@/domain/map/map-bounds';
import { DEFAULT_RADIUS_KM, findMatchingRadiusKm } from '@/domain/map/recommendation';
import type { ApiSchemas } from '@/services/api/api-client';
import { hasLocationPermission, requestPosition, type PositionResult } from '@/services/location';
import type { MapCircle } from '@/services/map-view';

type Spot = ApiSchemas['Spot'];

interface AreaCenter {
  source: 'position' | 'map' | 'spot';
  position: Position;
  spotName?: string;
  /** Absent where the device's time zone applies. */
  timeZone?: string;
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
  /** The nearest of `spots` gives the area its time zone. */
  centerOnBounds: (bounds: MapBounds, spots: Spot[]) => void;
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

  function requestDevicePosition({ canPrompt }: { canPrompt: boolean }): void {
    positionRequest.mutate(canPrompt, {
      onSuccess: (result) => {
        if (result?.status !== 'granted') return;
        chooseCenter({ source: 'position', position: { lat: result.lat, lon: result.lon } });
      },
    });
  }

  const handleMount = useEffectEvent(() => {
    requestDevicePosition({ canPrompt: false });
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
      requestDevicePosition({ canPrompt: true });
    },
    centerOnSpot({ name, lat, lon, timeZone }) {
      chooseCenter({ source: 'spot', position: { lat, lon }, spotName: name, timeZone });
    },
    centerOnBounds(bounds, spots) {
      const position = getBoundsCenter(bounds);
      const timeZone = findNearestPosition(spots, position)?.timeZone;
      chooseCenter({ source: 'map', position, timeZone });
      setRadiusKm(findMatchingRadiusKm(bounds));
    },
  };
}
