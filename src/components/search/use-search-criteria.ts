import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getCircleBounds, type MapBounds } from '@/domain/map/map-bounds';
import { useDebouncedSearchText } from '@/hooks/spots/use-spot-search';
import { requestPosition, type PositionResult } from '@/services/location';

const NEARBY_RADIUS_KM = 100;

/** A search is by text or by map area; setting one clears the other. */
export interface SearchCriteria {
  text: string;
  /** The trimmed text, once typing pauses. */
  query: string;
  area: MapBounds | null;
  /** Increases with each `setArea`, also for an equal area. */
  areaVersion: number;
  isLocating: boolean;
  positionResult: PositionResult | undefined;
  setText: (text: string) => void;
  setArea: (area: MapBounds) => void;
  clearCriteria: () => void;
  searchNearby: () => void;
}

export function useSearchCriteria(): SearchCriteria {
  const [criteria, setCriteria] = useState<Pick<SearchCriteria, 'text' | 'area' | 'areaVersion'>>({
    text: '',
    area: null,
    areaVersion: 0,
  });
  const query = useDebouncedSearchText(criteria.text);
  const positionRequest = useMutation({ mutationFn: requestPosition });

  function setText(text: string): void {
    // Also discards a pending position, which would replace the text.
    positionRequest.reset();
    setCriteria(({ areaVersion }) => ({ text, area: null, areaVersion }));
  }

  function setArea(area: MapBounds): void {
    positionRequest.reset();
    setCriteria(({ areaVersion }) => ({ text: '', area, areaVersion: areaVersion + 1 }));
  }

  function clearCriteria(): void {
    setText('');
  }

  function searchNearby(): void {
    positionRequest.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status === 'granted') setArea(getCircleBounds(result, NEARBY_RADIUS_KM));
      },
    });
  }

  return {
    ...criteria,
    query,
    isLocating: positionRequest.isPending,
    positionResult: positionRequest.data,
    setText,
    setArea,
    clearCriteria,
    searchNearby,
  };
}
