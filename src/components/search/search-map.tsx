import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MapCard } from '@/components/map/map-card';
import { Button } from '@/components/ui/button';
import { RADII, SPACING } from '@/constants/theme';
import { EUROPE_BOUNDS, getEnclosingBounds, type MapBounds } from '@/domain/map-bounds';
import { useAppServices } from '@/hooks/use-app-services';
import type { ApiSchemas } from '@/services/api/api-client';
import type { MapMarker } from '@/services/map-view';

import type { SearchCriteria } from './use-search-criteria';

type Spot = ApiSchemas['Spot'];

const WINDOW_HEIGHT_SHARE = 0.28;

interface SearchMapProps {
  spots: Spot[];
  isLoading: boolean;
  criteria: SearchCriteria;
  onSelect: (spot: Spot) => void;
  /** Notices under the map. */
  children: ReactNode;
}

function createMarker({ id, name, lat, lon, status }: Spot): MapMarker {
  return { id, label: name, lat, lon, kind: status === 'catalogue' ? 'catalogue' : 'ready' };
}

export function SearchMap({
  spots,
  isLoading,
  criteria,
  onSelect,
  children,
}: SearchMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAppServices();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isUnused = spots.length === 0 && !isLoading && !criteria.area;
  const isCollapsed = isKeyboardVisible || isUnused;
  const bounds = criteria.area ?? getEnclosingBounds(criteria.query ? spots : []) ?? EUROPE_BOUNDS;
  const fitKey = JSON.stringify([bounds, criteria.areaVersion]);
  const [movedView, setMovedView] = useState<{ fitKey: string; area: MapBounds } | null>(null);
  if (movedView && movedView.fitKey !== fitKey) setMovedView(null);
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
        fitKey={fitKey}
        markers={spots.map(createMarker)}
        onMarkerPress={handleMarkerPress}
        onRegionChange={(area) => {
          setMovedView({ fitKey, area });
        }}
        onLocate={criteria.searchNearby}
        isLocating={criteria.isLocating}
      >
        {movedView && (
          <Button
            isCompact
            icon={Search}
            label={t('search.area.action')}
            onPress={() => {
              criteria.setArea(movedView.area);
            }}
            style={styles.areaButton}
          />
        )}
      </MapCard>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: SPACING.xl, marginBottom: SPACING.xl },
  // Gives the room to the list. The map stays mounted, because loading it again is slow.
  collapsed: { height: 0, overflow: 'hidden' },
  areaButton: { borderRadius: RADII.capsule },
});
