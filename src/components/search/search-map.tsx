import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MapCard } from '@/components/map/map-card';
import { createSpotMarker } from '@/components/map/spot-marker';
import { SPACING } from '@/constants/theme';
import { EUROPE_BOUNDS, getEnclosingBounds } from '@/domain/map/map-bounds';
import { useAppServices } from '@/hooks/app/use-app-services';
import type { ApiSchemas } from '@/services/api/api-client';

import type { SearchCriteria } from './use-search-criteria';

type Spot = ApiSchemas['Spot'];

const MAP_HEIGHT_FRACTION = 0.28;

interface SearchMapProps {
  spots: Spot[];
  isLoading: boolean;
  criteria: SearchCriteria;
  onSelect: (spot: Spot) => void;
  /** Notices under the map. */
  children: ReactNode;
}

export function SearchMap({
  spots,
  isLoading,
  criteria,
  onSelect,
  children,
}: SearchMapProps): ReactNode {
  const { MapView } = useAppServices();
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isUnused = spots.length === 0 && !isLoading && !criteria.area;
  const isCollapsed = isKeyboardVisible || isUnused;
  const bounds = criteria.area ?? getEnclosingBounds(criteria.query ? spots : []) ?? EUROPE_BOUNDS;
  if (!MapView) return null;

  function handleMarkerPress(spotId: string): void {
    const spot = spots.find(({ id }) => id === spotId);
    if (spot) onSelect(spot);
  }

  return (
    <View aria-hidden={isCollapsed} style={isCollapsed ? styles.collapsed : styles.expanded}>
      <MapCard
        height={height}
        bounds={bounds}
        fitKey={criteria.areaVersion}
        markers={spots.map(createSpotMarker)}
        onMarkerPress={handleMarkerPress}
        onAreaSearch={criteria.setArea}
        onLocate={criteria.searchNearby}
        isLocating={criteria.isLocating}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: SPACING.xl, marginBottom: SPACING.xl },
  // Gives the room to the list. The map stays mounted, because loading it again is slow.
  collapsed: { height: 0, overflow: 'hidden' },
});
