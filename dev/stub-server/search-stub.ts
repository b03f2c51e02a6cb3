import { type CoreState, requireSpot, requireUser } from './core';
import type { StubHandlers, StubRequest } from './handlers';
import type { Spot } from './spots';

function isMatch(spot: Spot, search: StubRequest<'searchSpots'>['query']): boolean {
  const { query = '', country = spot.country, status = spot.status } = search;
  const { south = -90, west = -180, north = 90, east = 180 } = search;
  const text = [spot.name, spot.region, spot.regionTranslations.de].join(' ').toLowerCase();
  return (
    text.includes(query.toLowerCase()) &&
    spot.country === country &&
    spot.status === status &&
    spot.lat >= Number(south) &&
    spot.lat <= Number(north) &&
    spot.lon >= Number(west) &&
    spot.lon <= Number(east)
  );
}

export function createSearchHandlers(core: CoreState): StubHandlers {
  return {
    searchSpots: ({ query }) => ({
      spots: core.spots
        .filter((spot) => isMatch(spot, query))
        .slice(0, Number(query.limit ?? Infinity)),
    }),
    activateSpot(request) {
      requireUser(core, request);
      const spot = requireSpot(core, request.params.id);
      if (spot.status === 'catalogue') spot.status = 'estimating';
      return spot;
    },
  };
}
