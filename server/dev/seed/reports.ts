import { randomUUID } from 'node:crypto';

import { range, round } from 'es-toolkit';

import type { Dependencies } from '../../src/dependencies.ts';
import { getLocalHour } from '../../src/domain/local-time.ts';
import { getTerrainFactor } from '../../src/domain/terrain/sectors.ts';
import { addMilliseconds, DAY_MS, floorToHourMs, MINUTE_MS } from '../../src/domain/time.ts';
import { refreshSpots } from '../../src/features/forecasts/refresh.ts';
import { selectModelRun } from '../../src/features/forecasts/run-queries.ts';
import { insertWindReport, selectVisibleReports } from '../../src/features/reports/queries.ts';
import type { WindReport } from '../../src/features/reports/schemas.ts';
import type { Spot } from '../../src/features/spots/schemas.ts';
import { selectSpotTerrain } from '../../src/features/terrain/queries.ts';
import { computeSampleConditions } from '../weather/sample-conditions.ts';
import { requireSampleUser, requireSpotBySlug } from './lookups.ts';
import type { SampleUser } from './users.ts';

const AUTHOR_NAMES_BY_SLUG = {
  torbole: ['Giulia', 'Matthias', 'Luca', 'Sofia'],
  malcesine: ['Luca', 'Jonas', 'Giulia'],
  walchensee: ['Lena', 'Reto', 'Jonas'],
  silvaplana: ['Reto', 'Sofia'],
  'st-peter-ording': ['Anke', 'Mads', 'Freja'],
  vassiliki: ['Eleni', 'Nikos'],
};

/** The first group whose `minWindKt` the wind reaches applies. */
const NOTE_GROUPS = [
  { minWindKt: 22, notes: ['Small gear only. Whitecaps everywhere.', '', 'Full power on a 4.2.'] },
  { minWindKt: 14, notes: ['Planing nonstop on a 5.8.', 'Steadier further out.', ''] },
  { minWindKt: 8, notes: ['', 'Foils are flying, fins are not.', 'Patchy near the shore.'] },
  { minWindKt: 0, notes: ['Time for coffee.', '', 'Everyone is waiting on the beach.'] },
];

/** Not a divisor of an hour, so the reports fall on different minutes. */
const REPORT_INTERVAL_MS = 47 * MINUTE_MS;
const FIRST_REPORT_HOUR = 7;
const LAST_REPORT_HOUR = 18;
const FORECAST_HISTORY_MS = 2 * DAY_MS;

/** The daytime multiples of the report interval in the last 24 hours, oldest first. */
function listReportTimesMs(spot: Spot, nowMs: number): number[] {
  const startMs = Math.ceil((nowMs - DAY_MS) / REPORT_INTERVAL_MS) * REPORT_INTERVAL_MS;
  return range(startMs, nowMs, REPORT_INTERVAL_MS).filter((timeMs) => {
    const hour = getLocalHour(timeMs, spot.timeZone);
    return hour >= FIRST_REPORT_HOUR && hour <= LAST_REPORT_HOUR;
  });
}

function buildSampleReport(
  spot: Spot,
  factors: readonly number[] | null,
  author: SampleUser | null,
  timeMs: number,
): WindReport {
  const conditions = computeSampleConditions(spot, floorToHourMs(timeMs));
  const windKt = round(conditions.windKt * getTerrainFactor(factors, conditions.dirDeg));
  const notes = NOTE_GROUPS.find(({ minWindKt }) => windKt >= minWindKt)?.notes ?? [];
  return {
    id: randomUUID(),
    spotId: spot.id,
    author,
    time: new Date(timeMs),
    windKt,
    gustKt: windKt >= 8 ? round(windKt * conditions.gustFactor) : null,
    dirDeg: windKt > 0 ? (45 * round(conditions.dirDeg / 45)) % 360 : null,
    note: notes[(timeMs / REPORT_INTERVAL_MS) % notes.length] ?? '',
    source: 'voluntary',
  };
}

/** Adds one report per author and spot, unless the spot already has a report that is as recent. */
export async function seedRecentReports(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const [slug, authorNames] of Object.entries(AUTHOR_NAMES_BY_SLUG)) {
    const spot = await requireSpotBySlug(dependencies, slug);
    const authors = authorNames.map(requireSampleUser);
    const factors = (await selectSpotTerrain(database, spot.id))?.factors ?? null;
    const filter = { spotId: spot.id, viewerId: null, limit: 1 };
    const [newestReport] = await selectVisibleReports(database, filter);
    const timesMs = listReportTimesMs(spot, clock.getTime().getTime())
      .slice(-authors.length)
      .filter((timeMs) => !newestReport || timeMs > newestReport.time.getTime());

    for (const timeMs of timesMs) {
      const author = authors[(timeMs / REPORT_INTERVAL_MS) % authors.length] ?? null;
      const report = buildSampleReport(spot, factors, author, timeMs);
      await insertWindReport(database, report, report.time);
    }
  }
}

/** Publishes an earlier forecast before the current one, which leaves ended windows to rate. */
export async function seedEndedWindows(dependencies: Dependencies): Promise<void> {
  const earlierTime = addMilliseconds(dependencies.clock.getTime(), -FORECAST_HISTORY_MS);
  const spots: Spot[] = [];
  for (const slug of Object.keys(AUTHOR_NAMES_BY_SLUG)) {
    const spot = await requireSpotBySlug(dependencies, slug);
    const run = await selectModelRun(dependencies.database, spot.id);
    if (!run || run.fetchedAtMs < earlierTime.getTime()) spots.push(spot);
  }
  await refreshSpots({ ...dependencies, clock: { getTime: () => earlierTime } }, spots);
  await refreshSpots(dependencies, spots);
}
