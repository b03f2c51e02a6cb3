import { z } from 'zod';

import { readFileSync } from 'node:fs';
import type { TideRange } from '../../domain/tide/usable-range.ts';
import { tideRangeSchema, tideStationSchema } from './schemas.ts';

function readDataFile<T>(name: string, schema: z.ZodType<T>): T {
  return schema.parse(
    JSON.parse(readFileSync(new URL(`../../../data/${name}`, import.meta.url), 'utf8')),
  );
}

const stationRecordSchema = tideStationSchema.extend({
  meanSeaLevelM: z.number(),
  constituents: z.array(z.object({ name: z.string(), amplitude: z.number(), phase: z.number() })),
});
export type TideStation = z.infer<typeof stationRecordSchema>;

const spotTideSchema = z.strictObject({
  stationId: z.string(),
  estimatedRange: tideRangeSchema.optional(),
});

const stations = readDataFile('tide-stations.json', z.array(stationRecordSchema));
const spotTidesBySlug = new Map(
  Object.entries(readDataFile('spot-tides.json', z.record(z.string(), spotTideSchema))),
);

/** Stations are pinned, because the nearest gauge can lie behind a barrage or in another basin. */
export function getTideStation(slug: string): TideStation | undefined {
  const stationId = spotTidesBySlug.get(slug)?.stationId;
  return stations.find((station) => station.id === stationId);
}

export function getEstimatedTideRange(slug: string): TideRange | undefined {
  return spotTidesBySlug.get(slug)?.estimatedRange;
}
