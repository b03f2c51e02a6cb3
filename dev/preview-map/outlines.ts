import { geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import detailedAtlas from 'world-atlas/countries-10m.json';
import coarseAtlas from 'world-atlas/countries-50m.json';

import { getLongitudeSpanDeg, type MapBounds } from '@/domain/map/map-bounds';

import lakes from './lakes.json';

/** A closed sequence of [lon, lat] pairs. */
export type Ring = number[][];

interface Outline extends MapBounds {
  ring: Ring;
}

const MAX_DETAILED_SPAN_DEG = 10;

function createOutline(ring: Ring): Outline {
  const [[west, south], [east, north]] = geoPath().bounds({
    type: 'LineString',
    coordinates: ring,
  });
  return { ring, south, west, north, east };
}

/** Keeps a ring that crosses the antimeridian, such as Russia's, in one piece. */
function unwrapRing(ring: Ring): Ring {
  const isCrossing = ring.some(([lon = 0]) => lon > 170);
  return isCrossing ? ring.map(([lon = 0, lat = 0]) => [lon < 0 ? lon + 360 : lon, lat]) : ring;
}

function readCountryOutlines(atlas: unknown): Outline[] {
  const topology = atlas as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return geometry.coordinates;
      return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
    })
    .map(unwrapRing)
    .map(createOutline);
}

function parseRing(text: string): Ring {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

const coarseCountries = readCountryOutlines(coarseAtlas);
const detailedCountries = readCountryOutlines(detailedAtlas);
// world-atlas has no lakes, and most thermal spots lie on one.
const lakeOutlines = lakes.outlines.map(parseRing).map(createOutline);

function selectVisibleRings(outlines: Outline[], bounds: MapBounds): Ring[] {
  return outlines
    .filter(({ south, north }) => south < bounds.north && north > bounds.south)
    .filter(
      ({ west, east }) => bounds.west > bounds.east || (west < bounds.east && east > bounds.west),
    )
    .map(({ ring }) => ring);
}

export function getVisibleRings(bounds: MapBounds): { land: Ring[]; lakes: Ring[] } {
  const isDetailed = getLongitudeSpanDeg(bounds) < MAX_DETAILED_SPAN_DEG;
  return {
    land: selectVisibleRings(isDetailed ? detailedCountries : coarseCountries, bounds),
    lakes: selectVisibleRings(lakeOutlines, bounds),
  };
}
