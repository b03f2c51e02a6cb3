// Metro serves a lazy import by its path from the project root, so the target must be inside dev/.
export { GoogleMapView } from '@/components/map/google-map-view';
