import { z } from 'zod';

import type { TideRange } from '../../domain/tide/usable-range.ts';
import { readJsonFile } from '../../json-file.ts';
import { tideRangeSchema, tideStationSchema } from './schemas.ts';

const STATIONS_URL = new URL('../../../data/tide-stations.json', import.meta.url);
const SPOT_TIDES_URL = new URL('../../../data/spot-tides.json', import.meta.url);

const stationRecordSchema = tideStationSchema.extend({
  meanSeaLevelM: z.number(),
  constituents: z.array(z.object({ name: z.string(), amplitude: z.number(), phase: z.number() })),
});
export type TideStation = z.infer<typeof stationRecordSchema>;

const spotTideSchema = z.strictObject({
  stationId: z.string(),
  estimatedRange: tideRangeSchema.optional(),
});

const stations = readJsonFile(STATIONS_URL, z.array(stationRecordSchema));
const spotTidesBySlug = new Map(
  Object.entries(readJsonFile(SPOT_TIDES_URL, z.record(z.string(), spotTideSchema))),
);

/** Stations are pinned, because the nearest gauge can lie behind a barrage or in another basin. */
export function getTideStation(slug: string): TideStation | undefined {
  const stationId = spotTidesBySlug.get(slug)?.stationId;
  return stations.find((station) => station.id === stationId);
}

export function getEstimatedTideRange(slug: string): TideRange | undefined {
  return spotTidesBySlug.get(slug)?.estimatedRange;
}
