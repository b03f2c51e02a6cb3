import type { ApiSchemas } from '@/services/api/api-client';
import type { MapMarker } from '@/services/map-view';

export function createSpotMarker({ id, name, lat, lon, status }: ApiSchemas['Spot']): MapMarker {
  return { id, label: name, lat, lon, kind: status === 'catalogue' ? 'catalogue' : 'ready' };
}
